// The alert list and its read marks.

import type { AlertEvent, Page } from '@kickstand/shared';
import { api, byCursor } from './base';

const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    getAlerts: build.infiniteQuery<Page<AlertEvent>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({
        url: '/alerts',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Alerts'],
    }),
    getUnreadCount: build.query<number, void>({
      query: () => '/alerts/unread',
      transformResponse: ({ count }: { count: number }) => count,
      providesTags: ['Alerts'],
    }),
    markRead: build.mutation<void, string>({
      query: id => ({ url: `/alerts/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Alerts'],
    }),
    markAllRead: build.mutation<void, void>({
      query: () => ({ url: '/alerts/read', method: 'POST' }),
      invalidatesTags: ['Alerts'],
    }),
  }),
});

/** Fetches the list and the count again, if they are in use. */
export const alertsOutdated = () => api.util.invalidateTags(['Alerts']);

export const {
  useGetAlertsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkReadMutation,
  useMarkAllReadMutation,
} = alertsApi;
