import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ScenarioCard } from '../components/ScenarioCard';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useAfterFirstFrame } from '../hooks/useAfterFirstFrame';
import { SCENARIO_TYPES, SCENARIOS } from '../model/scenarios';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadHistory } from '../store/loading';
import { selectSummary } from '../store/selectors';
import { NextPractice } from './parts/NextPractice';

const TYPE_TITLES = { voice_clone: 'Voice clone', bank: 'Bank impersonation', courier: 'Courier fraud' };

export function PracticeScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { standings } = useAppSelector(selectSummary);
  const status = useAppSelector((state) => state.history.status);
  const isDrawn = useAfterFirstFrame();
  const play = (scenarioId: string): void => navigation.navigate('Player', { scenarioId });

  return (
    <Screen title="Practice" inTabs>
      {status === 'newer' && (
        <Notice kind="news" tone="caution" text="Your scores were saved by a newer version. Update the app to see them and save more." />
      )}
      {status === 'unreadable' && (
        <Notice kind="news" tone="caution" text="Your scores could not be read. You can still practise.">
          <Button label="Retry" look="plain" onPress={() => dispatch(loadHistory())} />
        </Notice>
      )}
      <NextPractice onPlay={play} />
      {SCENARIO_TYPES.slice(0, isDrawn ? undefined : 1).map((type) => (
        <Section key={type} title={TYPE_TITLES[type]}>
          {SCENARIOS.filter((scenario) => scenario.type === type).map((scenario) => (
            <ScenarioCard key={scenario.id} scenario={scenario} standing={standings[scenario.id]} onPress={() => play(scenario.id)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
