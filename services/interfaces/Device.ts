import type { AddressBook } from './AddressBook';
import type { Billing } from './Billing';
import type { CardPrinter } from './CardPrinter';
import type { DeviceLock } from './DeviceLock';
import type { KeyValueStorage } from './KeyValueStorage';
import type { ReminderScheduler } from './ReminderScheduler';

export interface Phone {
  /** Opens the dialler, empty if `digits` is. May reject, and on iOS may never settle. */
  dial(digits: string): Promise<unknown>;
  /** From the language settings, so it can be wrong, missing or not a country. */
  region(): string | null;
  locale(): string;
  buzz(answer: 'safe' | 'risky'): void;
  /** Gives a way to let the screen sleep again. */
  stayAwake(): () => void;
  openSettings(): Promise<void>;
  /** The link that opened the app, given once. */
  takeLaunchLink(): string | null;
}

export type ShareText = (text: string) => Promise<'shared' | 'copied'>;

export interface Device {
  storage: KeyValueStorage;
  phone: Phone;
  addressBook: AddressBook;
  reminders: ReminderScheduler;
  billing: Billing;
  lock: DeviceLock;
  printer: CardPrinter;
  shareText: ShareText;
}
