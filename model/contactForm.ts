import { LIST_IS_FULL } from './contactList';
import { type Checked, findTextProblem, hasProblems } from './freeText';
import { readCallbackNumber } from './phoneNumber';
import { LIMITS, type TrustedContact } from './records';
import { onOneLine, tidyText } from './text';

export interface ContactDraft {
  name: string;
  relationship: string;
  phone: string;
  region: string | null;
  note: string;
}

type ContactDetails = Omit<TrustedContact, 'id' | 'priority' | 'createdAt'>;

const BLANK = { name: '', relationship: '', phone: '', note: '' };
const BANK = { ...BLANK, name: 'My bank', relationship: 'Bank', note: 'The number on my card' };

export const newContactDraft = (region: string | null, isBank: boolean): ContactDraft => ({ ...(isBank ? BANK : BLANK), region });

export function draftFromContact({ name, relationship, spaced, note }: TrustedContact): ContactDraft {
  const number = readCallbackNumber(spaced, null);
  return { name, relationship, phone: spaced, note, region: number.ok ? number.country : null };
}

/** `others` is the list without the contact being edited. */
export function checkContact(draft: ContactDraft, others: TrustedContact[]): Checked<ContactDetails, keyof ContactDraft> {
  const texts = { name: onOneLine(draft.name), relationship: onOneLine(draft.relationship), note: tidyText(draft.note) };
  const number = readCallbackNumber(draft.phone, draft.region);
  const twin = number.ok ? others.find(({ phone }) => phone === number.e164) : undefined;
  const problems = {
    name: others.length >= LIMITS.contacts ? LIST_IS_FULL : findTextProblem(texts.name, LIMITS.name, 'Enter a name.'),
    relationship: findTextProblem(texts.relationship, LIMITS.relationship),
    phone: number.ok ? twin && `Already in your list, as ${twin.name}.` : number.message,
    note: findTextProblem(texts.note, LIMITS.note),
  };
  if (!number.ok || hasProblems(problems)) return { ok: false, problems };
  return { ok: true, value: { ...texts, phone: number.e164, spaced: number.spaced, domestic: number.domestic } };
}

/** An address book often holds one number twice, written two ways. */
export function distinctNumbers<Entry extends { number: string }>(entries: Entry[], region: string | null): Entry[] {
  const identities = entries.map(({ number }) => {
    const reading = readCallbackNumber(number, region);
    return reading.ok ? reading.e164 : number.replace(/[\s().-]/g, '');
  });
  return entries.filter((_, index) => identities.indexOf(identities[index] ?? '') === index);
}
