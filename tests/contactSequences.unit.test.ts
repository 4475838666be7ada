import fc from 'fast-check';
import { expect, test } from 'vitest';
import { howToDial } from '../model/dialling';
import { moveContact, removeContact, saveContact } from '../store/contacts';
import { contactDraft, createDevice, launch, launchPastWelcome, settle } from './support/storeOnly';

const person = { name: fc.constantFrom('Aunt', 'Sam', 'Zoë 👵🏽', 'محمد'), line: fc.integer({ min: 100, max: 125 }) };
const at = fc.nat(19);
const diskFull = fc.nat(5).map((draw) => draw === 0);
const operation = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('add'), ...person, diskFull }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('edit'), at, ...person, diskFull }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('move'), at, places: fc.integer({ min: -5, max: 5 }), diskFull }) },
  fc.record({ kind: fc.constant('delete'), at, diskFull }),
  fc.record({ kind: fc.constant('restart') })
);

/** What the list should be after an operation, worked out on plain arrays. */
function predict(list, { kind, name, line, places }, index) {
  const entry = { name, dials: `+447700900${line}` };
  const isTaken = list.some(({ dials }, other) => dials === entry.dials && (kind === 'add' || other !== index));
  if (kind === 'add') return isTaken || list.length === 20 ? list : [...list, entry];
  if (kind === 'edit') return isTaken ? list : list.with(index, entry);
  const rest = list.toSpliced(index, 1);
  return kind === 'delete' ? rest : rest.toSpliced(Math.max(0, index + places), 0, list[index]);
}

function perform(store, { kind, name, line, places }, id) {
  if (kind === 'move') return store.dispatch(moveContact(id, places));
  if (kind === 'delete') return store.dispatch(removeContact(id));
  return store.dispatch(saveContact(contactDraft(name, `07700 900${line}`), kind === 'edit' ? id : undefined));
}

const buttons = (store) => store.household().contacts.map((contact) => ({ name: contact.name, dials: howToDial(contact, 'GB').dialled }));

test('1,000 sequences of add, edit, move, delete, failed write and restart lose nothing, and each button dials its own contact', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 24, size: 'max' }), async (operations) => {
      const device = createDevice();
      let store = await launchPastWelcome(device);
      let expected = [];
      for (const step of [...operations, { kind: 'restart' }]) {
        if (step.kind === 'restart') store = await launch(device);
        else if (step.kind === 'add' || expected.length > 0) {
          const index = step.at % expected.length;
          device.storage.writesLeft = step.diskFull ? 0 : Number.POSITIVE_INFINITY;
          await perform(store, step, store.household().contacts[index]?.id);
          await settle();
          if (!step.diskFull) expected = predict(expected, step, index);
        }
        expect(buttons(store)).toEqual(expected);
        expect(store.household().contacts.map(({ priority }) => priority)).toEqual(expected.map((_, index) => index + 1));
        expect(store.getState().household.wasDamaged).toBe(false);
      }
    }),
    { numRuns: 1000 }
  );
});

test('saves fired at once all land, up to twenty, and one number only once', async () => {
  const device = createDevice();
  const store = await launchPastWelcome(device);
  const lines = [100, ...Array.from({ length: 21 }, (_, index) => 100 + index)];
  const results = await Promise.all(lines.map((line) => store.dispatch(saveContact(contactDraft(`Person ${line}`, `07700 900${line}`)))));
  expect(results[1].phone).toContain('Already in your list');
  expect(results.at(-1).name).toContain('Your list is full');
  expect((await launch(device)).household().contacts).toHaveLength(20);
});

test('two browser tabs do not overwrite each other', async () => {
  const device = createDevice();
  const [one, other] = [await launchPastWelcome(device), await launch(device)];
  await one.dispatch(saveContact(contactDraft('Aunt', '07700 900123')));
  await other.dispatch(saveContact(contactDraft('Sam', '07700 900456')));
  expect(buttons(other).map(({ name }) => name)).toEqual(['Aunt', 'Sam']);
});
