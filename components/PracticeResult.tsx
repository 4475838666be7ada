import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bandFor, listMistakes, safeMoveOf } from '../model/practice';
import type { PracticeSession } from '../model/records';
import type { Scenario } from '../model/scenarios';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINTS } from './Notice';
import { Points } from './Points';
import { useAnnouncement } from './reveal';
import { Card, Section } from './Section';

const BANDS = {
  Safe: { tone: 'safe', icon: 'shield-checkmark', text: 'You paused and checked every time.' },
  Nearly: { tone: 'accent', icon: 'shield-half', text: 'Most of your moves were safe.' },
  'Try again': { tone: 'caution', icon: 'refresh-circle', text: 'These tricks catch careful people. Now you have seen them.' },
} as const;

export function PracticeResult({ session, scenario }: { session: PracticeSession; scenario: Scenario }): ReactNode {
  const band = bandFor(session.score, session.maxScore);
  const { tone, icon, text } = BANDS[band];
  const score = `${session.score} of ${session.maxScore}`;
  const mistakes = listMistakes(session, scenario);
  useAnnouncement(`You scored ${score}. ${band}.`);
  return (
    <>
      <View role="alert" className={`items-center gap-1 rounded-2xl p-4 ${TINTS[tone].box}`}>
        <Icon name={icon} tone={tone} size={56} />
        <AppText variant="score" tone={tone} centred>
          {score}
        </AppText>
        <AppText variant="title" tone={tone} centred>
          {band}
        </AppText>
        <AppText tone={tone} centred>
          {text}
        </AppText>
      </View>
      {mistakes.length > 0 && (
        <Section title="What to do next time">
          {mistakes.map(({ step, chosen }) => (
            <Card key={step.id}>
              <AppText tone="muted">{step.prompt}</AppText>
              <Points icon="close-circle-outline" tone="risky" points={[`You chose: ${chosen.text}`]} />
              <Points icon="checkmark-circle-outline" tone="safe" points={[`The safe move: ${safeMoveOf(step)}`]} />
            </Card>
          ))}
        </Section>
      )}
      <Section title="Tips">
        <Card>
          <Points icon="bulb-outline" points={scenario.tips} />
        </Card>
      </Section>
    </>
  );
}
