import { createTestStore } from '../../services/testStore';
import { createAppStore } from '../../store/appStore';
import { leaveWelcome } from '../../store/household';
import { loadHistory, loadHousehold } from '../../store/loading';
import { createMemoryScheduler } from '../standIns/memoryScheduler';
import { createMemoryStorage } from '../standIns/memoryStorage';

export const createDevice = (stored = {}) => ({
  storage: createMemoryStorage(stored),
  reminders: createMemoryScheduler(),
  billing: createTestStore(),
  phone: { locale: () => 'en-GB' },
  printer: { removePdfs: async () => {} },
});

/** Starts the store on a device, as a launch does. */
export async function launch(device) {
  device.storage.writesLeft = Number.POSITIVE_INFINITY;
  const store = createAppStore(device);
  await store.dispatch(loadHousehold());
  if (store.getState().household.status === 'ready') await store.dispatch(loadHistory());
  return Object.assign(store, { household: () => store.getState().household.value });
}

export async function launchPastWelcome(device) {
  const store = await launch(device);
  await store.dispatch(leaveWelcome());
  return store;
}

export const contactDraft = (name, phone) => ({ name, phone, relationship: '', note: '', region: 'GB' });

export const settle = () => new Promise((resolve) => setImmediate(resolve));
