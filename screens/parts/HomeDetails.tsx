import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { RowGroup, Section } from '../../components/Section';
import { StepList } from '../../components/StepList';
import { useAppState } from '../../hooks/useAppState';
import { spellDay, spellRecentDay } from '../../model/dates';
import { spellNextReminder } from '../../model/reminder';
import { countOf } from '../../model/text';
import { useAppSelector } from '../../store/hooks';
import { selectContacts, selectPlan, selectReminder, selectSummary } from '../../store/selectors';

const OUTCOMES = { genuine: 'You judged it genuine', suspected: 'Suspected scam', unsure: 'Unsure' };
const WITHOUT_PRACTICE = { loading: '…', ready: 'Not yet', unreadable: 'Could not be read', newer: 'Update the app to see it' };

function Glance(): ReactNode {
  const navigation = useNavigation();
  const contacts = useAppSelector(selectContacts);
  const reminder = useAppSelector(selectReminder);
  const { lastPracticeAt, lastCall } = useAppSelector(selectSummary);
  const historyStatus = useAppSelector((state) => state.history.status);
  // Home can stay open for days, and "Today" must not go stale.
  const [, setReturns] = useState(0);
  useAppState({ onReturn: () => setReturns((count) => count + 1) });
  const whenOff = useAppSelector((state) => state.visit.notificationsDenied) ? 'Off, as notifications are not allowed' : 'Off';
  const now = new Date();

  return (
    <RowGroup>
      <Row
        icon="people-outline"
        title={countOf(contacts.length, 'contact')}
        subtitle={contacts[0] && `First to call: ${contacts[0].name}`}
        onPress={() => navigation.navigate('Main', { screen: 'Contacts' })}
      />
      <Row
        icon="school-outline"
        title="Last practice"
        subtitle={lastPracticeAt ? spellRecentDay(lastPracticeAt, now) : WITHOUT_PRACTICE[historyStatus]}
        onPress={() => navigation.navigate('Main', { screen: 'Practice' })}
      />
      <Row
        icon="notifications-outline"
        title="Reminders"
        subtitle={reminder.enabled ? `Next: ${spellNextReminder(reminder, now)}` : whenOff}
        onPress={() => navigation.navigate('Reminders')}
      />
      {lastCall && (
        <Row
          icon="call-outline"
          title="Last call"
          subtitle={`${OUTCOMES[lastCall.outcome]}, ${spellDay(lastCall.openedAt)}`}
          onPress={() => navigation.navigate('AlreadyPaid')}
        />
      )}
    </RowGroup>
  );
}

export function HomeDetails(): ReactNode {
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  return (
    <>
      <Glance />
      <Section title="Your plan">
        <RowGroup>
          <View className="gap-3 p-4">
            <StepList plan={plan} />
            {plan?.phraseConfirmed && (
              <AppText variant="small" tone="muted">
                Phrase agreed in person{plan.phraseAgreedOn && ` on ${spellDay(plan.phraseAgreedOn)}`}.
              </AppText>
            )}
          </View>
          <Row icon="create-outline" title="Edit plan" onPress={() => navigation.navigate('Plan')} />
        </RowGroup>
      </Section>
      <Section title="For the family">
        <RowGroup>
          <Row icon="share-social-outline" title="Share invitation" onPress={() => navigation.navigate('Invitation')} />
          <Row icon="print-outline" title="Fridge card" onPress={() => navigation.navigate('FridgeCard')} />
          <Row icon="information-circle-outline" title="About" onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </Section>
    </>
  );
}
