import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import { STARTING_PLAN } from '../model/household';
import { startSession } from '../model/practice';
import { SCENARIOS } from '../model/scenarios';
import { forgetRemovedContacts, removeContact, saveContact } from '../store/contacts';
import { eraseEverything } from '../store/erase';
import { recordCall } from '../store/history';
import { buyKit } from '../store/kit';
import { acknowledgeDamage } from '../store/loading';
import { savePlan } from '../store/plan';
import { recordSession } from '../store/practice';
import { changeReminder } from '../store/reminder';
import { selectSummary } from '../store/selectors';
import formatOne from './cases/format-1.json';
import { contactDraft, createDevice, launch, launchPastWelcome, settle } from './support/storeOnly';

const HOUSEHOLD = 'scam-planner/household';
const HISTORY = 'scam-planner/history';
const { format: _format, ...household } = formatOne[HOUSEHOLD];
const withHousehold = (changes) => ({ ...formatOne, [HOUSEHOLD]: { ...formatOne[HOUSEHOLD], ...changes } });
const onDay = (day) => new Date(Date.UTC(2027, 0, 6 + day));
const call = (day, contactDialledId = null) => ({
  id: `day-${day}`,
  openedAt: onDay(day).toISOString(),
  outcome: 'unsure',
  contactDialledId,
});
const addSam = (store) => store.dispatch(saveContact(contactDraft('Sam', '07700 900456')));

test('format 1 opens whole, and opening writes nothing', async () => {
  const device = createDevice(formatOne);
  const store = await launch(device);
  expect(store.getState().household).toEqual({ status: 'ready', value: household, wasDamaged: false });
  expect(selectSummary(store.getState())).toMatchObject({
    standings: { 'crying-grandson': { score: 3 }, 'safe-account': { score: 2 } },
    lastPracticeAt: '2027-01-04T09:01:00.000Z',
    lastCall: { outcome: 'suspected' },
  });
  expect(device.storage.writeCount).toBe(0);
});

test('a number from any region, freephone included, is stored and read back', async () => {
  const freephones = [
    '+448081570123',
    '+611300975707',
    '+18005550199',
    '+498001234567',
    '+33800123456',
    '+81120123456',
    '+80012345678',
    '+78001234567',
  ];
  const mobiles = getCountries().map((region) => getExampleNumber(region, examples).number);
  for (const number of [...freephones, ...mobiles.filter((mobile) => mobile.length > 8)]) {
    const device = createDevice();
    expect(await (await launchPastWelcome(device)).dispatch(saveContact(contactDraft('Aunt', number))), number).toBe('saved');
    expect((await launch(device)).getState().household).toMatchObject({ wasDamaged: false, value: { contacts: [{ phone: number }] } });
  }
});

describe('a bad read', () => {
  test('that rejects leads to no write', async () => {
    const device = createDevice(formatOne);
    device.storage.readsFail = true;
    const store = await launch(device);
    expect(store.getState().household.status).toBe('unreadable');
    expect([await addSam(store), await store.dispatch(recordCall(call(0)))]).toEqual(['notSaved', false]);
    expect(device.storage.writeCount).toBe(0);
  });

  test.each([HOUSEHOLD, HISTORY])('of a newer format in %s leaves it untouched', async (key) => {
    const device = createDevice({ ...formatOne, [key]: '{"format":2,"anything":true}' });
    const store = await launch(device);
    await addSam(store);
    await store.dispatch(recordCall(call(0)));
    expect(device.storage.values.get(key)).toBe('{"format":2,"anything":true}');
    expect(store.getState()[key.split('/')[1]].status).toBe('newer');
  });

  test('keeps the good records, sets the original aside once, and goes on', async () => {
    const [aunt, bank] = household.contacts;
    const damaged = withHousehold({ plan: { ...household.plan, phraseAgreedOn: 7 }, contacts: [{ ...aunt, phone: 'lost' }, null, bank] });
    const device = createDevice(damaged);
    await launch(device);
    const store = await launch(device);
    expect(store.household()).toEqual({
      ...household,
      plan: { ...household.plan, phraseAgreedOn: null },
      contacts: [{ ...bank, priority: 1 }],
    });
    expect(store.getState().household.wasDamaged).toBe(true);
    expect(device.storage.json('household')).toEqual(damaged[HOUSEHOLD]);

    await store.dispatch(acknowledgeDamage());
    expect(device.storage.setAside()).toEqual([JSON.stringify(damaged[HOUSEHOLD])]);
    expect((await launch(device)).getState().household.wasDamaged).toBe(false);
  });

  test('is not overwritten while the original cannot be set aside', async () => {
    const device = createDevice({ [HOUSEHOLD]: '{"format":1,"plan' });
    const setItem = device.storage.setItem;
    device.storage.setItem = (key, value) => (key.includes('set-aside') ? Promise.reject(new Error('full')) : setItem(key, value));
    expect(await addSam(await launch(device))).toBe('notSaved');
    expect(device.storage.values.get(HOUSEHOLD)).toBe('{"format":1,"plan');
  });

  test('never shows one number and dials another', async () => {
    const [aunt, bank] = household.contacts;
    const contacts = [
      { ...aunt, spaced: '+44 7700 900999' },
      { ...bank, domestic: { region: 'GB', spaced: '0808 157 0999' } },
    ];
    const store = await launch(createDevice(withHousehold({ contacts })));
    expect(store.household().contacts).toMatchObject([aunt, bank].map(({ phone }) => ({ phone, spaced: phone, domestic: null })));
  });

  test('of any one field still leaves the other contact, the original, and a list that can be saved', async () => {
    const paths = (value, path) =>
      value && typeof value === 'object' ? [path, ...Object.keys(value).flatMap((key) => paths(value[key], [...path, key]))] : [path];
    const outsideTheBank = paths(household, []).filter((path) => path.length > 0 && !/^contacts(,1|$)/.test(path.join()));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...outsideTheBank), fc.jsonValue({ maxDepth: 1 }), async (path, junk) => {
        const damaged = structuredClone(formatOne[HOUSEHOLD]);
        path.slice(0, -1).reduce((value, key) => value[key], damaged)[path.at(-1)] = junk;
        fc.pre(damaged.settings?.onboarded !== false);
        const device = createDevice({ [HOUSEHOLD]: damaged });
        const store = await launch(device);
        expect(await addSam(store)).toBe('saved');
        expect(store.household().contacts.map(({ name }) => name)).toEqual(expect.arrayContaining(['My bank', 'Sam']));
        expect(device.storage.setAside()).toEqual(store.getState().household.wasDamaged ? [JSON.stringify(damaged)] : []);
      }),
      { numRuns: 400 }
    );
  });

  test('of the history rebuilds the scores from its pages and leaves the household be', async () => {
    const store = await launch(createDevice({ ...formatOne, [HISTORY]: 'not json' }));
    expect(store.getState().history).toMatchObject({ wasDamaged: true, value: { pageCount: 1 } });
    expect(selectSummary(store.getState()).standings['crying-grandson'].score).toBe(3);
    expect(store.household()).toEqual(household);
  });
});

