import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { GapButton } from '../components/GapButton';
import { useIsCramped } from '../components/room';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SuspiciousCallButton } from '../components/SuspiciousCallButton';
import identity from '../config/identity.json';
import { useAfterFirstFrame } from '../hooks/useAfterFirstFrame';
import { useAppState } from '../hooks/useAppState';
import { findGaps } from '../model/household';
import { countOf } from '../model/text';
import { useAppSelector } from '../store/hooks';
import { selectContacts, selectPlan } from '../store/selectors';
import { HomeDetails } from './parts/HomeDetails';
import { HomeNotices } from './parts/HomeNotices';

const GAPS = {
  contact: { label: 'Not ready: add a callback contact', fix: 'Contact' },
  label: { label: 'Not ready: name your household', fix: 'Plan' },
  phrase: { label: 'Not ready: agree your phrase in person', fix: 'Plan' },
} as const;

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  const contacts = useAppSelector(selectContacts);
  const isCramped = useIsCramped();
  const isDrawn = useAfterFirstFrame();
  const scrollRef = useRef<ScrollView>(null);
  // Whoever opens the app again may have a caller on the line, so the big button is put back in view.
  useAppState({ onReturn: () => scrollRef.current?.scrollTo({ y: 0, animated: false }) });
  const gaps = findGaps({ plan, contacts });

  const readiness = (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-1">
      <AppText variant="heading" level={2}>
        {plan?.householdLabel ?? 'Your household'}
      </AppText>
      {gaps.length === 0 ? (
        <Badge text="Ready" tone="safe" icon="shield-checkmark" />
      ) : (
        <Badge text={`${countOf(gaps.length, 'thing')} to do`} tone="caution" icon="alert-circle" />
      )}
    </View>
  );

  return (
    <Screen title={isCramped ? 'Home' : identity.shortName} inTabs scrollRef={scrollRef}>
      <View className="gap-3">
        {!isCramped && readiness}
        <SuspiciousCallButton onPress={() => navigation.navigate('CallMode')} />
      </View>
      <HomeNotices />
      {isCramped && readiness}
      {gaps.length > 0 && (
        <Section>
          {gaps.map((gap) => (
            <GapButton key={gap} label={GAPS[gap].label} onPress={() => navigation.navigate(GAPS[gap].fix)} />
          ))}
        </Section>
      )}
      {isDrawn && <HomeDetails />}
    </Screen>
  );
}
