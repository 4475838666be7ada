import type { ReactNode } from 'react';
import { EmergencyLine } from './EmergencyLine';
import { Card, Section } from './Section';
import { StepList } from './StepList';

/** For when the household's own plan cannot be shown. It holds nothing personal and needs no stored data. */
export function DefaultGuidance({ dial }: { dial(digits: string): Promise<unknown> }): ReactNode {
  return (
    <Section title="On a suspicious call?">
      <EmergencyLine dial={dial} />
      <Card>
        <StepList plan={null} />
      </Card>
    </Section>
  );
}
