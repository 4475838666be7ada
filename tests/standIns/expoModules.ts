// Stand-ins for the native libraries, with the failures that their Swift and Kotlin sources have.
import { Platform } from 'react-native';
import { handset } from './handset';

const permission = (status) => ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' });

export const asyncStorage = Object.fromEntries(
  ['getItem', 'setItem', 'removeItem', 'getAllKeys'].map((method) => [method, (...args) => handset.storage[method](...args)])
);

export const linking = {
  canOpenURL: async () => false,
  async openURL(url) {
    handset.openedUrls.push(url);
    return handset.dialler();
  },
  openSettings: async () => void handset.settingsOpened++,
  getLinkingURL: () => handset.launchUrl,
  clearInitialURL() {
    handset.launchUrl = null;
  },
};

export const localization = { getLocales: () => [{ regionCode: handset.region, languageTag: 'en-GB' }] };

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: async (type) => void handset.buzzes.push(type),
};

export const keepAwake = {
  activateKeepAwakeAsync: async () => void Object.assign(handset, { awake: true }),
  deactivateKeepAwake: async () => void Object.assign(handset, { awake: false }),
};

export const contacts = {
  async requestPermissionsAsync() {
    handset.contacts.asked++;
    return permission(handset.contacts.permission);
  },
  async presentContactPickerAsync() {
    const book = handset.contacts;
    if (book.isOpen) throw new Error('Different contact picking in progress');
    book.pickerOpened++;
    book.isOpen = true;
    return book.pick().finally(() => Object.assign(book, { isOpen: false }));
  },
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { MONTHLY: 'monthly' },
  setNotificationChannelAsync: async (id) => void handset.notifications.channels.push(id),
  getPermissionsAsync: async () => permission(handset.notifications.permission),
  async requestPermissionsAsync() {
    const state = handset.notifications;
    const canPrompt = Platform.OS === 'ios' || state.channels.length > 0;
    if (state.permission === 'undetermined' && canPrompt) state.permission = state.answer;
    return permission(state.permission);
  },
  // Like the real one, it checks no permission and makes up an identifier if given none.
  async scheduleNotificationAsync({ identifier = String(Math.random()), content, trigger }) {
    handset.notifications.scheduled.set(identifier, { content, trigger });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id) => void handset.notifications.scheduled.delete(id),
  dismissNotificationAsync: async () => {},
  setNotificationHandler: (handler) => void Object.assign(handset.notifications, { handler }),
  getLastNotificationResponse: () => handset.notifications.lastResponse,
  clearLastNotificationResponse: () => void Object.assign(handset.notifications, { lastResponse: null }),
  addNotificationResponseReceivedListener(listener) {
    const { listeners } = handset.notifications;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => handset.lock.level,
  async authenticateAsync({ disableDeviceFallback }) {
    if (handset.lock.level < (disableDeviceFallback ? 2 : 1)) return { success: false, error: 'not_enrolled' };
    handset.lock.prompts++;
    return handset.lock.answer();
  },
};

export const print = {
  async printAsync({ html }) {
    handset.printer.printed.push(html);
    return handset.printer.print();
  },
  async printToFileAsync({ html }) {
    const uri = `file:///cache/Print/${Math.random()}.pdf`;
    handset.printer.pdfs.push({ uri, html });
    return { uri, numberOfPages: 1 };
  },
};

export const sharing = {
  async shareAsync(uri) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    handset.printer.shared.push(uri);
  },
};

export const fileSystem = {
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return handset.printer.pdfs.some(({ uri }) => uri.startsWith(`${this.uri}/`));
    }
    delete() {
      if (!this.exists) throw new Error('The directory does not exist');
      handset.printer.pdfs = [];
    }
  },
};
