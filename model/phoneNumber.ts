import {
  type CountryCode,
  isSupportedCountry,
  Metadata,
  type NumberingPlan,
  type PhoneNumber,
  parseDigits,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/max/metadata';
import type { DiallableNumber } from './dialling';
import { E164 } from './records';
import { INVISIBLE_MARKS } from './text';

const CAUSES = {
  empty: 'The box is empty.',
  letters: 'Use digits only, with no letters.',
  extension: 'Leave out the extension.',
  symbols: 'Use one number only, with no * # , ; or other symbols.',
  shortCode: 'Short numbers cannot be saved. For your bank, use the full number on your card.',
  noCountry: 'Choose its country, or start with + and the country code.',
  unknownCountry: 'No country has the code after the +.',
  tooShort: 'It has too few digits. Check the area code and the country.',
  tooLong: 'It has too many digits. Check the number and the country.',
  wrongLength: 'It has the wrong number of digits. Check the area code and the country.',
};

type Refusal = keyof typeof CAUSES;

export type NumberReading =
  ({ ok: true; e164: string; country: string | null } & Omit<DiallableNumber, 'phone'>) | { ok: false; reason: Refusal; message: string };

// The library reads lengths by type but leaves the method out of its declarations.
type TypedPlan = NumberingPlan & { type(name: 'MOBILE' | 'FIXED_LINE'): { possibleLengths(): number[] } | undefined };

const SEPARATORS = /[\s().[\]/\-\u2010-\u2015\u2212\u30fc\u00b7]|\u200c|\u200d/g;
const LONGEST_INPUT = 100;
const LONGEST_SHORT_CODE = 6;
const DIGITS = [...'0123456789'];

const refuse = (reason: Refusal): NumberReading => ({ ok: false, reason, message: `Enter a valid phone number. ${CAUSES[reason]}` });

const compact = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(/^tel:/i, '')
    .replace(/[^+]/g, (character) => parseDigits(character) || character);

function findStrayCharacters(text: string): Refusal | null {
  if (/^\+?\d+[,;]?(x|ext|extn|extension)[:=]?\d+$/i.test(text)) return 'extension';
  if (/^\+?\d*$/.test(text)) return null;
  return text.toLowerCase() === text.toUpperCase() ? 'symbols' : 'letters';
}

const countryOf = (number: PhoneNumber): CountryCode | undefined =>
  number.country ?? metadata.country_calling_codes[number.countryCallingCode]?.[0];

function isAsLongAsMobileOrLandline(number: PhoneNumber): boolean {
  const country = countryOf(number);
  if (!country) return false;
  const plans = new Metadata(metadata);
  plans.selectNumberingPlan(country);
  const plan = plans.numberingPlan as TypedPlan;
  return [plan.type('MOBILE'), plan.type('FIXED_LINE')].some((type) => type?.possibleLengths().includes(number.nationalNumber.length));
}

/** An unlisted number may be from a new range, so it is refused only when it looks like a slip of the finger. */
function findSlip(number: PhoneNumber): Refusal | null {
  const digits = number.nationalNumber;
  const isValid = (national: string): boolean =>
    parsePhoneNumberFromString(`+${number.countryCallingCode}${national}`, metadata)?.isValid() === true;
  const places = Array.from({ length: digits.length + 1 }, (_, place) => place);
  const oneTooMany = places.some((place) => isValid(digits.slice(0, place) + digits.slice(place + 1)));
  const oneTooFew = places.some((place) => DIGITS.some((digit) => isValid(digits.slice(0, place) + digit + digits.slice(place))));
  if (oneTooMany !== oneTooFew) return oneTooMany ? 'tooLong' : 'tooShort';
  return oneTooMany || !isAsLongAsMobileOrLandline(number) ? 'wrongLength' : null;
}

/** Reads a number as people type or paste it. `region` is used only when the number has no country code. */
export function readCallbackNumber(text: string, region: string | null): NumberReading {
  if (text.length > LONGEST_INPUT) return refuse('tooLong');
  const typed = compact(text);
  if (typed === '') return refuse('empty');
  const stray = findStrayCharacters(typed);
  if (stray) return refuse(stray);

  const isInternational = typed.startsWith('+');
  const defaultCountry = region !== null && isSupportedCountry(region as CountryCode, metadata) ? (region as CountryCode) : undefined;
  const number = parsePhoneNumberFromString(typed, { defaultCountry, extract: false }, metadata);

  if (!number?.isPossible() || !E164.test(number.number)) {
    if (!isInternational && typed.length <= LONGEST_SHORT_CODE) return refuse('shortCode');
    const length = validatePhoneNumberLength(typed, { defaultCountry }, metadata);
    if (length === 'INVALID_COUNTRY') return refuse(isInternational ? 'unknownCountry' : 'noCountry');
    if (length === 'INVALID_LENGTH') return refuse('wrongLength');
    return refuse(length === 'TOO_LONG' || (!length && typed.length > 12) ? 'tooLong' : 'tooShort');
  }
  // The library takes some leading digits for a carrier's prefix and drops them, which can turn a slip into another number.
  if (number.carrierCode && (isInternational || !number.isValid())) return refuse('wrongLength');
  const slip = number.isValid() ? null : findSlip(number);
  if (slip) return refuse(slip);

  const country = countryOf(number) ?? null;
  const type = number.getType();
  const domestic =
    country && (type === 'TOLL_FREE' || type === 'SHARED_COST') ? { region: country, spaced: number.formatNational() } : null;
  return { ok: true, e164: number.number, spaced: number.formatInternational(), domestic, country };
}
