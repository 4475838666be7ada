import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Points } from '../components/Points';
import { Screen } from '../components/Screen';
import { Card, Section } from '../components/Section';
import { ALREADY_PAID_STEPS, ALREADY_PAID_TITLE } from '../content/guidance';

export function AlreadyPaidScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="After a call" onBack={navigation.goBack} textOnly>
      <Section title={ALREADY_PAID_TITLE}>
        <Card>
          <Points icon="arrow-forward-circle-outline" points={ALREADY_PAID_STEPS} />
        </Card>
      </Section>
    </Screen>
  );
}
