import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useAppState } from '../hooks/useAppState';
import { scenarioForReminder } from '../model/suggestion';
import { forgetRemovedContacts } from '../store/contacts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { abandonStaleSession } from '../store/practice';
import { checkReminder } from '../store/reminder';
import { selectHasStarted, selectIsLocked, selectSummary } from '../store/selectors';

/** What has to be put right at each launch and return, and the reminder's tap. It draws nothing. */
export function Upkeep(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { reminders } = useDevice();
  const { standings } = useAppSelector(selectSummary);
  const isHistoryRead = useAppSelector((state) => state.history.status !== 'loading');
  const isOpen = useAppSelector((state) => selectHasStarted(state) && !selectIsLocked(state));
  const [wasTapped, setWasTapped] = useState(false);

  const catchUp = useCallback((): void => {
    if (!isHistoryRead) return;
    void dispatch(checkReminder());
    void dispatch(abandonStaleSession());
    void dispatch(forgetRemovedContacts());
  }, [dispatch, isHistoryRead]);
  useEffect(catchUp, [catchUp]);
  useAppState({ onReturn: catchUp });

  useEffect(() => reminders.onTap(() => setWasTapped(true)), [reminders]);

  // A tap is held until the lock is open and the scores are known.
  useEffect(() => {
    if (!wasTapped || !isOpen || !isHistoryRead) return;
    setWasTapped(false);
    const params = { scenarioId: scenarioForReminder(standings, Math.random).id };
    // Replacing an open practice lets it ask first, where a second one on top would strand it.
    const isPractising = navigation.getState()?.routes.at(-1)?.name === 'Player';
    navigation.dispatch(isPractising ? StackActions.replace('Player', params) : CommonActions.navigate('Player', params));
  }, [wasTapped, isOpen, isHistoryRead, standings, navigation]);

  return null;
}
