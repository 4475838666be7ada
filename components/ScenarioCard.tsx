import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Summary } from '../model/records';
import type { Scenario } from '../model/scenarios';
import { countOf } from '../model/text';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Tappable } from './Tappable';

interface Props {
  scenario: Scenario;
  standing: Summary['standings'][string] | undefined;
  onPress(): void;
}

export function ScenarioCard({ scenario, standing, onPress }: Props): ReactNode {
  const duration = countOf(scenario.minutes, 'minute');
  const best = standing && `Best ${standing.score} of ${standing.maxScore}`;
  return (
    <Tappable
      label={scenario.title}
      description={`${duration}, ${best ? `${best}, done` : 'not tried yet'}`}
      onPress={onPress}
      className="gap-1 rounded-xl bg-panel p-4"
    >
      <AppText variant="heading">{scenario.title}</AppText>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AppText variant="small" tone="muted" className="grow">
          {duration}
        </AppText>
        <AppText variant={best ? 'heading' : 'small'} tone={best ? 'accent' : 'muted'}>
          {best ?? 'Not tried yet'}
        </AppText>
        {best && <Badge text="Done" tone="safe" icon="checkmark" />}
      </View>
    </Tappable>
  );
}
