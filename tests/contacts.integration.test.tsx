import { fireEvent } from '@testing-library/react-native';
import { handset } from './standIns/handset';
import {
  AUNT,
  addContact,
  control,
  doesNotSee,
  field,
  launchWith,
  namesOf,
  openCallMode,
  openTab,
  restart,
  SAM,
  sees,
  spoken,
  tap,
  type,
  wait,
} from './support/app';

const storedNumbers = () => handset.storage.json('household').contacts.map(({ phone }) => phone);
const callOrder = () => namesOf(/^Call /).map((name) => name.split(',')[0]);

async function inContacts(contacts = []) {
  await launchWith({ contacts });
  await openTab('Contacts');
}

async function importing(picked) {
  handset.contacts.pick = async () => picked;
  await tap('Import from contacts');
  await wait(600);
}

const entry = (name, ...numbers) => ({ name, phoneNumbers: numbers.map((number) => ({ label: 'mobile', number })) });

test('the empty list says what to do, and the bank is suggested after the first person', async () => {
  await inContacts();
  sees('Add someone you can call back on a number you already know.');
  doesNotSee('Add your bank');
  await addContact('Aunt', '07700 900123');
  await tap('Add your bank');
  type('Phone number', '159');
  await tap('Save');
  sees(/full number on your card/);
  type('Phone number', '0808 157 0123');
  await tap('Save');
  sees('My bank');
  doesNotSee('Add your bank');
});

test('in region US a UK number is refused, and saves once the country is chosen', async () => {
  handset.region = 'US';
  await inContacts();
  await addContact('Aunt', '07700 900123');
  expect(spoken()).toContain('Phone number: Enter a valid phone number');
  await tap('Country');
  type('Search', 'king');
  await tap(/^United Kingdom/);
  sees('+44 7700 900123 United Kingdom');
  await tap('Save');
  expect(storedNumbers()).toEqual(['+447700900123']);
});

test('a number saved in GB still dials whole, and edits, when the region becomes US', async () => {
  await inContacts();
  await addContact('Surgery', '020 7946 0018');
  handset.region = 'US';
  await restart();
  await openTab('Contacts');
  await tap('Edit Surgery');
  type('Name', 'Doctor');
  await tap('Save');
  await openTab('Home');
  await openCallMode();
  await tap('Call Doctor');
  expect(handset.openedUrls).toEqual(['tel:+442079460018']);
});

test('Call Mode follows a move at once and after a restart', async () => {
  await inContacts([AUNT, SAM]);
  expect(control('Move Aunt up')).toBeDisabled();
  await tap('Move Sam up');
  expect(spoken()).toContain('Sam is now number 1');
  await openTab('Home');
  await openCallMode();
  expect(callOrder()).toEqual(['Call Sam', 'Call Aunt']);
  await restart();
  await openCallMode();
  expect(callOrder()).toEqual(['Call Sam', 'Call Aunt']);
});

test('deleting asks first, closes the gap, and keeps the calls without the reference', async () => {
  await launchWith({ contacts: [AUNT, SAM] });
  await openCallMode();
  await tap('Call Aunt');
  await restart();
  await openTab('Contacts');
  await tap('Edit Aunt');
  await tap('Delete');
  await tap('Cancel');
  expect(storedNumbers()).toHaveLength(2);
  await tap('Delete');
  await tap('Delete contact');
  expect(handset.storage.json('household').contacts).toMatchObject([{ name: 'Sam', priority: 1 }]);
  expect(handset.storage.history('calls')).toMatchObject([{ contactDialledId: null }]);
  expect(namesOf(/^Edit /)).toHaveLength(1);
});

test('twenty contacts fill the list', async () => {
  await inContacts(
    Array.from({ length: 20 }, (_, at) => ({ ...SAM, id: `c${at}`, phone: `+4477009001${10 + at}`, spaced: `+44 7700 9001${10 + at}` }))
  );
  expect(namesOf(/^Edit /)).toHaveLength(20);
  sees(/Your list is full/);
  doesNotSee('Add contact');
});

test('on a full disk the form says "Not saved" and keeps what was typed and what was there', async () => {
  await inContacts([AUNT]);
  handset.storage.writesLeft = 0;
  await addContact('Sam', '07700 900456');
  sees('Not saved');
  expect(field('Name')).toHaveDisplayValue('Sam');
  expect(storedNumbers()).toEqual([AUNT.phone]);
  handset.storage.writesLeft = 1;
  await tap('Save');
  expect(storedNumbers()).toEqual([AUNT.phone, SAM.phone]);
});

test('a move that is not stored says so and changes nothing', async () => {
  await inContacts([AUNT, SAM]);
  handset.storage.writesLeft = 0;
  await tap('Move Aunt down');
  sees('Not saved');
  expect(control('Move Aunt up')).toBeDisabled();
});

test('tapping Save twice adds one contact, with no error', async () => {
  await inContacts();
  await tap('Add contact');
  type('Name', 'Aunt');
  type('Phone number', '07700 900123');
  fireEvent.press(control('Save'));
  await tap('Save');
  expect(storedNumbers()).toHaveLength(1);
  expect(control('Edit Aunt')).toBeOnTheScreen();
});

describe('import', () => {
  async function inNewContact() {
    await inContacts();
    await tap('Add contact');
  }

  test('in region DE shows Germany and the +49 number before Save, and the country can be changed', async () => {
    handset.region = 'DE';
    await inNewContact();
    await importing(entry('Aunt', '07700 900123'));
    sees('+49 7700 900123 Germany');
    await tap('Country');
    type('Search', 'uk');
    await tap(/^United Kingdom/);
    await tap('Save');
    expect(storedNumbers()).toEqual(['+447700900123']);
  });

  test.each([2, 5])('asks which of %i numbers, counting a repeat once', async (count) => {
    const numbers = Array.from({ length: count }, (_, at) => `07700 90012${at}`);
    await inNewContact();
    await importing(entry('Aunt', ...numbers, '+447700900120'));
    expect(namesOf(/^mobile/)).toHaveLength(count);
    await tap('mobile: 07700 900121');
    await tap('Save');
    expect(storedNumbers()).toEqual(['+447700900121']);
  });

  test('does not ask about one number written twice', async () => {
    await inNewContact();
    await importing(entry('Aunt', '07700 900123', '+44 7700 900123'));
    expect(field('Phone number')).toHaveDisplayValue('07700 900123');
  });

  test('with no number says so, keeps the name, and does not pair it with someone else’s number', async () => {
    await inNewContact();
    await importing(entry('Sam', '07700 900456'));
    await importing({ name: 'Aunt' });
    sees(/no phone number/);
    expect(field('Name')).toHaveDisplayValue('Aunt');
    expect(field('Phone number')).toHaveDisplayValue('');
  });

  test.each([
    ['null null', ''],
    ['Aunt null', 'Aunt'],
    [undefined, ''],
    ['A'.repeat(60), 'A'.repeat(60)],
  ])('reads the name %s as "%s"', async (name, shown) => {
    await inNewContact();
    await importing(entry(name, '07700 900123'));
    expect(field('Name')).toHaveDisplayValue(shown);
  });

  test.each([undefined, null])('cancelled with %s leaves what was typed', async (nothing) => {
    await inNewContact();
    type('Name', 'Aunt');
    await importing(nothing);
    expect(field('Name')).toHaveDisplayValue('Aunt');
  });

  test('tapped again while the picker is open does not open another', async () => {
    await inNewContact();
    handset.contacts.pick = () => new Promise(() => {});
    await tap('Import from contacts');
    await tap('Import from contacts');
    expect(handset.contacts.asked).toBe(1);
  });
});
