import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { DefaultGuidance } from '../components/DefaultGuidance';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SuspiciousCallButton } from '../components/SuspiciousCallButton';
import { useDevice } from '../contexts/DeviceContext';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadHousehold } from '../store/loading';

const UNREADABLE = { title: 'Your plan could not be read', text: 'Nothing has been changed. If Retry does not help, restart your phone.' };
const NEWER = { title: 'Please update the app', text: 'Your plan was saved by a newer version. It has been left untouched.' };

export function StorageTroubleScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { phone } = useDevice();
  const { isBusy, run } = useOneAtATime();
  const isNewer = useAppSelector((state) => state.household.status === 'newer');
  return (
    <Screen title="Home">
      <SuspiciousCallButton onPress={() => navigation.navigate('CallMode')} />
      <Notice kind="news" tone="risky" {...(isNewer ? NEWER : UNREADABLE)}>
        {!isNewer && <Button label={isBusy ? 'Reading…' : 'Retry'} look="plain" onPress={() => run(() => dispatch(loadHousehold()))} />}
      </Notice>
      <DefaultGuidance dial={phone.dial} />
    </Screen>
  );
}
