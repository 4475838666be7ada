import { useState } from 'react';
import type { NoticeContent } from '../components/Notice';
import { useDevice } from '../contexts/DeviceContext';
import { useAsk } from '../contexts/DialogContext';
import { type ContactDraft, distinctNumbers } from '../model/contactForm';
import type { PickedContact } from '../services/interfaces/AddressBook';
import { useAppDispatch } from '../store/hooks';
import { startErrand } from '../store/lock';
import type { DraftForm } from './useDraftForm';
import { useOneAtATime } from './useOneAtATime';

const MESSAGES = {
  denied: 'The app does not have permission to see your contacts. Type the details below, or allow it in your phone’s settings.',
  needsPhone: 'Importing takes the phone app. Type the details below.',
  failed: 'Your contacts could not be opened. Type the details below.',
  noNumber: 'That contact has no phone number. Type one below.',
};

export function useContactImport({ draft, change }: DraftForm<ContactDraft>): { notice: NoticeContent | null; importOne(): void } {
  const { addressBook } = useDevice();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { run } = useOneAtATime();
  const [problem, setProblem] = useState<keyof typeof MESSAGES | null>(null);

  async function fillFrom(picked: PickedContact): Promise<void> {
    const numbers = distinctNumbers(picked.numbers, draft.region);
    const name = picked.name || draft.name;
    if (numbers.length === 0) {
      // A number that sat beside another name must not end up under this one.
      change({ name, phone: draft.name === '' || draft.name === name ? draft.phone : '' });
      return setProblem('noNumber');
    }
    const choices = numbers.map(({ label, number }) => ({ label: label ? `${label}: ${number}` : number, value: number }));
    const phone =
      numbers.length === 1
        ? numbers[0]?.number
        : await ask({ title: 'Which number?', placement: 'sheet', choices, dismissLabel: 'Cancel' });
    if (phone !== undefined) change({ name, phone });
  }

  async function pick(): Promise<void> {
    setProblem(null);
    dispatch(startErrand());
    const picked = await addressBook.pickOne().catch(() => 'failed' as const);
    if (typeof picked === 'object') await fillFrom(picked);
    else if (picked !== 'cancelled') setProblem(picked);
  }

  return { notice: problem && { tone: 'caution', text: MESSAGES[problem] }, importOne: () => run(pick) };
}
