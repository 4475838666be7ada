import { EMPTY_HOUSEHOLD, type Household, householdSchema, salvageHousehold } from '../model/household';
import type { AppSettings } from '../model/records';
import type { Thunk } from './appStore';
import { selectHasStarted } from './selectors';
import { changeShelf, KEY_PREFIX, type Shelf } from './shelf';
import { householdSlice, visitChanged } from './slices';

/** Everything that has to agree is under this one key, so that one write changes all of it or none. */
export const householdShelf: Shelf<Household> = {
  key: `${KEY_PREFIX}household`,
  schema: householdSchema,
  salvage: salvageHousehold,
  whenAbsent: () => EMPTY_HOUSEHOLD,
};

/** Resolves true once the change is stored, and false if it is not, with the old data untouched. */
export const changeHousehold =
  (change: (household: Household) => Household): Thunk<Promise<boolean>> =>
  (dispatch, getState, { device, queues }) =>
    queues.household(async () => {
      // After Delete all data, this is what stops a late write from bringing anything back.
      if (!selectHasStarted(getState())) return false;
      try {
        const reading = await changeShelf(device.storage, householdShelf, (stored) =>
          change(
            stored.settings.onboarded
              ? stored
              : { ...stored, settings: { ...stored.settings, onboarded: true, locale: device.phone.locale() } }
          )
        );
        dispatch(householdSlice.actions.read(reading));
        return true;
      } catch {
        return false;
      }
    });

export const changeSettings = (changes: Partial<AppSettings>): Thunk<Promise<boolean>> =>
  changeHousehold((household) => ({ ...household, settings: { ...household.settings, ...changes } }));

export const leaveWelcome = (): Thunk<Promise<boolean>> => (dispatch) => {
  dispatch(visitChanged({ startTapped: true }));
  return dispatch(changeHousehold((household) => household));
};
