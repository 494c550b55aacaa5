// Shapes common to every endpoint.

/** An ISO 8601 time. */
export type IsoTime = string;

export interface ApiErrorBody {
  code: string;
  message: string;
}

/** One page of a list that grows, newest first. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Epoch milliseconds on every answer, so a phone can correct its clock. */
export const SERVER_TIME_HEADER = 'X-Server-Time';
