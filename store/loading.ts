import { EMPTY_HOUSEHOLD } from '../model/household';
import type { Thunk } from './appStore';
import { removeLeftovers } from './erase';
import { changeHistory, historyShelf } from './history';
import { changeHousehold, householdShelf } from './household';
import { NewerFormatError, type Reading, readShelf, type Shelf, setAside } from './shelf';
import { historySlice, householdSlice } from './slices';

/** After this long the default guidance is shown, while the read goes on. */
const PATIENCE_MS = 3000;

interface StoredActions<Value> {
  read(reading: Reading<Value>): { type: string };
  notRead(why: 'unreadable' | 'newer'): { type: string };
}

const load =
  <Value>(shelf: Shelf<Value>, actions: StoredActions<Value>): Thunk<Promise<Value | null>> =>
  async (dispatch, _getState, { device }) => {
    const patience = setTimeout(() => dispatch(actions.notRead('unreadable')), PATIENCE_MS);
    try {
      const { value, damagedText } = await readShelf(device.storage, shelf);
      dispatch(actions.read({ value, damagedText }));
      // If this fails the original stays where it is, and every write tries again first.
      if (damagedText !== null) await setAside(device.storage, damagedText).catch(() => {});
      return value;
    } catch (error) {
      dispatch(actions.notRead(error instanceof NewerFormatError ? 'newer' : 'unreadable'));
      return null;
    } finally {
      clearTimeout(patience);
    }
  };

export const loadHousehold =
  (): Thunk<Promise<void>> =>
  (dispatch, _getState, { device, queues }) =>
    queues.household(async () => {
      const household = await dispatch(load(householdShelf, householdSlice.actions));
      // No household means a first launch, or Delete all data cut short, which is finished here.
      if (household === EMPTY_HOUSEHOLD) await queues.history(() => removeLeftovers(device)).catch(() => {});
    });

export const loadHistory =
  (): Thunk<Promise<unknown>> =>
  (dispatch, _getState, { device, queues }) =>
    queues.history(() => dispatch(load(historyShelf(device.storage), historySlice.actions)));

/** Stores what was salvaged, so that the next launch does not report the same damage. */
export const acknowledgeDamage = (): Thunk<Promise<void>> => async (dispatch) => {
  await Promise.all([dispatch(changeHousehold((household) => household)), dispatch(changeHistory((history) => history))]);
  dispatch(householdSlice.actions.damageAcknowledged());
  dispatch(historySlice.actions.damageAcknowledged());
};
