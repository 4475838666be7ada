import { expect, test } from 'vitest';
import { DEFAULT_STEPS } from '../content/guidance';
import { findGaps, STARTING_PLAN } from '../model/household';
import { checkPlan } from '../model/planForm';

const check = (changes) => checkPlan({ ...STARTING_PLAN, householdLabel: 'Home', ...changes }, new Date(2027, 0, 6, 0, 5));

test('a limit counts code points, and a refusal gives the count', () => {
  expect(check({ householdLabel: '🏡'.repeat(40) }).ok).toBe(true);
  expect(check({ householdLabel: '🏡'.repeat(41) }).problems.householdLabel).toBe('Too long: 41 characters, and the most is 40.');
  expect(check({ pauseText: 'a'.repeat(300) }).ok).toBe(true);
  expect(check({ pauseText: 'a'.repeat(301) }).problems.pauseText).toContain('301');
});

test('a name of only spaces and invisible marks is empty', () => {
  expect(check({ householdLabel: ' \u200b\u00a0' }).problems.householdLabel).toContain('Enter a household name');
});

test('pasted text is saved as typed text would be', () => {
  const { value } = check({ householdLabel: '\ufeff Jose\u0301  and\nAna ', pauseText: 'Stop.\r\n\r\nBreathe.\0 ' });
  expect(value).toMatchObject({ householdLabel: 'José and Ana', pauseText: 'Stop.\nBreathe.' });
});

test('an emptied step goes back to its default', () => {
  expect(check({ verifyText: '  ' }).value.verifyText).toBe(DEFAULT_STEPS.verifyText);
});

test.each([
  ['2027-01-06', true],
  ['2027-01-07', false],
  ['12027-01-01', false],
  ['0026-12-01', false],
])('the date %s is accepted: %s', (phraseAgreedOn, ok) => expect(check({ phraseAgreedOn }).ok).toBe(ok));

test('readiness lists every gap, the contact first', () => {
  expect(findGaps({ plan: null, contacts: [] })).toEqual(['contact', 'label', 'phrase']);
  expect(findGaps({ plan: { phraseConfirmed: false }, contacts: [{}] })).toEqual(['phrase']);
  expect(findGaps({ plan: { phraseConfirmed: true }, contacts: [{}] })).toEqual([]);
});
