// Whether someone is signed in. The token is saved only in the keychain.

import { createSlice } from '@reduxjs/toolkit';
import { restored, signedIn, signedOut } from './actions';

export interface SessionState {
  started: boolean;
  token: string | null;
  endedByServer: boolean;
  /** True from a sign-in until Home has seen whether there is a vehicle. */
  arriving: boolean;
}

const initialState: SessionState = {
  started: false,
  token: null,
  endedByServer: false,
  arriving: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    arrived(session) {
      session.arriving = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restored, (session, { payload }) => {
        session.started = true;
        session.token = payload.token;
      })
      .addCase(signedIn, (session, { payload }) => {
        session.started = true;
        session.token = payload.token;
        session.arriving = true;
      })
      .addCase(signedOut, (session, { payload }) => {
        session.started = true;
        session.endedByServer = payload.byServer;
      }),
  selectors: {
    selectSignedIn: session => session.token !== null,
  },
});

export const { arrived } = sessionSlice.actions;
export const { selectSignedIn } = sessionSlice.selectors;
