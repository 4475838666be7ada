import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

const LABEL = "I'm getting a suspicious call";

export function SuspiciousCallButton({ onPress }: { onPress(): void }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Tappable label={LABEL} onPress={onPress} className="min-h-40 items-center justify-center gap-3 rounded-2xl bg-accent px-3 py-6">
      {!isCramped && (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-on-fill">
          <Icon name="call" tone="accent" size={34} />
        </View>
      )}
      <AppText variant={isCramped ? 'figure' : 'title'} tone="on-fill" centred className={isCramped ? '' : 'px-8'}>
        {LABEL}
      </AppText>
    </Tappable>
  );
}
