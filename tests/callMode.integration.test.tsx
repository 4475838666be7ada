import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ALREADY_PAID_STEPS, BANK_AND_POLICE, DEFAULT_STEPS, DISCLAIMER, END_THE_CALL } from '../content/guidance';
import { handset } from './standIns/handset';
import {
  AUNT,
  BANK,
  control,
  doesNotSee,
  field,
  launch,
  launchWith,
  namesOf,
  openCallMode,
  restart,
  SAM,
  sees,
  spoken,
  storeHousehold,
  tap,
  type,
  wait,
} from './support/app';

const EMERGENCY = 'In danger? Call your local emergency number';
const seesDefaultSteps = () => Object.values(DEFAULT_STEPS).forEach(sees);

async function inCallMode(changes = { contacts: [AUNT, SAM] }) {
  await launchWith(changes);
  await openCallMode();
}

test('a screen reader meets the steps in order, then each contact with name and number', async () => {
  await inCallMode();
  expect(namesOf(/^(Step|Call) /)).toEqual([
    'Step 1: Pause',
    'Step 2: Verify',
    'Step 3: Call back',
    'Call Aunt, +44 7700 900123, Mum’s sister',
    'Call Sam, +44 7700 900456, Grandson',
  ]);
  [END_THE_CALL, BANK_AND_POLICE, DISCLAIMER, 'Never send money'].forEach(sees);
  doesNotSee(ALREADY_PAID_STEPS[0]);
  await tap('Already paid or shared a code?');
  ALREADY_PAID_STEPS.forEach(sees);
});

test('the log is made on opening, and the screen stays awake until Finished', async () => {
  await inCallMode();
  expect(handset.storage.history('calls')).toMatchObject([{ outcome: null, contactDialledId: null }]);
  expect(handset.awake).toBe(true);
  await tap('Finished');
  await tap('Skip');
  expect(handset.awake).toBe(false);
  expect(handset.storage.history('calls')).toHaveLength(1);
});

test('after a dial it marks who was tried and points to the next person', async () => {
  await inCallMode();
  await tap('Call Aunt');
  expect(namesOf(/^Call /)).toEqual([expect.stringMatching(/Aunt.*Tried$/), expect.stringMatching(/Sam.*Try next$/)]);
  expect(spoken()).toContain('Try Sam next');
  await tap('Call Sam');
  sees(/No one answered/);
});

test('a double tap dials once, and a later tap dials again', async () => {
  await inCallMode();
  await tap('Call Aunt');
  await tap('Call Aunt');
  expect(handset.openedUrls).toHaveLength(1);
  await wait(3000);
  await tap('Call Aunt');
  expect(handset.openedUrls).toHaveLength(2);
});

test('the second half of a double tap does nothing, even on a control that has just appeared', async () => {
  const touch = (timestamp) => ({ nativeEvent: { timestamp, pageX: 200, pageY: 180 } });
  await launchWith();
  fireEvent.press(control("I'm getting a suspicious call"), touch(1000));
  await wait();
  fireEvent.press(control(EMERGENCY), touch(1200));
  expect(handset.openedUrls).toEqual([]);
  fireEvent.press(control(EMERGENCY), touch(1700));
  await wait();
  expect(handset.openedUrls).toEqual(['tel:']);
  sees('Open your Phone app and dial your emergency number');
});

test.each([
  ['rejects', () => Promise.reject(new Error('No dialler')), /did not start/],
  ['never settles', () => new Promise(() => {}), /Tried/],
])('if the dialler %s, the digits stay and the next contact and Finished work', async (_how, dialler, mark) => {
  handset.dialler = dialler;
  await inCallMode();
  await tap('Call Aunt');
  sees('+44 7700 900123');
  sees(mark);
  await tap('Call Sam');
  expect(handset.openedUrls).toEqual(['tel:+447700900123', 'tel:+447700900456']);
  await tap('Finished');
  await tap('Unsure');
  await tap('Already paid or shared a code?');
  sees(ALREADY_PAID_STEPS[0]);
});

