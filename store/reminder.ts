import type { ReminderSetting } from '../model/records';
import { mayStillArrive, nextReminder, type ReminderTime } from '../model/reminder';
import type { Thunk } from './appStore';
import { changeHousehold } from './household';
import { startErrand } from './lock';
import { selectReminder } from './selectors';
import { visitChanged } from './slices';

type Wanted = ReminderTime & { enabled: boolean };

/** Makes the phone's schedule and then the stored setting match `wanted`. Rejects if either fails. */
const apply =
  ({ enabled, dayOfMonth, time }: Wanted): Thunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    const stored = selectReminder(getState());
    const reminder: ReminderSetting = { enabled, dayOfMonth, time, scheduledNotificationId: null, nextFire: null };
    if (enabled) {
      reminder.scheduledNotificationId = await device.reminders.schedule(dayOfMonth, time);
      reminder.nextFire = nextReminder(reminder, new Date()).toISOString();
    } else {
      await device.reminders.cancel(stored.scheduledNotificationId ?? undefined);
    }
    if (JSON.stringify(reminder) === JSON.stringify(stored)) return;
    const saved = await dispatch(changeHousehold((household) => ({ ...household, reminder })));
    // A stale date is harmless, since the one on screen is always worked out afresh.
    const onlyDateMoved = enabled === stored.enabled && dayOfMonth === stored.dayOfMonth && time === stored.time;
    if (!saved && !onlyDateMoved) throw new Error('The reminder was not saved');
  };

/** Puts the phone's schedule back in step with the stored setting, or turns both off if it cannot. */
const restore = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const stored = selectReminder(getState());
  await dispatch(apply(stored))
    .catch(() => dispatch(apply({ ...stored, enabled: false })))
    .catch(() => {});
};

export const changeReminder =
  (changes: Partial<Wanted>): Thunk<Promise<'saved' | 'denied' | 'failed'>> =>
  (dispatch, getState, { device, queues }) =>
    queues.reminder(async () => {
      const wanted = { ...selectReminder(getState()), ...changes };
      try {
        if (changes.enabled) dispatch(startErrand());
        const denied = wanted.enabled && (await device.reminders.permission()) === 'denied';
        dispatch(visitChanged({ notificationsDenied: denied }));
        await dispatch(apply({ ...wanted, enabled: wanted.enabled && !denied }));
        return denied ? 'denied' : 'saved';
      } catch {
        await dispatch(restore());
        return 'failed';
      }
    });

/** For each launch and return: the time zone or the permission may have changed, or the app been killed mid-change. */
export const checkReminder =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device, queues }) =>
    queues
      .reminder(async () => {
        const stored = selectReminder(getState());
        if (stored.enabled && (await device.reminders.currentPermission()) === 'denied') {
          dispatch(visitChanged({ notificationsDenied: true }));
          await dispatch(apply({ ...stored, enabled: false }));
        } else if (!stored.enabled || !mayStillArrive(stored, new Date())) {
          await dispatch(restore());
        }
      })
      .catch(() => {});
