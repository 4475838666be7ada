import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../components/Button';
import { DefaultGuidance } from '../components/DefaultGuidance';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useDevice } from '../contexts/DeviceContext';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { phone } = useDevice();
  return (
    <Screen title="Sorry" footer={<Button label="Try again" onPress={() => resetErrorBoundary()} />}>
      <Notice kind="news" tone="risky" text="Something went wrong. What you saved is safe." />
      <DefaultGuidance dial={phone.dial} />
    </Screen>
  );
}
