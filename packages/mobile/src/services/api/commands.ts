// Remote commands, and the record of every command.

import type {
  BluetoothRecord,
  Command,
  CommandType,
  Page,
} from '@kickstand/shared';
import { api } from './base';

/** Leaves time to ask again within the command's own ten seconds. */
const SEND_TIMEOUT_MS = 4000;

export const commandsApi = api.injectEndpoints({
  endpoints: build => ({
    sendCommand: build.mutation<
      Command,
      { vehicleId: string; commandId: string; type: CommandType }
    >({
      query: ({ vehicleId, ...body }) => ({
        url: `/vehicles/${vehicleId}/commands`,
        method: 'POST',
        body,
        timeout: SEND_TIMEOUT_MS,
      }),
    }),
    awaitCommand: build.mutation<Command, string>({
      query: id => `/commands/${id}?wait=true`,
      invalidatesTags: ['Commands'],
    }),
    recordBluetoothCommand: build.mutation<
      Command,
      BluetoothRecord & { vehicleId: string }
    >({
      query: ({ vehicleId, ...body }) => ({
        url: `/vehicles/${vehicleId}/bluetooth-commands`,
        method: 'POST',
        body,
      }),
      invalidatesTags: saved => (saved ? ['Commands'] : []),
    }),
    getRecentCommands: build.query<Page<Command>, string>({
      query: vehicleId => `/vehicles/${vehicleId}/commands`,
      providesTags: ['Commands'],
    }),
  }),
});

export const { useGetRecentCommandsQuery } = commandsApi;
