import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

/** Something the plan still needs, as a way to its fix. */
export function GapButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-xl border border-caution bg-caution-tint p-4"
    >
      {!isCramped && <Icon name="alert-circle-outline" tone="caution" />}
      <AppText variant="strong" tone="caution" className="flex-1">
        {label}
      </AppText>
      {!isCramped && <Icon name="chevron-forward" tone="caution" size={20} />}
    </Tappable>
  );
}
