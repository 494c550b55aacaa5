// Bluetooth commands that the server has not been told of yet. They outlast an
// ended session, but pass to no other account.

import type { BluetoothRecord } from '@kickstand/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './actions';

export interface QueuedRecord extends BluetoothRecord {
  vehicleId: string;
}

interface QueueState {
  userId: string | null;
  /** Oldest first. */
  records: QueuedRecord[];
}

const initialState: QueueState = { userId: null, records: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    recordQueued(queue, { payload }: PayloadAction<QueuedRecord>) {
      if (queue.userId) queue.records.push(payload);
    },
    recordSettled(queue, { payload }: PayloadAction<string>) {
      queue.records = queue.records.filter(
        ({ commandId }) => commandId !== payload
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (queue, { payload: { user } }) =>
        queue.userId === user.id ? queue : { userId: user.id, records: [] }
      )
      .addCase(signedOut, (queue, { payload }) =>
        payload.byServer ? queue : initialState
      ),
  selectors: { selectQueue: queue => queue.records },
});

export const { recordQueued, recordSettled } = queueSlice.actions;
export const { selectQueue } = queueSlice.selectors;
