// The Redux store.

import {
  combineSlices,
  configureStore,
  isAnyOf,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../services/api/base';
import type { ApiEnvironment } from '../services/api/request';
import { restored, signedIn, signedOut } from './actions';
import { campusSlice } from './campus';
import { clockSlice } from './clock';
import { connectionSlice } from './connection';
import { controlSlice } from './control';
import { garageSlice } from './garage';
import { phoneSlice } from './phone';
import { profileSlice } from './profile';
import { proximitySlice } from './proximity';
import { proximityStatusSlice } from './proximityStatus';
import { queueSlice } from './queue';
import { sessionSlice } from './session';

const slices = combineSlices(
  api,
  campusSlice,
  clockSlice,
  connectionSlice,
  controlSlice,
  garageSlice,
  phoneSlice,
  profileSlice,
  proximitySlice,
  proximityStatusSlice,
  queueSlice,
  sessionSlice
);

export type RootState = ReturnType<typeof slices>;

function reducer(
  state: RootState | undefined,
  action: UnknownAction
): RootState {
  if (restored.match(action)) {
    return slices({ ...state, ...action.payload.saved }, action);
  }
  if (state && isAnyOf(signedIn, signedOut)(action)) {
    // Whatever is not named here belongs to the account, and goes with it.
    const { clock, connection, phone, queue } = state;
    return slices({ api: state.api, clock, connection, phone, queue }, action);
  }
  return slices(state, action);
}

export function createStore(environment: ApiEnvironment) {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({ thunk: { extraArgument: environment } }).concat(
        api.middleware
      ),
    // The default waits for a frame, and none is drawn with the screen off.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
