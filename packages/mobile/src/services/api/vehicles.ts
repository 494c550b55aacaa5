// The person's vehicles. Screens read them from the garage slice, which keeps
// these answers for offline use.

import type { PhoneKey, Vehicle, VehicleChanges } from '@kickstand/shared';
import { api } from './base';

export const vehiclesApi = api.injectEndpoints({
  endpoints: build => ({
    getVehicles: build.query<Vehicle[], void>({
      query: () => '/vehicles',
      providesTags: ['Vehicles'],
    }),
    bindVehicle: build.mutation<
      Vehicle,
      { vin: string; code: string; nickname?: string }
    >({
      query: body => ({ url: '/vehicles/bind', method: 'POST', body }),
      invalidatesTags: ['Vehicles'],
    }),
    updateVehicle: build.mutation<Vehicle, { id: string } & VehicleChanges>({
      query: ({ id, ...body }) => ({
        url: `/vehicles/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Vehicles'],
    }),
    updateMembership: build.mutation<
      Vehicle,
      Pick<Vehicle, 'id' | 'proximityUnlock'>
    >({
      query: ({ id, ...body }) => ({
        url: `/vehicles/${id}/membership`,
        method: 'PATCH',
        body,
      }),
      // After a failure, a refetch that got through would set off the next try.
      invalidatesTags: saved => (saved ? ['Vehicles'] : []),
    }),
    unbindVehicle: build.mutation<void, string>({
      query: id => ({ url: `/vehicles/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Vehicles'],
    }),
    leaveVehicle: build.mutation<void, string>({
      query: id => ({ url: `/vehicles/${id}/membership`, method: 'DELETE' }),
      invalidatesTags: ['Vehicles'],
    }),
    // A mutation, so that the key need never rest in the store.
    fetchKey: build.mutation<PhoneKey, string>({
      query: id => `/vehicles/${id}/key`,
    }),
  }),
});

export const {
  useGetVehiclesQuery,
  useBindVehicleMutation,
  useUpdateVehicleMutation,
  useUnbindVehicleMutation,
  useLeaveVehicleMutation,
} = vehiclesApi;
