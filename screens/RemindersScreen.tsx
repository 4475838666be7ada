import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../components/Button';
import { DayOfMonthField } from '../components/DayOfMonthField';
import { MomentField } from '../components/MomentField';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { RowGroup } from '../components/Section';
import { ToggleRow } from '../components/ToggleRow';
import { useDevice } from '../contexts/DeviceContext';
import { useOutsideAction } from '../hooks/useOutsideAction';
import { spellNextReminder } from '../model/reminder';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeReminder } from '../store/reminder';
import { selectReminder } from '../store/selectors';

export function RemindersScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { reminders, phone } = useDevice();
  const reminder = useAppSelector(selectReminder);
  const isDenied = useAppSelector((state) => state.visit.notificationsDenied);
  const { notice, perform } = useOutsideAction();
  const [hasFailed, setHasFailed] = useState(false);

  async function change(changes: Parameters<typeof changeReminder>[0]): Promise<void> {
    setHasFailed(false);
    setHasFailed((await dispatch(changeReminder(changes))) === 'failed');
  }

  const openSettings = (): void =>
    perform(() => phone.openSettings().then(() => null), 'Settings could not be opened. Open them from your home screen.');

  return (
    <Screen title="Reminders" onBack={navigation.goBack} textOnly={!reminders.isAvailable}>
      <RowGroup>
        <ToggleRow
          icon="notifications-outline"
          title="Monthly reminder"
          subtitle={reminder.enabled ? `Next: ${spellNextReminder(reminder, new Date())}` : 'One minute of practice, once a month'}
          disabled={!reminders.isAvailable}
          value={reminder.enabled}
          onChange={(enabled) => change({ enabled })}
        />
      </RowGroup>
      {isDenied && (
        <Notice kind="answer" tone="caution" text="Notifications are off for this app. To get a reminder, turn on in settings.">
          <Button label="Open settings" look="plain" onPress={openSettings} />
        </Notice>
      )}
      {notice && <Notice kind="answer" {...notice} />}
      {hasFailed && <Notice kind="answer" tone="risky" title="Not saved" text="The reminder could not be changed. Please try again." />}
      {reminders.isAvailable ? (
        <>
          <DayOfMonthField day={reminder.dayOfMonth} onChange={(dayOfMonth) => change({ dayOfMonth })} />
          <MomentField mode="time" label="Time" value={reminder.time} onChange={(time) => time && change({ time })} />
        </>
      ) : (
        <Notice tone="accent" text="Reminders take the phone app. A browser cannot wake up to remind you." />
      )}
    </Screen>
  );
}
