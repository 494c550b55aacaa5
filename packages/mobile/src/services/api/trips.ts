// The person's own trips.

import type { Page, Trip, TripTotals } from '@kickstand/shared';
import { api, byCursor } from './base';

const tripsApi = api.injectEndpoints({
  endpoints: build => ({
    getTrips: build.infiniteQuery<Page<Trip>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({
        url: '/trips',
        params: { cursor: pageParam ?? undefined },
      }),
    }),
    getTripTotals: build.query<TripTotals, void>({
      query: () => '/trips/totals',
    }),
  }),
});

export const { useGetTripsInfiniteQuery, useGetTripTotalsQuery } = tripsApi;
