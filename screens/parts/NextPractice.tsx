import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Section';
import { canResume } from '../../model/practice';
import { findScenario } from '../../model/scenarios';
import { suggestScenario } from '../../model/suggestion';
import { useAppSelector } from '../../store/hooks';
import { selectOpenSession, selectSummary } from '../../store/selectors';

const REASONS = { new: 'One you have not tried', weakest: 'Your lowest score so far', oldest: 'The one you did longest ago' };

/** The interrupted scenario if there is one, else the suggestion. */
export function NextPractice({ onPlay }: { onPlay(scenarioId: string): void }): ReactNode {
  const suggestion = suggestScenario(useAppSelector(selectSummary).standings);
  const open = useAppSelector(selectOpenSession);
  const resumable = open && canResume(open, new Date()) ? findScenario(open.scenarioId) : undefined;
  const featured = resumable ?? suggestion.scenario;
  return (
    <Section title={resumable ? 'Where you left off' : 'Suggested for you'}>
      <Card className="border-2 border-accent">
        <AppText variant="title">{featured.title}</AppText>
        <AppText tone="muted">{open && resumable ? `Step ${open.stepIndex + 1} of ${open.maxScore}` : REASONS[suggestion.because]}</AppText>
        <Button label={resumable ? 'Resume' : 'Start practice'} icon="play" onPress={() => onPlay(featured.id)} />
      </Card>
    </Section>
  );
}
