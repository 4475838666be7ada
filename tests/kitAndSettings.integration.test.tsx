import { screen } from '@testing-library/react-native';
import { DISCLAIMER } from '../content/guidance';
import * as testStore from '../services/testStore';
import { handset } from './standIns/handset';
import { control, doesNotSee, launch, launchWith, openTab, restart, sees, tap } from './support/app';

const OWNED = { entitlement: { familyKit: true, purchaseToken: 'token', verifiedAt: null } };

/** A real store outlives the app, so these tests keep one test store across launches. */
function connectStore(changes = {}) {
  const store = testStore.createTestStore();
  jest.spyOn(testStore, 'createTestStore').mockReturnValue({ ...store, ...changes });
  return store;
}

afterEach(() => testStore.createTestStore.mockRestore?.());

async function inFridgeCard(changes = {}) {
  await launchWith(changes);
  await tap('Fridge card');
}

test.each([
  ['Cancel', 'Purchase cancelled.'],
  ['Fail', /did not go through/],
])('a store set to %s leaves the card locked', async (mode, message) => {
  await inFridgeCard();
  await tap(mode, 'radio');
  await tap('Buy Family Kit');
  sees(message);
  expect(control('Buy Family Kit')).toBeEnabled();
  await tap('Restore purchase');
  sees(/no purchase to restore/);
});

test('killed while a purchase is pending, it starts locked, and Restore unlocks if it went through', async () => {
  const store = connectStore({ buy: () => store.buy().then(() => new Promise(() => {})) });
  await inFridgeCard();
  await tap('Buy Family Kit');
  sees('Waiting for the store…');
  expect(control('Buy Family Kit')).toBeDisabled();
  await restart();
  await tap('Fridge card');
  await tap('Restore purchase');
  sees('Print');
});

test('a cached unlock works while the store is unreachable', async () => {
  connectStore().testControls.setMode('unreachable');
  await inFridgeCard(OWNED);
  await tap('Share as PDF');
  await tap('Share as PDF');
  expect(handset.printer.shared).toHaveLength(2);
  expect(handset.printer.pdfs).toEqual([{ uri: handset.printer.shared[1], html: expect.stringContaining('Our phrase: agreed in person') }]);
});

test('cancelling the print is not an error, but a failure is', async () => {
  await inFridgeCard(OWNED);
  handset.printer.print = () => Promise.reject(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await tap('Print');
  doesNotSee(/could not be printed/);
  handset.printer.print = () => Promise.reject(new Error('No print service'));
  await tap('Print');
  sees(/could not be printed/);
});

test('Delete all data asks, removes keys, PDFs and the reminder, returns to Welcome, and the kit can be restored', async () => {
  await inFridgeCard();
  await tap('Buy Family Kit');
  await tap('Share as PDF');
  await tap('Back');
  await tap('Reminders');
  await tap('Monthly reminder', 'switch');
  await tap('Back');
  handset.storage.values.set('scam-planner/set-aside/old', 'damaged');
  await openTab('Settings');
  await tap('Delete all data');
  await tap('Cancel');
  expect(handset.storage.values.size).toBe(2);

  await tap('Delete all data');
  await tap('Delete everything');
  sees('Welcome');
  expect([handset.storage.values.size, handset.printer.pdfs.length, handset.notifications.scheduled.size]).toEqual([0, 0, 0]);
  await tap('Start');
  await tap('Not now');
  await tap('Fridge card');
  await tap('Restore purchase');
  sees(/The Family Kit is yours/);
});

test('the chosen appearance is kept', async () => {
  await launchWith();
  await openTab('Settings');
  await tap('Light', 'radio');
  await restart();
  await openTab('Settings');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Light');
});

test('the disclaimer is on Welcome and in About, with the privacy statement', async () => {
  await launch();
  sees(DISCLAIMER);
  await tap('Start');
  await tap('Not now');
  await tap('About');
  sees(DISCLAIMER);
  sees(/a new phone starts empty/);
});
