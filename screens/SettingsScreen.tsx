import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../components/Button';
import { NOT_SAVED, Notice } from '../components/Notice';
import { RadioGroup } from '../components/RadioGroup';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { RowGroup, Section } from '../components/Section';
import { useConfirm } from '../contexts/DialogContext';
import type { AppSettings } from '../model/records';
import { eraseEverything } from '../store/erase';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeSettings } from '../store/household';
import { selectSettings } from '../store/selectors';
import { LockSetting } from './parts/LockSetting';

const APPEARANCES = [
  { value: 'system', title: 'Same as my phone', icon: 'phone-portrait-outline' },
  { value: 'light', title: 'Light', icon: 'sunny-outline' },
  { value: 'dark', title: 'Dark', icon: 'moon-outline' },
] as const;

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { appearance } = useAppSelector(selectSettings);
  const [failed, setFailed] = useState<'appearance' | 'erase' | null>(null);

  async function chooseAppearance(chosen: AppSettings['appearance']): Promise<void> {
    setFailed((await dispatch(changeSettings({ appearance: chosen }))) ? null : 'appearance');
  }

  async function confirmErase(): Promise<void> {
    setFailed(null);
    const confirmed = await confirm({
      title: 'Delete all data?',
      message:
        'Your plan, contacts, scores, call history and reminder will be removed. This cannot be undone. The Family Kit can be restored.',
      confirmLabel: 'Delete everything',
    });
    if (confirmed && !(await dispatch(eraseEverything()))) setFailed('erase');
  }

  return (
    <Screen title="Settings" inTabs>
      <Section title="Appearance">
        <RadioGroup label="Appearance" options={APPEARANCES} value={appearance} onChange={chooseAppearance} />
        {failed === 'appearance' && <Notice kind="answer" {...NOT_SAVED} />}
      </Section>
      <LockSetting />
      <Section title="This app">
        <RowGroup>
          <Row icon="notifications-outline" title="Reminders" onPress={() => navigation.navigate('Reminders')} />
          <Row
            icon="information-circle-outline"
            title="About"
            subtitle="Disclaimer and privacy"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <Button label="Delete all data" look="danger" icon="trash-outline" onPress={confirmErase} />
        {failed === 'erase' && <Notice kind="answer" tone="risky" text="Not everything could be deleted. Please try again." />}
      </Section>
    </Screen>
  );
}
