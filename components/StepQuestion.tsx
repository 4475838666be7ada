import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { safeMoveOf, shuffleChoices } from '../model/practice';
import type { Choice, Step } from '../model/scenarios';
import { AppText } from './AppText';
import { Notice } from './Notice';
import { useReveal } from './reveal';
import { Section } from './Section';
import { Tappable } from './Tappable';

function Feedback({ step, chosen }: { step: Step; chosen: Choice }): ReactNode {
  const verdict = useReveal(chosen);
  return (
    <View className="gap-3">
      <AppText tone="muted">You chose: {chosen.text}</AppText>
      <View ref={verdict} collapsable={false} className="gap-3">
        <Notice kind="news" tone={chosen.safe ? 'safe' : 'risky'} title={chosen.safe ? 'Safe' : 'Risky'} text={chosen.feedback} />
        {!chosen.safe && <Notice kind="news" tone="safe" title="The safe move" text={safeMoveOf(step)} />}
      </View>
    </View>
  );
}

/** A step's choices in a fresh order, which give way to the feedback once one is chosen. */
export function StepQuestion({
  step,
  answer,
  onAnswer,
}: {
  step: Step;
  answer: number | undefined;
  onAnswer(index: number): void;
}): ReactNode {
  const [choices] = useState(() => shuffleChoices(step, Math.random));
  const chosen = step.choices[answer ?? -1];
  if (chosen) return <Feedback step={step} chosen={chosen} />;
  return (
    <Section title="What do you do?">
      {choices.map(({ choice, index }) => (
        <Tappable
          key={index}
          label={choice.text}
          onPress={() => onAnswer(index)}
          className="min-h-14 justify-center rounded-xl border-2 border-accent bg-panel px-4 py-3"
        >
          <AppText variant="strong" tone="accent">
            {choice.text}
          </AppText>
        </Tappable>
      ))}
    </Section>
  );
}
