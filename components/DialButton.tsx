import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useReveal } from './reveal';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

const STATUSES = {
  first: { box: 'bg-accent', tone: 'on-fill', icon: 'call', note: '' },
  waiting: { box: 'bg-panel', tone: 'accent', icon: 'call-outline', note: '' },
  next: { box: 'bg-accent', tone: 'on-fill', icon: 'call', note: 'Try next' },
  tried: { box: 'bg-panel', tone: 'accent', icon: 'checkmark-circle-outline', note: 'Tried' },
  failed: {
    box: 'bg-panel',
    tone: 'accent',
    icon: 'keypad-outline',
    note: 'The call did not start. Tap again, or dial this number yourself.',
  },
} as const;

export interface DialButtonProps {
  name: string;
  relationship: string;
  digits: string;
  status: keyof typeof STATUSES;
  onPress(): void;
  /** Keeps it short where it is pinned over the steps. */
  compact?: boolean;
  /** Scrolls it into view whenever this changes. */
  revealOn?: unknown;
}

export function DialButton({ name, relationship, digits, status, onPress, compact, revealOn }: DialButtonProps): ReactNode {
  const { box, tone, icon, note } = STATUSES[status];
  const isCramped = useIsCramped();
  const view = useReveal(revealOn);
  const shortNote = status === 'failed' ? 'Dial it yourself' : note;
  const detail = compact ? shortNote : [relationship, note].filter(Boolean).join(' · ');
  return (
    <View ref={view} collapsable={false}>
      <Tappable
        label={[`Call ${name}`, digits, relationship, note].filter(Boolean).join(', ')}
        onPress={onPress}
        className={`min-h-18 flex-row items-center gap-4 rounded-xl border-2 border-accent py-2 ${isCramped ? 'px-2' : 'px-4'} ${box}`}
      >
        {!isCramped && <Icon name={icon} tone={tone} size={30} />}
        <View className="flex-1">
          <AppText variant={compact && isCramped ? 'strong' : 'figure'} tone={tone} numberOfLines={compact ? 2 : undefined}>
            Call {name}
          </AppText>
          <AppText variant={isCramped ? 'label' : 'strong'} tone={tone}>
            {digits}
          </AppText>
          {detail !== '' && (
            <AppText variant={note ? 'label' : 'small'} tone={tone}>
              {detail}
            </AppText>
          )}
        </View>
      </Tappable>
    </View>
  );
}
