// People and their sign-in.

import type { IsoTime } from './api';

export const SIGN_IN_CODE_LENGTH = 6;
export const DISPLAY_NAME_MAX_LENGTH = 30;

export interface User {
  id: string;
  phone: string | null;
  email: string | null;
  displayName: string;
  createdAt: IsoTime;
}

export interface SignedIn {
  token: string;
  user: User;
}
