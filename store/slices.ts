import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_HISTORY, type History } from '../model/history';
import { EMPTY_HOUSEHOLD, type Household } from '../model/household';
import type { Reading } from './shelf';

export type ReadStatus = 'loading' | 'ready' | 'unreadable' | 'newer';

interface Stored<Value> {
  status: ReadStatus;
  value: Value;
  /** Part of it could not be read, and the user has not yet been told. */
  wasDamaged: boolean;
}

export const everythingErased = createAction('everythingErased');

/** A copy of what storage holds. It changes only after a read or a write has succeeded. */
const storedSlice = <Value>(name: string, empty: Value) =>
  createSlice({
    name,
    initialState: { status: 'loading', value: empty, wasDamaged: false } as Stored<Value>,
    reducers: {
      read: (state, { payload }: PayloadAction<Reading<Value>>): Stored<Value> => ({
        status: 'ready',
        value: payload.value,
        wasDamaged: state.wasDamaged || payload.damagedText !== null,
      }),
      notRead(state, { payload }: PayloadAction<'unreadable' | 'newer'>) {
        if (state.status !== 'ready') state.status = payload;
      },
      damageAcknowledged(state) {
        state.wasDamaged = false;
      },
    },
    extraReducers: (builder) =>
      builder.addCase(everythingErased, (): Stored<Value> => ({ status: 'ready', value: empty, wasDamaged: false })),
  });

export const householdSlice = storedSlice<Household>('household', EMPTY_HOUSEHOLD);
export const historySlice = storedSlice<History>('history', EMPTY_HISTORY);

/** What lasts only until the app closes. */
const NEW_VISIT = {
  /** Lets someone whose storage is full past Welcome. */
  startTapped: false,
  authenticated: false,
  authenticating: false,
  lockWasRemoved: false,
  /** When the app last sent the user to the dialler, a picker or a share sheet. */
  errandStartedAt: null as number | null,
  inCallMode: false,
  callWasDoubtful: false,
  callNotSaved: false,
  notificationsDenied: false,
  purchasePending: false,
};

export const visitSlice = createSlice({
  name: 'visit',
  initialState: NEW_VISIT,
  reducers: { changed: (state, { payload }: PayloadAction<Partial<typeof NEW_VISIT>>) => ({ ...state, ...payload }) },
  extraReducers: (builder) => builder.addCase(everythingErased, () => NEW_VISIT),
});

export const visitChanged = visitSlice.actions.changed;
