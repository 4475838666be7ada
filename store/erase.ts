import type { Device } from '../services/interfaces/Device';
import type { Thunk } from './appStore';
import { householdShelf } from './household';
import { KEY_PREFIX, keysUnder } from './shelf';
import { everythingErased } from './slices';

/** Only our own keys: in a browser, clearing storage would wipe the whole origin. */
export async function removeLeftovers({ storage, printer }: Device): Promise<void> {
  const keys = await keysUnder(storage, KEY_PREFIX);
  await Promise.all([...keys.map((key) => storage.removeItem(key)), printer.removePdfs()]);
}

/** Holds every queue, so that earlier writes have landed and later ones find the app at Welcome. */
export const eraseEverything =
  (): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { device, queues }) => {
    async function erase(): Promise<boolean> {
      await device.reminders.cancel();
      // The household goes first: without it, the next launch removes whatever is left.
      await device.storage.removeItem(householdShelf.key);
      await removeLeftovers(device);
      dispatch(everythingErased());
      return true;
    }
    return queues.reminder(() => queues.household(() => queues.history(erase))).catch(() => false);
  };
