// The one place where the app calls the server. Each call also tells the store
// whether the server answers, what time it is there, and if the session ended.

import { SERVER_TIME_HEADER, type ApiErrorBody } from '@kickstand/shared';
import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import type { Device } from '../../device';
import { i18n } from '../../i18n';
import { signedOut } from '../../store/actions';
import { clockOffsetMeasured } from '../../store/clock';
import { serverReached } from '../../store/connection';
import type { SessionState } from '../../store/session';
import type { ApiError } from './errors';

const TIMEOUT_MS = 15_000;
/** A slower answer says too little about when the server read its clock. */
const MAX_CLOCK_SAMPLE_MS = 2000;

export interface ApiEnvironment {
  device: Device;
  serverUrl: string;
}

export const request: BaseQueryFn<
  string | FetchArgs,
  unknown,
  ApiError
> = async (args, thunk) => {
  const { device, serverUrl } = thunk.extra as ApiEnvironment;
  const currentToken = () =>
    (thunk.getState() as { session: SessionState }).session.token;
  const token = currentToken();
  const send = fetchBaseQuery({
    baseUrl: serverUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetchFn: input => device.network.fetch(input as Request),
  });

  const sentAt = device.clock.now();
  const { data, error, meta } = await send(args, thunk, {});
  const tookMs = device.clock.now() - sentAt;

  // A Wi-Fi login page or a proxy's error page lacks this header.
  const serverTime = meta?.response?.headers.get(SERVER_TIME_HEADER);
  // An answer for an account that has since signed out must reach nobody.
  if (token !== currentToken() || thunk.signal.aborted)
    return { error: noAnswer() };

  thunk.dispatch(serverReached(Boolean(serverTime)));
  if (!serverTime) return { error: noAnswer() };

  if (tookMs <= MAX_CLOCK_SAMPLE_MS) {
    thunk.dispatch(
      clockOffsetMeasured(Number(serverTime) - sentAt - Math.round(tookMs / 2))
    );
  }
  if (token && error?.status === 401)
    thunk.dispatch(signedOut({ byServer: true }));
  return error ? { error: toApiError(error) } : { data };
};

function toApiError({ status, data }: FetchBaseQueryError): ApiError {
  return typeof status === 'number'
    ? { status, ...(data as ApiErrorBody) }
    : noAnswer();
}

function noAnswer(): ApiError {
  return {
    status: null,
    code: 'no_answer',
    message: i18n.t('common.noAnswer'),
  };
}
