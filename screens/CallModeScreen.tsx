import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CallGuidance } from '../components/CallGuidance';
import { DialButton } from '../components/DialButton';
import { EmergencyLine } from '../components/EmergencyLine';
import { Notice } from '../components/Notice';
import { useIsCramped } from '../components/room';
import { Screen } from '../components/Screen';
import { StepList } from '../components/StepList';
import { END_THE_CALL } from '../content/guidance';
import { useDevice } from '../contexts/DeviceContext';
import { useAsk } from '../contexts/DialogContext';
import { useAfterFirstFrame } from '../hooks/useAfterFirstFrame';
import { useCallAttempts } from '../hooks/useCallAttempts';
import { type CallOutcome, NEVER_DOS } from '../model/records';
import { useAppSelector } from '../store/hooks';
import { selectContacts, selectPlan } from '../store/selectors';

const OUTCOMES: { label: string; value: CallOutcome | null }[] = [
  { label: 'Genuine', value: 'genuine' },
  { label: 'Suspected scam', value: 'suspected' },
  { label: 'Unsure', value: 'unsure' },
  { label: 'Skip', value: null },
];

const OTHERS_IN_SIGHT = 2;
const WITHOUT_NUMBERS = 'Ring family on a number you already know. For your bank, use the number on your card.';

export function CallModeScreen(): ReactNode {
  const navigation = useNavigation();
  const { phone } = useDevice();
  const ask = useAsk();
  const isCramped = useIsCramped();
  const plan = useAppSelector(selectPlan);
  const contacts = useAppSelector(selectContacts);
  const isRead = useAppSelector((state) => state.household.status === 'ready');
  const { buttonFor, everyoneTried, finish } = useCallAttempts(contacts);
  const isDrawn = useAfterFirstFrame();
  const firstButton = useRef<View>(null);
  const [first, ...others] = contacts;

  async function askOutcome(): Promise<void> {
    const outcome = await ask({
      title: 'What do you think it was?',
      placement: 'sheet',
      choices: OUTCOMES,
      dismissLabel: 'Back to the steps',
    });
    if (outcome === undefined) return;
    finish(outcome);
    // Closed first, as the link may have opened it over a form that will ask before it is left.
    navigation.goBack();
    navigation.dispatch(StackActions.popTo('Main', { screen: 'Home' }));
  }

  const finished = <Button label="Finished" look="tinted" onPress={askOutcome} />;
  const pinned = first && { original: firstButton, copy: <DialButton {...buttonFor(first)} revealOn={false} compact /> };

  return (
    <Screen title="Call Mode" action={!isCramped && finished} pinned={pinned}>
      <View className="gap-3">
        <AppText variant="strong">{END_THE_CALL}</AppText>
        <EmergencyLine dial={phone.dial} />
        <StepList plan={plan} />
        {first ? (
          <View ref={firstButton} collapsable={false}>
            <DialButton {...buttonFor(first)} />
          </View>
        ) : (
          <Notice tone="caution" title={isRead ? 'No numbers saved yet' : 'Your numbers could not be read'} text={WITHOUT_NUMBERS} />
        )}
        {(isDrawn ? others : others.slice(0, OTHERS_IN_SIGHT)).map((contact) => (
          <DialButton key={contact.id} {...buttonFor(contact)} />
        ))}
        {everyoneTried && <Notice kind="news" tone="caution" text="No one answered? Send nothing. Wait a little, then try again." />}
      </View>
      {isCramped && finished}
      {isDrawn && <CallGuidance neverDo={plan?.neverDo ?? NEVER_DOS} />}
    </Screen>
  );
}
