import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import { distinctNumbers } from '../model/contactForm';
import { findCountry, searchCountries } from '../model/countries';
import { howToDial } from '../model/dialling';
import { readCallbackNumber } from '../model/phoneNumber';
import cases from './cases/phone-numbers.json';

const saved = (text, region) => readCallbackNumber(text, region).e164 ?? null;

test.each(cases)('$text in $region is saved as $saved', ({ text, region, saved: expected }) => {
  expect(saved(text, region)).toBe(expected);
});

describe('every region', () => {
  const numbers = getCountries()
    .map((region) => [region, getExampleNumber(region, examples)])
    .filter(([, number]) => number.number.length > 8);

  test('reads its example number in national, international and compact form', () => {
    expect(numbers.length).toBeGreaterThan(235);
    for (const [region, number] of numbers) {
      for (const text of [number.formatNational(), number.formatInternational(), number.number])
        expect(saved(text, region), text).toBe(number.number);
      expect(saved(number.formatInternational(), 'US')).toBe(number.number);
    }
  });

  test('refuses a number made invalid by a digit too few or too many, wherever it is', () => {
    for (const [region, { countryCallingCode, nationalNumber: digits }] of numbers) {
      const slips = [...digits].flatMap((digit, at) => [
        digits.slice(0, at) + digits.slice(at + 1),
        digits.slice(0, at) + digit + digits.slice(at),
      ]);
      for (const slip of slips) {
        const text = `+${countryCallingCode}${slip}`;
        if (!parsePhoneNumberFromString(text)?.isValid()) expect(saved(text, region), text).toBeNull();
      }
    }
  });

  test('has a name', () => {
    for (const region of getCountries()) expect(findCountry(region).name).toMatch(/\w{3}/);
  });
});

test.each([
  ['12ab', 'GB', 'no letters'],
  ['020 7946 0018 ext. 12', 'GB', 'extension'],
  ['*21*07700900123#', 'GB', 'symbols'],
  ['159', 'GB', 'number on your card'],
  ['07700 900123', null, 'Choose its country'],
  ['07700 900123', '419', 'Choose its country'],
  ['+99912345678', 'GB', 'No country has'],
  ['020 7946 001', 'GB', 'too few'],
  ['020 7946 00188', 'GB', 'too many'],
  ['7'.repeat(100_000), 'GB', 'too many'],
])('refusal %# names its cause', (text, region, cause) => {
  expect(readCallbackNumber(text, region).message).toMatch(new RegExp(`^Enter a valid phone number\\. .*${cause}`));
});

test.each([
  ['1300 975 707', 'AU', 'AU', '1300975707'],
  ['1300 975 707', 'AU', 'NZ', '+611300975707'],
  ['0808 157 0123', 'GB', 'GB', '08081570123'],
  ['0808 157 0123', 'GB', null, '+448081570123'],
  ['020 7946 0018', 'GB', 'GB', '+442079460018'],
])('%s saved in %s and dialled in %s goes as %s', (text, savedIn, dialledIn, digits) => {
  const { e164, spaced, domestic } = readCallbackNumber(text, savedIn);
  expect(howToDial({ phone: e164, spaced, domestic }, dialledIn).dialled).toBe(digits);
});

test('one number written two ways counts once', () => {
  const entries = ['07700 900123', '+44 7700-900123', '020 7946 0018'].map((number) => ({ number }));
  expect(distinctNumbers(entries, 'GB')).toEqual([entries[0], entries[2]]);
});

test.each([
  ['uk', 'GB'],
  ['U.S.A.', 'US'],
  [' Kingdom ', 'GB'],
  ['turkiye', 'TR'],
  ['353', 'IE'],
  ['+49', 'DE'],
])('searching for "%s" finds %s', (query, region) => {
  expect(searchCountries(query).map((country) => country.region)).toContain(region);
});
