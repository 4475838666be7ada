import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../components/AppText';
import { Points } from '../components/Points';
import { Screen } from '../components/Screen';
import { Card, Section } from '../components/Section';
import identity from '../config/identity.json';
import { DISCLAIMER, PRIVACY_STATEMENT } from '../content/guidance';

export function AboutScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="About" onBack={navigation.goBack} textOnly>
      <Section title={identity.name}>
        <Card>
          <AppText>{DISCLAIMER}</AppText>
        </Card>
      </Section>
      <Section title="Privacy">
        <Card>
          <Points icon="checkmark-circle-outline" points={PRIVACY_STATEMENT} />
        </Card>
      </Section>
    </Screen>
  );
}
