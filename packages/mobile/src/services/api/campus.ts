// The campus, and walking routes across it.

import type { CampusInfo, LatLng, WalkingRoute } from '@kickstand/shared';
import polyline from '@mapbox/polyline';
import { api } from './base';

export interface RouteEnds {
  from: LatLng;
  to: LatLng;
}

export interface Walk extends Omit<WalkingRoute, 'polyline'> {
  points: LatLng[];
}

const asParam = ({ lat, lng }: LatLng) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const campusApi = api.injectEndpoints({
  endpoints: build => ({
    getCampus: build.query<CampusInfo, void>({
      query: () => '/campus',
    }),
    getWalk: build.query<Walk, RouteEnds>({
      query: ({ from, to }) => `/route?from=${asParam(from)}&to=${asParam(to)}`,
      transformResponse: (route: WalkingRoute) => ({
        lengthM: route.lengthM,
        durationS: route.durationS,
        points: polyline
          .decode(route.polyline)
          .map(([lat, lng]) => ({ lat, lng })),
      }),
    }),
  }),
});

export const { useGetCampusQuery, useGetWalkQuery } = campusApi;
