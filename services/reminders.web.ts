import type { ReminderScheduler } from './interfaces/ReminderScheduler';

export const reminders: ReminderScheduler = {
  isAvailable: false,
  schedule: () => Promise.reject(new Error('Reminders need the phone app')),
  cancel: async () => {},
  permission: async () => 'denied',
  currentPermission: async () => 'denied',
  onTap: () => () => {},
};
