import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { DefaultGuidance } from '../components/DefaultGuidance';
import { Screen } from '../components/Screen';
import { useDevice } from '../contexts/DeviceContext';
import { useAppDispatch } from '../store/hooks';
import { unlockIfLocked } from '../store/lock';

export function LockScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { phone } = useDevice();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's Back must leave the app, not work the screens behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen title="Locked" footer={<Button label="Unlock" icon="lock-open-outline" onPress={() => dispatch(unlockIfLocked())} />}>
      <DefaultGuidance dial={phone.dial} />
    </Screen>
  );
}
