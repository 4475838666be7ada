// The same picker in 'expo-contacts' itself always throws.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { AddressBook } from './interfaces/AddressBook';

const PICKER_CLOSING_MS = 600;

export const addressBook: AddressBook = {
  async pickOne() {
    const { status } = await requestPermissionsAsync();
    if (status !== 'granted') return 'denied';
    const picked = await presentContactPickerAsync();
    if (!picked) return 'cancelled';

    const numbers = (picked.phoneNumbers ?? []).flatMap(({ label, number }) => (number ? [{ label: label ?? '', number }] : []));
    // iOS answers while its picker is still closing, and will not show our sheet of numbers until it has.
    if (Platform.OS === 'ios' && numbers.length > 1) await new Promise((resolve) => setTimeout(resolve, PICKER_CLOSING_MS));
    // Android writes a missing first or last name as "null".
    const fullName = (picked.name ?? '').replace(/(^| )null(?= |$)/g, '').trim();
    return { name: fullName || [picked.firstName, picked.lastName].filter(Boolean).join(' ') || (picked.company ?? ''), numbers };
  },
};
