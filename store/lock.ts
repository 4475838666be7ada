import type { Thunk } from './appStore';
import { changeSettings } from './household';
import { selectIsLocked } from './selectors';
import { visitChanged } from './slices';

const ERRAND_MS = 5 * 60 * 1000;

/** Call before sending the user to the dialler, a picker or a share sheet, so that coming straight back does not lock. */
export const startErrand = (): Thunk => (dispatch) => {
  dispatch(visitChanged({ errandStartedAt: Date.now() }));
};

const lockUnlessOnErrand = (): Thunk => (dispatch, getState) => {
  const { errandStartedAt, authenticated } = getState().visit;
  const away = Date.now() - (errandStartedAt ?? Number.NEGATIVE_INFINITY);
  if (authenticated && (away < 0 || away > ERRAND_MS)) dispatch(visitChanged({ authenticated: false }));
};

const authenticate =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { device }) => {
    if (getState().visit.authenticating) return false;
    dispatch(visitChanged({ authenticating: true }));
    const authenticated = await device.lock.authenticate().catch(() => false);
    dispatch(visitChanged({ authenticating: false, authenticated }));
    return authenticated;
  };

export const unlockIfLocked =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    if (!selectIsLocked(getState())) return;
    if ((await device.lock.security().catch(() => 'secured')) === 'secured') {
      await dispatch(authenticate());
      return;
    }
    // With no passcode, authentication would fail for ever.
    dispatch(visitChanged({ authenticated: true, lockWasRemoved: true }));
    await dispatch(changeSettings({ appLockEnabled: false }));
  };

/** Locks on the way out, so that nothing shows on the way back. Android's own prompt also counts as leaving, and is let be. */
export const leaveApp = (): Thunk<'forPrompt' | 'left'> => (dispatch, getState) => {
  if (getState().visit.authenticating) return 'forPrompt';
  // Going to the phone app to dial or hang up must not bring the user back to a lock screen.
  dispatch(getState().visit.inCallMode ? startErrand() : lockUnlessOnErrand());
  return 'left';
};

export const returnToApp = (): Thunk<Promise<void>> => (dispatch) => {
  // The errand may have run long.
  dispatch(lockUnlessOnErrand());
  return dispatch(unlockIfLocked());
};

/** Turning the lock on takes one unlock first, so that no one shuts themselves out. */
export const setAppLock =
  (appLockEnabled: boolean): Thunk<Promise<'saved' | 'refused' | 'notSaved'>> =>
  async (dispatch) => {
    if (appLockEnabled && !(await dispatch(authenticate()))) return 'refused';
    return (await dispatch(changeSettings({ appLockEnabled }))) ? 'saved' : 'notSaved';
  };