test('ten years of daily practice and calls drop nothing, keep every value small, and open with two reads', async () => {
  const DAYS = 3653;
  const device = createDevice();
  const store = await launchPastWelcome(device);
  for (let day = 0; day < DAYS; day++) {
    const session = startSession(`practice-on-day-${day}`, SCENARIOS[day % 12], onDay(day));
    await store.dispatch(
      recordSession({ ...session, answers: [0, 1, 2], state: 'completed', score: day < 12 ? 3 : 1, completedAt: session.startedAt })
    );
    await store.dispatch(recordCall(call(day)));
  }
  const sizes = [...device.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(20_000);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(2_000_000);
  expect(device.storage.history('calls')).toEqual(Array.from({ length: DAYS }, (_, day) => call(day)));
  expect(new Set(device.storage.history('sessions').map(({ id }) => id)).size).toBe(DAYS);

  device.storage.reads = [];
  const { standings, lastPracticeAt } = selectSummary((await launch(device)).getState());
  expect(device.storage.reads).toEqual([HOUSEHOLD, HISTORY]);
  expect(Object.values(standings).map(({ score }) => score)).toEqual(Array(12).fill(3));
  expect(lastPracticeAt).toBe(onDay(DAYS - 1).toISOString());
});

describe.each([0, 1, 2, 3, 4])('killed after %i writes', (writes) => {
  async function killDuring(stored, act) {
    const device = createDevice(stored);
    const store = await launch(device);
    device.storage.writesLeft = writes;
    await act(store);
    await settle();
    return [await launch(device), device.storage];
  }

  test('while starting a new history page, every call is there once', async () => {
    const calls = Array.from({ length: 49 }, (_, day) => call(day));
    const [store, storage] = await killDuring({ ...formatOne, [HISTORY]: { ...formatOne[HISTORY], calls } }, (app) =>
      app.dispatch(recordCall(call(49)))
    );
    await store.dispatch(recordCall(call(50)));
    expect(storage.history('calls').slice(1)).toEqual([...calls, ...(writes >= 2 ? [call(49)] : []), call(50)]);
  });

  test('while deleting a contact, it is either there with its calls or gone from them', async () => {
    const [store, storage] = await killDuring(formatOne, (app) => app.dispatch(removeContact('contact-aunt')));
    await store.dispatch(forgetRemovedContacts());
    const reference = writes === 0 ? 'contact-aunt' : null;
    expect(store.household().contacts).toHaveLength(writes === 0 ? 2 : 1);
    expect(storage.history('calls').map(({ contactDialledId }) => contactDialledId)).toEqual([reference, reference]);
    expect(store.household().removedContactIds).toEqual([]);
  });

  test('while deleting everything, it is all there or all gone', async () => {
    const [, storage] = await killDuring(formatOne, (app) => app.dispatch(eraseEverything()));
    expect([...storage.values.keys()]).toEqual(writes === 0 ? Object.keys(formatOne) : []);
  });
});

test('Delete all data leaves only other people’s keys, whatever was on its way', async () => {
  const device = createDevice({ ...formatOne, 'scam-planner/set-aside/x': 'damaged', 'another-app': 'kept' });
  const store = await launch(device);
  const writeEverything = () => [
    addSam(store),
    store.dispatch(savePlan({ ...STARTING_PLAN, householdLabel: 'Late' })),
    store.dispatch(recordCall(call(0))),
    store.dispatch(changeReminder({ enabled: true })),
    store.dispatch(buyKit()),
  ];
  await Promise.all([...writeEverything(), store.dispatch(eraseEverything()), ...writeEverything()]);
  await Promise.all(writeEverything());
  expect([...device.storage.values.keys()]).toEqual(['another-app']);
  expect(device.reminders.scheduled).toEqual([]);
});
