import { nextReminder } from '../../model/reminder';

/** The ReminderScheduler's in-memory stand-in. */
export function createMemoryScheduler() {
  const ID = 'monthly-practice';
  const scheduler = {
    isAvailable: true,
    scheduled: [],
    allowed: true,
    failuresLeft: 0,
    async schedule(dayOfMonth, time) {
      if (!scheduler.allowed) throw new Error('Notifications are not allowed');
      if (scheduler.failuresLeft-- > 0) throw new Error('Could not schedule');
      scheduler.scheduled = [{ id: ID, dayOfMonth, time, nextFire: nextReminder({ dayOfMonth, time }, new Date()) }];
      return ID;
    },
    async cancel(id = ID) {
      scheduler.scheduled = scheduler.scheduled.filter((reminder) => reminder.id !== id);
    },
    permission: () => scheduler.currentPermission(),
    currentPermission: async () => (scheduler.allowed ? 'granted' : 'denied'),
    onTap: () => () => {},
  };
  return scheduler;
}