test.each([
  ['GB', 'tel:08081570123'],
  ['US', 'tel:+448081570123'],
])('in region %s a UK freephone number goes as %s', async (region, url) => {
  handset.region = region;
  await inCallMode({ contacts: [BANK] });
  await tap('Call My bank');
  expect(handset.openedUrls).toEqual([url]);
});

test('"Genuine" is shown as the user’s own judgement, with no warning', async () => {
  await inCallMode();
  await tap('Finished');
  await tap('Genuine');
  sees('You judged it genuine, 6 January 2027');
  doesNotSee('Already paid or shared a code?');
});

test('it works with no plan and no contacts', async () => {
  await inCallMode({ plan: null, contacts: [] });
  seesDefaultSteps();
  sees(/use the number on your card/);
});

describe('when storage fails', () => {
  test('a full disk does not stop the dial, and Home says that the outcome was not saved', async () => {
    await launchWith();
    handset.storage.writesLeft = 0;
    await openCallMode();
    await tap('Call Aunt');
    expect(handset.openedUrls).toEqual(['tel:+447700900123']);
    await tap('Finished');
    await tap('Suspected scam');
    sees('Not saved');
    sees('Already paid or shared a code?');
  });

  test('a history that never answers delays nothing', async () => {
    storeHousehold();
    handset.storage.hangsOn = /history/;
    await launch();
    await openCallMode();
    await tap('Call Aunt');
    await tap('Finished');
    await tap('Unsure');
    expect(handset.openedUrls).toHaveLength(1);
    sees('Ready');
  });

  test('a read that rejects gives an error with Retry, the default guidance, and no write', async () => {
    storeHousehold();
    handset.storage.readsFail = true;
    await launch();
    sees('Your plan could not be read');
    await openCallMode();
    seesDefaultSteps();
    await tap('Finished');
    await tap('Skip');
    expect(handset.storage.writeCount).toBe(0);
    handset.storage.readsFail = false;
    await tap('Retry');
    sees('Ready');
  });

  test('a read that never answers gives the default guidance after three seconds', async () => {
    handset.storage.hangsOn = /./;
    await launch();
    await wait(3000);
    seesDefaultSteps();
  });

  test('damaged data is reported once, and what is left still dials', async () => {
    await launchWith({ contacts: [{ ...SAM, phone: 12 }, AUNT] });
    sees('Some saved data could not be read');
    await tap('Carry on');
    await restart();
    doesNotSee('Some saved data could not be read');
    await openCallMode();
    await tap('Call Aunt');
    expect(handset.openedUrls).toEqual(['tel:+447700900123']);
  });

  test('a newer format asks for an update', async () => {
    await launchWith({ format: 2 });
    sees('Please update the app');
    expect(handset.storage.writeCount).toBe(0);
  });
});

describe('the link', () => {
  async function follow(url) {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    await act(async () => listener({ url }));
    await wait();
  }

  test('opens Call Mode from a cold start, dials nothing, and Finished leads to Home', async () => {
    handset.launchUrl = 'scamsafety://call?dial=1';
    await launchWith();
    expect(control('Call Aunt')).toBeOnTheScreen();
    expect(handset.openedUrls).toEqual([]);
    await tap('Finished');
    await tap('Skip');
    sees('Ready');
  });

  test('opens over a half-typed form, which is not lost', async () => {
    await launchWith();
    await tap('Edit plan');
    type('Household name', 'Half typed');
    await follow('scamsafety://call');
    await tap('Finished');
    await tap('Skip');
    await tap('Keep editing');
    expect(field('Household name')).toHaveDisplayValue('Half typed');
  });

  test('is the only one', async () => {
    await launchWith();
    for (const path of ['Plan', 'Contact?id=contact-aunt', 'callback', 'call/Aunt']) await follow(`scamsafety://${path}`);
    sees('Ready');
  });
});

test('if a screen crashes, the default steps and the emergency line are still there', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchWith();
  Object.defineProperty(handset, 'region', { configurable: true, get: () => JSON.parse('broken') });
  await openCallMode();
  Object.defineProperty(handset, 'region', { value: 'GB', writable: true });
  seesDefaultSteps();
  await tap(EMERGENCY);
  expect(handset.openedUrls).toEqual(['tel:']);
  await tap('Try again');
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});
