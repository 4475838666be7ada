import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContactCard } from './ContactCard';
import { SortableContacts, type SortableContactsProps } from './SortableContacts';

const IN_SIGHT = 4;
const roomForHandle = <View className="h-12 w-12" />;

/** Dragging takes longer to load than the rest of the screen, so the cards in sight are first drawn without it. */
export function ContactList({ isDrawn, ...list }: SortableContactsProps & { isDrawn: boolean }): ReactNode {
  const { contacts, onEdit, onMove } = list;
  if (isDrawn && contacts.length > 1) return <SortableContacts {...list} />;
  return (
    <View className="gap-3">
      {contacts.slice(0, IN_SIGHT).map((contact) => (
        <ContactCard key={contact.id} contact={contact} count={contacts.length} onEdit={onEdit} onMove={onMove} handle={roomForHandle} />
      ))}
    </View>
  );
}
