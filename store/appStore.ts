import { combineReducers, configureStore, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { Device } from '../services/interfaces/Device';
import { createQueue, type Queue } from './queue';
import { historySlice, householdSlice, visitSlice } from './slices';

interface Tools {
  device: Device;
  /** A job may wait on a queue later in this list, never on an earlier one. */
  queues: { reminder: Queue; household: Queue; history: Queue };
}

const reducer = combineReducers({ household: householdSlice.reducer, history: historySlice.reducer, visit: visitSlice.reducer });

export type RootState = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>;

export function createAppStore(device: Device) {
  const tools: Tools = { device, queues: { reminder: createQueue(), household: createQueue(), history: createQueue() } };
  return configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) => defaults({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false }),
  });
}
