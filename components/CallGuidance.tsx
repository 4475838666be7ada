import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ALREADY_PAID_STEPS, ALREADY_PAID_TITLE, BANK_AND_POLICE, DISCLAIMER, NEVER_DO_WORDING } from '../content/guidance';
import type { NeverDo } from '../model/records';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Points } from './Points';
import { Row } from './Row';
import { useReveal } from './reveal';
import { Card, Section } from './Section';

function AlreadyPaidFold(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const view = useReveal(isOpen);
  return (
    <View ref={view} collapsable={false} className="rounded-2xl bg-panel">
      <Row
        title={ALREADY_PAID_TITLE}
        icon="help-buoy-outline"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={20} />}
      />
      {isOpen && (
        <View className="px-4 pb-4">
          <Points icon="arrow-forward-circle-outline" points={ALREADY_PAID_STEPS} />
        </View>
      )}
    </View>
  );
}

/** What follows the three steps in Call Mode. */
export function CallGuidance({ neverDo }: { neverDo: readonly NeverDo[] }): ReactNode {
  return (
    <>
      <Notice tone="accent" icon="card-outline" text={BANK_AND_POLICE} />
      {neverDo.length > 0 && (
        <Section title="Whoever asks">
          <Card>
            <Points icon="close-circle-outline" tone="risky" points={neverDo.map((rule) => NEVER_DO_WORDING[rule])} />
          </Card>
        </Section>
      )}
      <AlreadyPaidFold />
      <AppText variant="small" tone="muted">
        {DISCLAIMER}
      </AppText>
    </>
  );
}
