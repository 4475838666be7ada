import { act } from '@testing-library/react-native';
import { DEFAULT_STEPS } from '../content/guidance';
import { handset } from './standIns/handset';
import {
  control,
  doesNotSee,
  field,
  goAway,
  launchWith,
  openCallMode,
  openTab,
  restart,
  sees,
  setAppState,
  tap,
  type,
  wait,
} from './support/app';

const LOCK_ON = { settings: { appLockEnabled: true } };
const cancel = async () => ({ success: false, error: 'user_cancel' });
const accept = async () => ({ success: true });

function expectLocked() {
  sees('Locked');
  doesNotSee(/Mum and Dad|Aunt|7700/);
}

test.each([
  ['cancelled', cancel],
  ['broken', () => Promise.reject(new Error('Activity is gone'))],
])('with the prompt %s it stays locked, through the background too, and still gives the default steps', async (_how, answer) => {
  handset.lock.answer = answer;
  await launchWith(LOCK_ON);
  await goAway(0);
  expectLocked();
  Object.values(DEFAULT_STEPS).forEach(sees);
  sees('In danger? Call your local emergency number');
  handset.lock.answer = accept;
  await tap('Unlock');
  sees('Mum and Dad');
});

test.each([
  ['inactive', true],
  ['background', true],
  ['background', false],
])('prompt, %s, success: %s, active makes exactly one prompt', async (state, success) => {
  let answer: (result) => void;
  handset.lock.answer = () =>
    new Promise((resolve) => {
      answer = resolve;
    });
  await launchWith(LOCK_ON);
  await setAppState(state);
  await act(async () => answer({ success }));
  await setAppState('active');
  expect(handset.lock.prompts).toBe(1);
  sees(success ? 'Mum and Dad' : 'Locked');
});

test('with the passcode removed, the app opens and says that the lock is off', async () => {
  handset.lock.level = 0;
  await launchWith(LOCK_ON);
  sees('The app lock is off');
  expect(handset.storage.json('household').settings.appLockEnabled).toBe(false);
  await openTab('Settings');
  expect(control('App lock', 'switch')).toBeDisabled();
});

test('a passcode with no biometrics turns the lock on and unlocks', async () => {
  handset.lock.level = 1;
  await launchWith();
  await openTab('Settings');
  await tap('App lock', 'switch');
  expect(control('App lock', 'switch')).toBeChecked();
  await restart();
  expect(handset.lock.prompts).toBe(2);
  sees('Mum and Dad');
});

test('it locks on leaving, hiding an open dialog and keeping a half-typed form', async () => {
  await launchWith(LOCK_ON);
  await tap('Edit plan');
  type('Household name', 'Half typed');
  await tap('Back');
  await setAppState('background');
  expectLocked();
  doesNotSee('Discard');
  await setAppState('active');
  await tap('Keep editing');
  expect(field('Household name')).toHaveDisplayValue('Half typed');
});

test('coming back from the dialler within a few minutes does not lock, but later does', async () => {
  await launchWith(LOCK_ON);
  handset.lock.answer = cancel;
  await openCallMode();
  await tap('Call Aunt');
  await goAway(4);
  sees('Call Aunt');
  await goAway(6);
  expectLocked();
});

test('coming back from the contact picker does not lock', async () => {
  await launchWith(LOCK_ON);
  await openTab('Contacts');
  await tap('Add contact');
  await tap('Import from contacts');
  await goAway(1);
  expect(handset.lock.prompts).toBe(1);
});

test('the Call Mode link waits behind the lock', async () => {
  handset.lock.answer = cancel;
  handset.launchUrl = 'scamsafety://call';
  await launchWith(LOCK_ON);
  expectLocked();
  handset.lock.answer = accept;
  await tap('Unlock');
  await wait();
  sees('Call Aunt');
});
