// Who a vehicle is shared with.

import type { Member } from '@kickstand/shared';
import { api } from './base';

interface MemberId {
  vehicleId: string;
  userId: string;
}

const membersApi = api.injectEndpoints({
  endpoints: build => ({
    getMembers: build.query<Member[], string>({
      query: vehicleId => `/vehicles/${vehicleId}/members`,
      providesTags: ['Members'],
    }),
    addRider: build.mutation<Member, { vehicleId: string; contact: string }>({
      query: ({ vehicleId, ...body }) => ({
        url: `/vehicles/${vehicleId}/members`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Members'],
    }),
    removeRider: build.mutation<void, MemberId>({
      query: ({ vehicleId, userId }) => ({
        url: `/vehicles/${vehicleId}/members/${userId}`,
        method: 'DELETE',
      }),
      // The vehicle's key changes too.
      invalidatesTags: ['Members', 'Vehicles'],
    }),
    transferVehicle: build.mutation<void, MemberId>({
      query: ({ vehicleId, ...body }) => ({
        url: `/vehicles/${vehicleId}/transfer`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Vehicles'],
    }),
  }),
});

export const {
  useGetMembersQuery,
  useAddRiderMutation,
  useRemoveRiderMutation,
  useTransferVehicleMutation,
} = membersApi;
