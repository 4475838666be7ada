import { type Household, renumber } from './household';
import { LIMITS, type TrustedContact } from './records';

export const LIST_IS_FULL = `Your list is full. It holds ${LIMITS.contacts} contacts; delete one to add another.`;

export function withContactMoved(contacts: TrustedContact[], id: string, places: number): TrustedContact[] {
  const from = contacts.findIndex((contact) => contact.id === id);
  if (from < 0) return contacts;
  const moved = [...contacts];
  moved.splice(Math.max(0, from + places), 0, ...moved.splice(from, 1));
  return renumber(moved);
}

export const withoutContact = (household: Household, id: string): Household => ({
  ...household,
  contacts: renumber(household.contacts.filter((contact) => contact.id !== id)),
  removedContactIds: [...household.removedContactIds, id],
});

/** Who to try after someone has been dialled: the first in the list who has not been. */
export const nextToTry = (contacts: TrustedContact[], triedIds: string[]): TrustedContact | undefined =>
  triedIds.length === 0 ? undefined : contacts.find(({ id }) => !triedIds.includes(id));

export const shouldSuggestBank = (contacts: TrustedContact[]): boolean =>
  contacts.length > 0 &&
  !contacts.some(({ name, relationship, domestic }) => domestic || /bank|building society|credit union/i.test(`${name} ${relationship}`));
