import { nanoid } from '@reduxjs/toolkit';
import { type ContactDraft, checkContact } from '../model/contactForm';
import { withContactMoved, withoutContact } from '../model/contactList';
import type { SaveResult } from '../model/freeText';
import { withoutContactReferences } from '../model/history';
import { renumber } from '../model/household';
import type { Thunk } from './appStore';
import { changeHistory, pageShelf } from './history';
import { changeHousehold } from './household';
import { changeShelf } from './shelf';

/** Adds a contact, or replaces the details of the one with this id. */
export const saveContact =
  (draft: ContactDraft, id: string = nanoid()): Thunk<Promise<SaveResult<keyof ContactDraft>>> =>
  async (dispatch) => {
    let refusal: SaveResult<keyof ContactDraft> | undefined;
    const saved = await dispatch(
      // Checked inside the write, so that two quick saves cannot both pass as new.
      changeHousehold((household) => {
        const { contacts } = household;
        const others = contacts.filter((contact) => contact.id !== id);
        const checked = checkContact(draft, others);
        if (!checked.ok) {
          refusal = checked.problems;
          return household;
        }
        const { priority = contacts.length + 1, createdAt = new Date().toISOString() } =
          contacts.find((contact) => contact.id === id) ?? {};
        others.splice(priority - 1, 0, { ...checked.value, id, priority, createdAt });
        return { ...household, contacts: renumber(others) };
      })
    );
    return refusal ?? (saved ? 'saved' : 'notSaved');
  };

export const moveContact = (id: string, places: number): Thunk<Promise<boolean>> =>
  changeHousehold((household) => ({ ...household, contacts: withContactMoved(household.contacts, id, places) }));

/** Clears deleted contacts from the call logs. The list of them is kept until all are done, so a kill only delays it. */
export const forgetRemovedContacts =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { device, queues }) => {
    const ids = getState().household.value.removedContactIds;
    if (ids.length === 0 || !(await dispatch(changeHistory((history) => withoutContactReferences(history, ids))))) return;
    try {
      for (let number = 0; number < getState().history.value.pageCount; number++) {
        await queues.history(() => changeShelf(device.storage, pageShelf(number), (page) => withoutContactReferences(page, ids)));
      }
    } catch {
      return;
    }
    await dispatch(
      changeHousehold((household) => ({ ...household, removedContactIds: household.removedContactIds.filter((id) => !ids.includes(id)) }))
    );
  };

export const removeContact =
  (id: string): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    const removed = await dispatch(changeHousehold((household) => withoutContact(household, id)));
    if (removed) void dispatch(forgetRemovedContacts());
    return removed;
  };
