import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DEFAULT_STEPS, STEP_ORDER } from '../content/guidance';
import { AppText } from './AppText';

/** Pause, verify, call back: in the household's words, or the default ones if there is no plan. */
export function StepList({ plan }: { plan: typeof DEFAULT_STEPS | null }): ReactNode {
  return (
    <View className="gap-3">
      {STEP_ORDER.map(({ field, number, title }) => (
        <View key={field}>
          <View
            accessible
            role="heading"
            aria-label={`Step ${number}: ${title}`}
            {...{ 'aria-level': 2 }}
            className="flex-row items-center gap-2"
          >
            <View className="min-w-7 rounded-full bg-accent px-2">
              <AppText variant="heading" tone="on-fill" centred>
                {number}
              </AppText>
            </View>
            <AppText variant="heading" tone="accent" className="shrink">
              {title}
            </AppText>
          </View>
          <AppText className="mt-1">{(plan ?? DEFAULT_STEPS)[field]}</AppText>
        </View>
      ))}
    </View>
  );
}
