import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Section';
import { DEFAULT_STEPS } from '../../content/guidance';
import { useAppSelector } from '../../store/hooks';
import { selectContacts, selectPlan } from '../../store/selectors';

/** Ends a practice with the household's own call-back step and first contact. */
export function ForARealCall(): ReactNode {
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  const [first] = useAppSelector(selectContacts);
  return (
    <>
      <Section title="If it happens for real">
        <Card>
          <AppText>{(plan ?? DEFAULT_STEPS).callbackText}</AppText>
          {first ? (
            <View>
              <AppText variant="strong">First to call: {first.name}</AppText>
              <AppText variant="strong" tone="accent">
                {first.spaced}
              </AppText>
            </View>
          ) : (
            <Button label="Add a callback contact" look="tinted" icon="person-add-outline" onPress={() => navigation.navigate('Contact')} />
          )}
        </Card>
      </Section>
      <Button label="Back to practice" onPress={() => navigation.dispatch(StackActions.popTo('Main', { screen: 'Practice' }))} />
    </>
  );
}
