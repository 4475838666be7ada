import { createMemoryStorage } from './memoryStorage';

const unboxed = () => ({
  storage: createMemoryStorage(),
  region: 'GB',
  launchUrl: null,
  openedUrls: [],
  /** What openURL does once it has the address. */
  dialler: () => Promise.resolve(true),
  awake: false,
  buzzes: [],
  settingsOpened: 0,
  contacts: { permission: 'granted', asked: 0, pickerOpened: 0, isOpen: false, pick: async () => undefined },
  notifications: {
    permission: 'undetermined',
    answer: 'granted',
    channels: [],
    scheduled: new Map(),
    lastResponse: null,
    listeners: new Set(),
    handler: null,
  },
  lock: { level: 3, prompts: 0, answer: async () => ({ success: true }) },
  printer: { printed: [], pdfs: [], shared: [], print: async () => {} },
});

/** The state of the pretend phone behind the stand-in Expo modules. */
export const handset = unboxed();

export const resetHandset = () => Object.assign(handset, unboxed());
