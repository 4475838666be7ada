import { screen } from '@testing-library/react-native';
import { DEFAULT_STEPS } from '../content/guidance';
import { writeInvitation } from '../model/invitation';
import { handset } from './standIns/handset';
import { control, doesNotSee, field, launch, launchWith, namesOf, openCallMode, PLAN, pickMoment, sees, tap, type } from './support/app';

const storedPlan = () => handset.storage.json('household').plan;

async function inSetup() {
  await launch();
  await tap('Start');
}

test('every field is saved and shows in Call Mode', async () => {
  await inSetup();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  type('Household name', 'Gran');
  await pickMoment('Date agreed', new Date(2026, 11, 25, 23, 30));
  type('Pause', 'Put the kettle on.');
  type('Verify', '');
  await tap('Never send money', 'switch');
  await tap('Save');
  expect(storedPlan()).toMatchObject({
    householdLabel: 'Gran',
    phraseAgreedOn: '2026-12-25',
    phraseConfirmed: false,
    verifyText: DEFAULT_STEPS.verifyText,
  });
  expect(namesOf(/^Not ready/)).toEqual(['Not ready: add a callback contact', 'Not ready: agree your phrase in person']);
  await openCallMode();
  sees('Put the kettle on.');
  sees('Never share one-time codes');
  doesNotSee('Never send money');
});

test('a text that gives away the phrase stays in the form and is never written', async () => {
  await inSetup();
  type('Household name', 'Gran');
  type('Verify', 'The safe word is pineapple');
  await tap('Save');
  sees(/gives away your phrase/);
  expect(field('Verify')).toHaveDisplayValue('The safe word is pineapple');
  expect([...handset.storage.values.values()].join()).not.toContain('pineapple');
  await tap('Restore default wording');
  doesNotSee(/gives away your phrase/);
  expect(field('Verify')).toHaveDisplayValue(DEFAULT_STEPS.verifyText);
});

test('a count shows near a limit, and text past it is refused, not cut', async () => {
  await inSetup();
  type('Household name', 'a'.repeat(31));
  doesNotSee(/of 40/);
  type('Household name', 'a'.repeat(41));
  sees('41 of 40 characters');
  await tap('Save');
  sees(/Too long: 41/);
  expect(storedPlan()).toBeNull();
});

test('leaving with edits asks first', async () => {
  await launchWith();
  await tap('Edit plan');
  type('Household name', 'Gran');
  await tap('Back');
  await tap('Keep editing');
  expect(field('Household name')).toHaveDisplayValue('Gran');
  await tap('Back');
  await tap('Discard');
  sees('Mum and Dad');
});

test('on a full disk Welcome still leads on, and the plan says "Not saved"', async () => {
  handset.storage.writesLeft = 0;
  await inSetup();
  type('Household name', 'Gran');
  await tap('Save');
  sees('Not saved');
  handset.storage.writesLeft = 1;
  await tap('Save');
  expect(handset.storage.json('household')).toMatchObject({
    plan: { householdLabel: 'Gran' },
    settings: { onboarded: true, locale: 'en-GB' },
  });
});

describe('a pasted invitation', () => {
  const shared = { ...DEFAULT_STEPS, householdLabel: 'The Okafors', pauseText: 'Sit down first.', neverDo: ['HAND_CARD'] };

  async function paste(text) {
    await tap('Paste an invitation');
    type('Invitation', text);
    await tap('Use this invitation');
  }

  test('fills in the form for review, and neither ticks the box nor saves', async () => {
    await inSetup();
    await paste(`Hi Mum\r\n${writeInvitation(shared).replace(/^/gm, '> ')}`);
    expect(control('We agreed our phrase in person', 'checkbox')).not.toBeChecked();
    expect(storedPlan()).toBeNull();
    await tap('Save');
    expect(handset.storage.json('household')).toMatchObject({ plan: { ...shared, phraseConfirmed: false }, contacts: [] });
  });

  test('that is something else leaves the form alone', async () => {
    await inSetup();
    type('Household name', 'Gran');
    await paste('See you on Sunday');
    sees(/not an invitation/);
    await tap('Cancel');
    expect(field('Household name')).toHaveDisplayValue('Gran');
  });
});

test.each([
  [300, 'Your plan is too long for a QR code. Use Share instead.'],
  [100, /Scan it/],
])('three steps of %i emoji and a QR code give: %s', async (length, message) => {
  const text = '📞'.repeat(length);
  await launchWith({ plan: { ...PLAN, pauseText: text, verifyText: text, callbackText: text } });
  await tap('Share invitation');
  await tap('Show QR code');
  sees(message);
});
