import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { CoveredContext } from '../components/covered';
import { useAppState } from '../hooks/useAppState';
import { LockScreen } from '../screens/LockScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { leaveApp, returnToApp, unlockIfLocked } from '../store/lock';
import { selectIsLocked } from '../store/selectors';

/** Covers the app instead of replacing it, so that a half-typed form is still there after unlocking. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const isRead = useAppSelector((state) => state.household.status === 'ready');
  const isOwnPrompt = useRef(false);

  useEffect(() => {
    if (isRead) void dispatch(unlockIfLocked());
  }, [dispatch, isRead]);

  useAppState({
    onLeave() {
      isOwnPrompt.current = dispatch(leaveApp()) === 'forPrompt';
    },
    onReturn() {
      if (!isOwnPrompt.current) void dispatch(returnToApp());
    },
  });

  return (
    <CoveredContext value={isLocked}>
      <View aria-hidden={isLocked} collapsable={false} className={isLocked ? 'flex-1 opacity-0' : 'flex-1'}>
        {children}
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen />
        </View>
      )}
    </CoveredContext>
  );
}
