import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { NOT_SAVED, Notice } from '../components/Notice';
import { PracticeResult } from '../components/PracticeResult';
import { useAnnouncement } from '../components/reveal';
import { Scene } from '../components/Scene';
import { Screen } from '../components/Screen';
import { StepProgress } from '../components/StepProgress';
import { StepQuestion } from '../components/StepQuestion';
import { usePracticeRun } from '../hooks/usePracticeRun';
import { isAnswered } from '../model/practice';
import { findScenario, type Scenario } from '../model/scenarios';
import { useAppSelector } from '../store/hooks';
import { ForARealCall } from './parts/ForARealCall';

export type PlayerParams = { scenarioId: string };

function Player({ scenario }: { scenario: Scenario }): ReactNode {
  const navigation = useNavigation();
  const { session, isUnsaved, answer, next, saveAgain, restart } = usePracticeRun(scenario);
  const [showsResult, setShowsResult] = useState(false);
  const step = scenario.steps[session.stepIndex];
  useAnnouncement(session.stepIndex > 0 && step && `Step ${session.stepIndex + 1}. ${step.from}. ${step.prompt} ${step.cue}`);

  if (session.state === 'abandoned' || !step) {
    return (
      <Screen title="Practice" onBack={navigation.goBack}>
        <EmptyState icon="time-outline" title="This practice has ended" hint="You were away for more than 30 minutes.">
          <Button label="Start again" onPress={restart} />
        </EmptyState>
      </Screen>
    );
  }

  if (showsResult) {
    return (
      <Screen key="result" title="Your result" onBack={navigation.goBack}>
        {isUnsaved && (
          <Notice kind="news" {...NOT_SAVED}>
            <Button label="Save again" look="plain" onPress={saveAgain} />
          </Notice>
        )}
        <PracticeResult session={session} scenario={scenario} />
        <ForARealCall />
      </Screen>
    );
  }

  // Next has a place of its own, where no choice ever is, so that a second tap on a choice cannot skip its feedback.
  const footer = (
    <View className="min-h-14 flex-row flex-wrap content-center items-center gap-x-4 gap-y-2">
      <StepProgress step={session.stepIndex + 1} of={session.maxScore} />
      {isAnswered(session) && (
        <Button label="Next" className="grow" onPress={session.state === 'completed' ? () => setShowsResult(true) : next} />
      )}
    </View>
  );

  return (
    <Screen
      key={step.id}
      title="Practice"
      onBack={navigation.goBack}
      action={<Badge text="Not real" tone="accent" icon="school" />}
      footer={footer}
      textOnly
    >
      <View className="gap-2">
        <AppText variant="strong" level={2} className="px-1">
          {scenario.title}
        </AppText>
        <Scene step={step} />
      </View>
      <StepQuestion step={step} answer={session.answers[session.stepIndex]} onAnswer={answer} />
    </Screen>
  );
}

export function PlayerScreen({ route }: StaticScreenProps<PlayerParams>): ReactNode {
  const scenario = findScenario(route.params.scenarioId);
  // Starting before the history is read would abandon a session that could have been resumed.
  const isLoading = useAppSelector((state) => state.history.status === 'loading');
  return scenario && !isLoading ? <Player scenario={scenario} /> : null;
}
