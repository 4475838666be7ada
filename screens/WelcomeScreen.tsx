import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Card } from '../components/Section';
import { DISCLAIMER } from '../content/guidance';
import { useAppDispatch } from '../store/hooks';
import { leaveWelcome } from '../store/household';

const CARDS = [
  {
    icon: 'shield-checkmark-outline',
    title: 'What it does',
    text: 'It gives your family one plan for urgent calls, messages and visitors: pause, verify, call back. You agree a phrase in person, and the app never asks for it.',
  },
  { icon: 'hand-left-outline', title: 'What it cannot do', text: DISCLAIMER },
  { icon: 'lock-closed-outline', title: 'Nothing leaves this device', text: 'No account, no adverts and no tracking.' },
] as const;

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function start(): void {
    void dispatch(leaveWelcome());
    navigation.navigate('Plan');
  }

  return (
    <Screen title="Welcome" textOnly footer={<Button label="Start" onPress={start} />}>
      <View className="gap-3">
        {CARDS.map(({ icon, title, text }) => (
          <Card key={title}>
            <View className="flex-row flex-wrap items-center gap-3">
              <Icon name={icon} tone="accent" size={28} />
              <AppText variant="heading" level={2}>
                {title}
              </AppText>
            </View>
            <AppText>{text}</AppText>
          </Card>
        ))}
      </View>
    </Screen>
  );
}
