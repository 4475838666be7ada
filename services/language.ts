import { getLocales } from 'expo-localization';
import type { Phone } from './interfaces/Device';

export const language: Pick<Phone, 'region' | 'locale'> = {
  region: () => getLocales()[0].regionCode,
  locale: () => getLocales()[0].languageTag,
};
