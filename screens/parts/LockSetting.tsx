import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { NOT_SAVED, Notice } from '../../components/Notice';
import { RowGroup, Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { useDevice } from '../../contexts/DeviceContext';
import { useAppState } from '../../hooks/useAppState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setAppLock } from '../../store/lock';
import { selectSettings } from '../../store/selectors';

const SUBTITLES = {
  secured: 'Asks for your face, fingerprint or passcode. It adds a step during a call.',
  none: 'Set a passcode on this phone first',
  needsPhone: 'This takes the phone app',
};

export function LockSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const { lock } = useDevice();
  const { appLockEnabled } = useAppSelector(selectSettings);
  const [security, setSecurity] = useState<keyof typeof SUBTITLES>();
  const [result, setResult] = useState<'saved' | 'refused' | 'notSaved'>();

  const checkSecurity = useCallback((): void => void lock.security().then(setSecurity, () => setSecurity('none')), [lock]);
  useEffect(checkSecurity, [checkSecurity]);
  useAppState({ onReturn: checkSecurity });

  return (
    <Section title="Security">
      <RowGroup>
        <ToggleRow
          icon="lock-closed-outline"
          title="App lock"
          subtitle={security && SUBTITLES[security]}
          disabled={security !== 'secured' && !appLockEnabled}
          value={appLockEnabled}
          onChange={async (isOn) => setResult(await dispatch(setAppLock(isOn)))}
        />
      </RowGroup>
      {result === 'refused' && <Notice kind="answer" tone="caution" text="The lock is still off. Unlock once to turn it on." />}
      {result === 'notSaved' && <Notice kind="answer" {...NOT_SAVED} />}
    </Section>
  );
}
