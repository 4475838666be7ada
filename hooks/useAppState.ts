import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Reports leaving for the background and coming back from it. `inactive`, which a system prompt causes on iOS, is neither. */
export function useAppState(handlers: { onLeave?(): void; onReturn?(): void }): void {
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });
  useEffect(() => {
    let isAway = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== (isAway ? 'active' : 'background')) return;
      isAway = !isAway;
      (isAway ? latest.current.onLeave : latest.current.onReturn)?.();
    });
    return () => subscription.remove();
  }, []);
}
