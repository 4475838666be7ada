import names from 'countries-list/minimal/countries.en.min.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/max/metadata';

export interface Country {
  region: string;
  name: string;
  callingCode: string;
}

const OTHER_NAMES: Record<string, string> = {
  GB: 'uk great britain england scotland wales northern ireland',
  US: 'usa united states of america',
  AE: 'uae',
  NL: 'holland',
  TR: 'turkey',
  CZ: 'czech republic',
};

const forSearch = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .toLowerCase()
    .trim();

const COUNTRIES = getCountries(metadata)
  .map((region) => ({
    region,
    name: names[region],
    callingCode: `+${getCountryCallingCode(region, metadata)}`,
    key: forSearch(names[region]),
  }))
  .sort((a, b) => (a.key < b.key ? -1 : 1));

export const findCountry = (region: string | null): Country | undefined => COUNTRIES.find((country) => country.region === region);

/** Matches the start of any word in a name, a well-known other name, the two-letter code or the calling code. */
export function searchCountries(query: string): Country[] {
  const wanted = forSearch(query).replace(/^(?:00)?(?=\d)/, '+');
  return COUNTRIES.filter(({ region, key, callingCode }) =>
    ` ${key} ${OTHER_NAMES[region] ?? ''} ${region.toLowerCase()} ${callingCode}`.includes(` ${wanted}`)
  );
}
