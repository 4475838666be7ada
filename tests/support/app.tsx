// Drives the real app as a person would: by the names on screen, and by what the phone does.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { App } from '../../App';
import formatOne from '../cases/format-1.json';
import { handset } from '../standIns/handset';
import { createMemoryStorage } from '../standIns/memoryStorage';

const household = formatOne['scam-planner/household'];
const startingWith = (name) => (typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`) : name);

const MINUTE = 60_000;
export const PLAN = household.plan;
export const [AUNT, BANK] = household.contacts;
export const SAM = {
  ...AUNT,
  id: 'contact-sam',
  name: 'Sam',
  relationship: 'Grandson',
  phone: '+447700900456',
  spaced: '+44 7700 900456',
  note: '',
};

export function storeHousehold({ contacts = [AUNT], settings = {}, ...changes } = {}) {
  handset.storage = createMemoryStorage({
    'scam-planner/household': {
      ...household,
      contacts: contacts.map((contact, index) => ({ ...contact, priority: index + 1 })),
      reminder: { ...household.reminder, enabled: false, scheduledNotificationId: null, nextFire: null },
      entitlement: { familyKit: false, purchaseToken: null, verifiedAt: null },
      settings: { ...household.settings, ...settings },
      ...changes,
    },
  });
}

export async function wait(ms = 40) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // What that rendered may itself be waiting for a frame.
  await act(() => jest.advanceTimersByTimeAsync(40));
}

export async function launch() {
  render(<App />);
  await wait();
  await wait();
}

export async function launchWith(changes) {
  storeHousehold(changes);
  await launch();
}

export async function restart(minutesLater = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + minutesLater * MINUTE);
  await launch();
}

export const control = (name, role = 'button') => screen.getByRole(role, { name: startingWith(name) });
export const namesOf = (pattern) =>
  screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel ?? element.props['aria-label']);
export const field = (label) => screen.getByLabelText(label);
export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const doesNotSee = (text) => expect(screen.queryByText(text)).toBeNull();
export const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text).join('\n');

export async function tap(name, role = 'button') {
  fireEvent.press(control(name, role));
  await wait();
}

export const openTab = (name) => tap(name, 'tab');
export const openCallMode = () => tap("I'm getting a suspicious call");
export const type = (label, text) => fireEvent.changeText(field(label), text);

export async function addContact(name, number) {
  await tap('Add contact');
  type('Name', name);
  type('Phone number', number);
  await tap('Save');
}

export async function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const live = calls.filter(([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0);
  await act(async () => {
    for (const [, listener] of live) listener(state);
  });
  await wait();
}

export async function goAway(minutes) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * MINUTE);
  await setAppState('active');
}

export async function playThrough(scenario, isSafe = () => true) {
  for (const [index, step] of scenario.steps.entries()) {
    await tap(step.choices.find(({ safe }) => safe === isSafe(index)).text);
    await tap('Next');
  }
}

export async function pickMoment(label, moment) {
  await tap(label);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, moment);
    await tap('Done');
  } else {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, moment));
    await wait();
  }
}
