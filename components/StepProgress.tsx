import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function StepProgress({ step, of }: { step: number; of: number }): ReactNode {
  return (
    <View className="grow gap-1">
      <AppText variant="label" tone="muted">
        Step {step} of {of}
      </AppText>
      <View className="h-2 rounded-full bg-rule">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${(step / of) * 100}%` }} />
      </View>
    </View>
  );
}
