// Pages for lists that grow. A cursor names the last row seen, so that new rows
// shift nothing and a deep page costs no more than the first.

import type { Page } from '@kickstand/shared';
import { z } from 'zod';

const PAGE_SIZE = 30;

/** Rows are ordered by time, then by row number. */
export interface Cursor {
  at: number;
  seq: number;
}

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}-\d{1,15}$/, 'Use the nextCursor of an earlier page')
    .transform((text): Cursor => {
      const [at, seq] = text.split('-').map(Number);
      return { at, seq };
    })
    .default({ at: Number.MAX_SAFE_INTEGER, seq: 0 }),
});

export function readPage<Row extends Cursor, Item>(
  readRows: (limit: number) => Row[],
  toItem: (row: Row) => Item
): Page<Item> {
  const rows = readRows(PAGE_SIZE + 1);
  const last = rows[PAGE_SIZE - 1];
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: rows.length > PAGE_SIZE ? `${last.at}-${last.seq}` : null,
  };
}
