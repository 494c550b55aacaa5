// A vehicle's geofences.

import type { Geofence, GeofenceInput } from '@kickstand/shared';
import { api } from './base';

type FenceId = Pick<Geofence, 'vehicleId' | 'id'>;

const pathOf = ({ vehicleId, id }: FenceId) =>
  `/vehicles/${vehicleId}/geofences/${id}`;

const geofencesApi = api.injectEndpoints({
  endpoints: build => ({
    getGeofences: build.query<Geofence[], string>({
      query: vehicleId => `/vehicles/${vehicleId}/geofences`,
      providesTags: ['Geofences'],
    }),
    addGeofence: build.mutation<
      Geofence,
      { vehicleId: string; input: GeofenceInput }
    >({
      query: ({ vehicleId, input }) => ({
        url: `/vehicles/${vehicleId}/geofences`,
        method: 'POST',
        body: input,
      }),
      invalidatesTags: ['Geofences'],
    }),
    changeGeofence: build.mutation<
      Geofence,
      { fence: FenceId; changes: Partial<GeofenceInput> }
    >({
      query: ({ fence, changes }) => ({
        url: pathOf(fence),
        method: 'PATCH',
        body: changes,
      }),
      invalidatesTags: ['Geofences'],
      // Shown at once, so that a switch does not spring back while it saves.
      async onQueryStarted({ fence, changes }, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          geofencesApi.util.updateQueryData(
            'getGeofences',
            fence.vehicleId,
            fences =>
              fences.map(each =>
                each.id === fence.id ? { ...each, ...changes } : each
              )
          )
        );
        await queryFulfilled.catch(undo);
      },
    }),
    deleteGeofence: build.mutation<void, FenceId>({
      query: fence => ({ url: pathOf(fence), method: 'DELETE' }),
      invalidatesTags: ['Geofences'],
    }),
    guardSpot: build.mutation<Geofence, string>({
      query: vehicleId => ({
        url: `/vehicles/${vehicleId}/guard-spot`,
        method: 'POST',
      }),
      invalidatesTags: ['Geofences'],
    }),
  }),
});

export const {
  useGetGeofencesQuery,
  useAddGeofenceMutation,
  useChangeGeofenceMutation,
  useDeleteGeofenceMutation,
  useGuardSpotMutation,
} = geofencesApi;
