// Why a request failed, in a form that screens can show.

import type { ApiErrorBody } from '@kickstand/shared';
import { i18n } from '../../i18n';

export interface ApiError extends ApiErrorBody {
  /** Null when the server's answer never came. */
  status: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error
  );
}

/** True when asking again cannot help: the server understood, and said no. */
export function isRefusedForGood(error: unknown): boolean {
  if (!isApiError(error) || error.status === null) return false;
  return error.status < 500 && error.status !== 401 && error.status !== 429;
}

export function describeError(error: unknown): string {
  return isApiError(error) ? error.message : i18n.t('common.unexpected');
}
