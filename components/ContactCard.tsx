import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TrustedContact } from '../model/records';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

export interface ContactCardProps {
  contact: TrustedContact;
  count: number;
  onEdit(id: string): void;
  onMove(contact: TrustedContact, places: number): void;
  /** What a finger drags the card by. */
  handle: ReactNode;
}

function MoveButton({ name, way, disabled, onPress }: { name: string; way: 'up' | 'down'; disabled: boolean; onPress(): void }): ReactNode {
  return (
    <Tappable
      label={`Move ${name} ${way}`}
      disabled={disabled}
      onPress={onPress}
      className="min-h-12 min-w-12 flex-row items-center gap-1 px-3"
    >
      <Icon name={`arrow-${way}`} tone="accent" size={20} />
      <AppText variant="label" tone="accent">
        {way === 'up' ? 'Up' : 'Down'}
      </AppText>
    </Tappable>
  );
}

export function ContactCard({ contact, count, onEdit, onMove, handle }: ContactCardProps): ReactNode {
  const { id, name, relationship, spaced, note, priority } = contact;
  const isCramped = useIsCramped();
  const details = [spaced, relationship, note && `Verified by: ${note}`].filter(Boolean).join(', ');
  return (
    <View className="rounded-xl bg-panel">
      <Tappable
        label={`Edit ${name}`}
        description={details}
        onPress={() => onEdit(id)}
        className="flex-row items-center gap-2 rounded-xl p-4"
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{name}</AppText>
          {relationship !== '' && <AppText tone="muted">{relationship}</AppText>}
          <AppText variant={isCramped ? 'strong' : 'title'} tone="accent">
            {spaced}
          </AppText>
          {note !== '' && (
            <AppText variant="small" tone="muted">
              Verified by: {note}
            </AppText>
          )}
        </View>
        {!isCramped && <Icon name="create-outline" tone="muted" />}
      </Tappable>
      {count > 1 && (
        <View className="flex-row flex-wrap items-center border-t border-rule px-1">
          {handle}
          <AppText variant="small" tone="muted" className="grow">
            {priority} of {count}
          </AppText>
          <View className="flex-row">
            <MoveButton name={name} way="up" disabled={priority === 1} onPress={() => onMove(contact, -1)} />
            <MoveButton name={name} way="down" disabled={priority === count} onPress={() => onMove(contact, 1)} />
          </View>
        </View>
      )}
    </View>
  );
}
