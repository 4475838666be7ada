import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ScenarioCard } from '../components/ScenarioCard';
import { Screen } from '../components/Screen';
import { Card, Section } from '../components/Section';
import { canResume } from '../model/practice';
import { findScenario, SCENARIO_TYPES, SCENARIOS } from '../model/scenarios';
import { suggestScenario } from '../model/suggestion';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadHistory } from '../store/loading';
import { selectOpenSession, selectSummary } from '../store/selectors';

const TYPE_TITLES = { voice_clone: 'Voice clone', bank: 'Bank impersonation', courier: 'Courier fraud' };
const REASONS = { new: 'One you have not tried', weakest: 'Your lowest score so far', oldest: 'The one you did longest ago' };

export function PracticeScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { standings } = useAppSelector(selectSummary);
  const status = useAppSelector((state) => state.history.status);
  const open = useAppSelector(selectOpenSession);
  const resumable = open && canResume(open, new Date()) ? findScenario(open.scenarioId) : undefined;
  const suggestion = suggestScenario(standings);
  const featured = resumable ?? suggestion.scenario;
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
      <Section title={resumable ? 'Where you left off' : 'Suggested for you'}>
        <Card className="border-2 border-accent">
          <AppText variant="title">{featured.title}</AppText>
          <AppText tone="muted">
            {open && resumable ? `Step ${open.stepIndex + 1} of ${open.maxScore}` : REASONS[suggestion.because]}
          </AppText>
          <Button label={resumable ? 'Resume' : 'Start practice'} icon="play" onPress={() => play(featured.id)} />
        </Card>
      </Section>
      {SCENARIO_TYPES.map((type) => (
        <Section key={type} title={TYPE_TITLES[type]}>
          {SCENARIOS.filter((scenario) => scenario.type === type).map((scenario) => (
            <ScenarioCard key={scenario.id} scenario={scenario} standing={standings[scenario.id]} onPress={() => play(scenario.id)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
