import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ALREADY_PAID_TITLE } from '../../content/guidance';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { acknowledgeDamage } from '../../store/loading';
import { visitChanged } from '../../store/slices';

export function HomeNotices(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const callWasDoubtful = useAppSelector((state) => state.visit.callWasDoubtful);
  const callNotSaved = useAppSelector((state) => state.visit.callNotSaved);
  const lockWasRemoved = useAppSelector((state) => state.visit.lockWasRemoved);
  const householdDamaged = useAppSelector((state) => state.household.wasDamaged);
  const historyDamaged = useAppSelector((state) => state.history.wasDamaged);
  const dismiss = (changes: Parameters<typeof visitChanged>[0]): ReactNode => (
    <Button label="Dismiss" look="plain" onPress={() => dispatch(visitChanged(changes))} />
  );

  return (
    <>
      {callWasDoubtful && (
        <Notice kind="news" tone="accent" title="You were right to stop" text="Send nothing, and tell someone you trust.">
          <Button label={ALREADY_PAID_TITLE} onPress={() => navigation.navigate('AlreadyPaid')} />
          {dismiss({ callWasDoubtful: false })}
        </Notice>
      )}
      {callNotSaved && (
        <Notice kind="news" tone="risky" title="Not saved" text="Your phone could not store how that call ended. It may be full.">
          {dismiss({ callNotSaved: false })}
        </Notice>
      )}
      {lockWasRemoved && (
        <Notice
          kind="news"
          tone="caution"
          title="The app lock is off"
          text="This phone no longer has a passcode. Set one, then turn the lock on in Settings."
        >
          {dismiss({ lockWasRemoved: false })}
        </Notice>
      )}
      {(householdDamaged || historyDamaged) && (
        <Notice
          kind="news"
          tone="caution"
          title="Some saved data could not be read"
          text={`The rest was kept, and the damaged original is set aside. ${householdDamaged ? 'Please check your plan and contacts.' : 'Your plan and contacts are fine.'}`}
        >
          <Button label="Carry on" look="plain" onPress={() => dispatch(acknowledgeDamage())} />
        </Notice>
      )}
    </>
  );
}
