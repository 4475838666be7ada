import type { TrustedContact } from './records';

export type DiallableNumber = Pick<TrustedContact, 'phone' | 'spaced' | 'domestic'>;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Some freephone and shared-cost numbers do not connect with a country code, so at home they go in national digits. */
export function howToDial({ phone, spaced, domestic }: DiallableNumber, deviceRegion: string | null): { dialled: string; shown: string } {
  return domestic?.region === deviceRegion
    ? { dialled: digitsOf(domestic.spaced), shown: domestic.spaced }
    : { dialled: phone, shown: spaced };
}
