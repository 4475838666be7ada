import * as v from 'valibot';
import { DEFAULT_STEPS } from '../content/guidance';
import { digitsOf } from './dialling';
import {
  contactSchema,
  entitlementSchema,
  NEVER_DOS,
  type Plan,
  planSchema,
  reminderSchema,
  settingsSchema,
  type TrustedContact,
} from './records';
import { fieldOf, itemsOf, keepValid, salvageFields } from './salvage';

/** What a person reads and what is dialled must be the same number. */
const showsItsOwnNumber = ({ phone, spaced, domestic }: TrustedContact): boolean =>
  `+${digitsOf(spaced)}` === phone && (!domestic || digitsOf(domestic.spaced).endsWith(phone.slice(4)));

const isSoundList = (contacts: TrustedContact[]): boolean =>
  new Set(contacts.map(({ id }) => id)).size === contacts.length &&
  contacts.every((contact, index) => contact.priority === index + 1 && showsItsOwnNumber(contact));

export const householdSchema = v.object({
  plan: v.nullable(planSchema),
  contacts: v.pipe(v.array(contactSchema), v.check(isSoundList)),
  /** Deleted contacts that call logs may still mention. */
  removedContactIds: v.array(v.string()),
  reminder: reminderSchema,
  entitlement: entitlementSchema,
  settings: settingsSchema,
});

export type Household = v.InferOutput<typeof householdSchema>;
export type ReadinessGap = 'contact' | 'label' | 'phrase';

export const EMPTY_HOUSEHOLD: Household = {
  plan: null,
  contacts: [],
  removedContactIds: [],
  reminder: { enabled: false, dayOfMonth: 1, time: '10:00', scheduledNotificationId: null, nextFire: null },
  entitlement: { familyKit: false, purchaseToken: null, verifiedAt: null },
  settings: { onboarded: false, appLockEnabled: false, locale: 'en', appearance: 'system' },
};

export const STARTING_PLAN: Omit<Plan, 'id' | 'createdAt' | 'updatedAt'> = {
  householdLabel: '',
  phraseAgreedOn: null,
  phraseConfirmed: false,
  ...DEFAULT_STEPS,
  neverDo: [...NEVER_DOS],
};

export function findGaps({ plan, contacts }: Pick<Household, 'plan' | 'contacts'>): ReadinessGap[] {
  const gaps: ReadinessGap[] = [];
  if (contacts.length === 0) gaps.push('contact');
  if (!plan) gaps.push('label');
  if (!plan?.phraseConfirmed) gaps.push('phrase');
  return gaps;
}

export const renumber = (contacts: TrustedContact[]): TrustedContact[] =>
  contacts.map((contact, index) => ({ ...contact, priority: index + 1 }));

const UNKNOWN_TIME = new Date(0).toISOString();

function salvageContacts(input: unknown): TrustedContact[] {
  const kept: TrustedContact[] = [];
  for (const item of itemsOf(input)) {
    const phone = fieldOf(item, 'phone');
    if (!v.is(contactSchema.entries.phone, phone)) continue;
    const bareNumber = { phone, spaced: phone, domestic: null };
    const spareId = `salvaged-${kept.length}${phone}`;
    const blank = { ...bareNumber, id: spareId, name: 'Unnamed contact', relationship: '', note: '', priority: 1, createdAt: UNKNOWN_TIME };
    const contact = salvageFields<TrustedContact>(contactSchema, item, blank);
    const id = kept.some((other) => other.id === contact.id) ? spareId : contact.id;
    kept.push({ ...contact, ...(showsItsOwnNumber(contact) ? {} : bareNumber), id });
  }
  return renumber(kept);
}

/** Everything that can still be read from a damaged household. */
export function salvageHousehold(input: unknown): Household {
  const plan = fieldOf(input, 'plan');
  const blankPlan = { ...STARTING_PLAN, id: 'salvaged', householdLabel: 'Our household', createdAt: UNKNOWN_TIME, updatedAt: UNKNOWN_TIME };
  return {
    plan: plan && typeof plan === 'object' ? salvageFields(planSchema, plan, blankPlan) : null,
    contacts: salvageContacts(fieldOf(input, 'contacts')),
    removedContactIds: keepValid(v.string(), fieldOf(input, 'removedContactIds')),
    reminder: salvageFields(reminderSchema, fieldOf(input, 'reminder'), EMPTY_HOUSEHOLD.reminder),
    entitlement: salvageFields(entitlementSchema, fieldOf(input, 'entitlement'), EMPTY_HOUSEHOLD.entitlement),
    settings: { ...salvageFields(settingsSchema, fieldOf(input, 'settings'), EMPTY_HOUSEHOLD.settings), onboarded: true },
  };
}
