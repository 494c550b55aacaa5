// Whether the phone has a network, and whether the server answers over it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionProblem = 'phoneOffline' | 'serverUnreachable';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { phoneOnline: true, serverReachable: true },
  reducers: {
    networkChanged(connection, { payload }: PayloadAction<boolean>) {
      connection.phoneOnline = payload;
    },
    serverReached(connection, { payload }: PayloadAction<boolean>) {
      connection.serverReachable = payload;
    },
  },
  selectors: {
    selectConnectionProblem(connection): ConnectionProblem | null {
      if (!connection.phoneOnline) return 'phoneOffline';
      return connection.serverReachable ? null : 'serverUnreachable';
    },
  },
});

export const { networkChanged, serverReached } = connectionSlice.actions;
export const { selectConnectionProblem } = connectionSlice.selectors;
