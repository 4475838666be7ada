import { type ReactNode, type RefObject, useCallback, useLayoutEffect, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { TrustedContact } from '../model/records';
import { ContactCard, type ContactCardProps } from './ContactCard';
import { Icon } from './Icon';

export interface SortableContactsProps extends Pick<ContactCardProps, 'onEdit'> {
  contacts: TrustedContact[];
  /** Resolves false if the new order was not stored. */
  onMove(contact: TrustedContact, places: number): Promise<boolean>;
  scrollRef: RefObject<ScrollView | null>;
}

// The Up and Down buttons do this job for screen readers and keyboards.
const handle = (
  <Sortable.Handle>
    <View aria-hidden testID="drag-handle" className="h-12 w-12 items-center justify-center">
      <Icon name="reorder-three" tone="muted" size={28} />
    </View>
  </Sortable.Handle>
);

const FIT_CONTENT = {};

export function SortableContacts({ contacts, onEdit, onMove, scrollRef }: SortableContactsProps): ReactNode {
  // The grid keeps a dragged order for itself, so it is made anew when that order was not stored.
  const [failedDrags, setFailedDrags] = useState(0);
  const scroller = useAnimatedRef<ScrollView>();
  useLayoutEffect(() => void scroller(scrollRef.current), [scroller, scrollRef]);

  const count = contacts.length;
  const renderItem = useCallback(
    ({ item }: { item: TrustedContact }) => <ContactCard contact={item} count={count} onEdit={onEdit} onMove={onMove} handle={handle} />,
    [count, onEdit, onMove]
  );

  async function drop({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }): Promise<void> {
    const dragged = contacts[fromIndex];
    if (dragged && fromIndex !== toIndex && !(await onMove(dragged, toIndex - fromIndex))) setFailedDrags((failures) => failures + 1);
  }

  return (
    <GestureHandlerRootView style={FIT_CONTENT}>
      <Sortable.Grid
        key={failedDrags}
        data={contacts}
        renderItem={renderItem}
        rowGap={12}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        scrollableRef={scroller}
        onDragEnd={drop}
      />
    </GestureHandlerRootView>
  );
}
