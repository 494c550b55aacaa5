// The RTK Query base that each resource's file adds its endpoints to.

import type { Page } from '@kickstand/shared';
import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from './request';

export const api = createApi({
  baseQuery: request,
  tagTypes: [
    'Alerts',
    'Commands',
    'Geofences',
    'Members',
    'Notifications',
    'Vehicles',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for a paged list. The first page's cursor is null. */
export const byCursor = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
