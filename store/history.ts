import {
  EMPTY_HISTORY,
  EMPTY_PAGE,
  type History,
  type HistoryPage,
  historySchema,
  pageSchema,
  salvagePage,
  splitOffPage,
  summarise,
  withCall,
} from '../model/history';
import type { CallLog } from '../model/records';
import type { KeyValueStorage } from '../services/interfaces/KeyValueStorage';
import type { Thunk } from './appStore';
import { selectHasStarted } from './selectors';
import { changeShelf, KEY_PREFIX, keysUnder, readShelf, type Shelf } from './shelf';
import { historySlice, visitChanged } from './slices';

const HISTORY_KEY = `${KEY_PREFIX}history`;
const PAGE_FOLDER = `${HISTORY_KEY}/`;

export const pageShelf = (number: number): Shelf<HistoryPage> => ({
  key: PAGE_FOLDER + number,
  schema: pageSchema,
  salvage: salvagePage,
  whenAbsent: () => EMPTY_PAGE,
});

async function rebuildFromPages(storage: KeyValueStorage, newest: HistoryPage): Promise<History> {
  const numbers = (await keysUnder(storage, PAGE_FOLDER)).map((key) => Number(key.slice(PAGE_FOLDER.length))).sort((a, b) => a - b);
  const pages = await Promise.all(numbers.map(async (number) => (await readShelf(storage, pageShelf(number))).value));
  return { ...newest, earlier: pages.reduce(summarise, EMPTY_HISTORY.earlier), pageCount: (numbers.at(-1) ?? -1) + 1 };
}

export const historyShelf = (storage: KeyValueStorage): Shelf<History> => ({
  key: HISTORY_KEY,
  schema: historySchema,
  salvage: (input) => rebuildFromPages(storage, salvagePage(input)),
  whenAbsent: () => rebuildFromPages(storage, EMPTY_PAGE),
});

/** Resolves true once the change is stored, and false if it is not, with the old data untouched. */
export const changeHistory =
  (change: (history: History) => History): Thunk<Promise<boolean>> =>
  (dispatch, getState, { device: { storage }, queues }) =>
    queues.history(async () => {
      if (!selectHasStarted(getState())) return false;
      try {
        const reading = await changeShelf(storage, historyShelf(storage), async (stored) => {
          const changed = change(stored);
          const split = splitOffPage(changed);
          if (!split) return changed;
          // The page counts only once the next write lands; killed before that, it is written again.
          await changeShelf(storage, pageShelf(stored.pageCount), () => split.page);
          return split.rest;
        });
        dispatch(historySlice.actions.read(reading));
        return true;
      } catch {
        return false;
      }
    });

export const recordCall =
  (call: CallLog): Thunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      changeHistory((history) => {
        // A slow write must not bring back the reference to a contact deleted meanwhile.
        const isListed = getState().household.value.contacts.some(({ id }) => id === call.contactDialledId);
        return withCall(history, isListed ? call : { ...call, contactDialledId: null });
      })
    );

export const finishCall =
  (call: CallLog): Thunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(visitChanged({ callWasDoubtful: call.outcome === 'suspected' || call.outcome === 'unsure', callNotSaved: false }));
    const saved = await dispatch(recordCall(call));
    if (!saved && call.outcome !== null) dispatch(visitChanged({ callNotSaved: true }));
  };
