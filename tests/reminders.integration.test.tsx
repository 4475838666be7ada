import { act } from '@testing-library/react-native';
import { SCENARIOS } from '../model/scenarios';
import { handset } from './standIns/handset';
import { control, doesNotSee, goAway, launchWith, openTab, restart, sees, tap, wait } from './support/app';

const reminder = {
  enabled: true,
  dayOfMonth: 15,
  time: '18:00',
  scheduledNotificationId: 'monthly-practice',
  nextFire: '2026-02-15T18:00:00.000Z',
};
const response = { notification: { request: { identifier: 'monthly-practice' } } };
const IN_A_SCENARIO = 'Step 1 of 3';

async function tapNotification() {
  handset.notifications.lastResponse = response;
  await act(async () => {
    for (const listener of handset.notifications.listeners) listener(response);
  });
  await wait();
}

test('denied permission turns the toggle back off, with the settings hint', async () => {
  handset.notifications.answer = 'denied';
  await launchWith();
  await tap('Reminders');
  expect(handset.notifications.permission).toBe('undetermined');
  await tap('Monthly reminder', 'switch');
  expect(control('Monthly reminder', 'switch')).not.toBeChecked();
  sees(/turn on in settings/);
  expect(handset.notifications.scheduled.size).toBe(0);
  await tap('Open settings');
  expect(handset.settingsOpened).toBe(1);
});

test('each launch arms one reminder and shows a fresh date, until permission is revoked', async () => {
  handset.notifications.permission = 'granted';
  await launchWith({ reminder });
  await restart();
  expect(handset.notifications.scheduled.size).toBe(1);
  sees('Next: 15 January 2027 at 18:00');
  expect(await handset.notifications.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  handset.notifications.permission = 'denied';
  await goAway(1);
  sees('Off, as notifications are not allowed');
  await tap('Reminders');
  expect(control('Monthly reminder', 'switch')).not.toBeChecked();
  sees(/turn on in settings/);
  expect(handset.notifications.scheduled.size).toBe(0);
});

test('a tap opens a scenario from a cold start, once, and next month’s tap opens another', async () => {
  handset.notifications.lastResponse = response;
  await launchWith();
  sees(IN_A_SCENARIO);
  await restart();
  doesNotSee(IN_A_SCENARIO);
  await tapNotification();
  sees(IN_A_SCENARIO);
  await restart();
  doesNotSee(IN_A_SCENARIO);
});

test('a tap waits behind the lock', async () => {
  handset.notifications.lastResponse = response;
  handset.lock.answer = async () => ({ success: false, error: 'user_cancel' });
  await launchWith({ settings: { appLockEnabled: true } });
  expect(handset.storage.history('sessions')).toEqual([]);
  handset.lock.answer = async () => ({ success: true });
  await tap('Unlock');
  sees(IN_A_SCENARIO);
});

test('a tap during a practice asks before leaving it', async () => {
  await launchWith();
  await openTab('Practice');
  await tap('Start practice');
  await tap(SCENARIOS[0].steps[0].choices[0].text);
  await tapNotification();
  await tap('Leave');
  expect(handset.storage.history('sessions').map(({ state }) => state)).toEqual(['abandoned', 'in_progress']);
  sees('What do you do?');
});
