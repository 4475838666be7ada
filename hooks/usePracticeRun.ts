import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { abandon } from '../model/history';
import { answerStep, canResume, goToNextStep } from '../model/practice';
import type { PracticeSession } from '../model/records';
import type { Scenario } from '../model/scenarios';
import { useAppDispatch } from '../store/hooks';
import { recordSession, resumeOrStart } from '../store/practice';
import { useAppState } from './useAppState';
import { useLeaveGuard } from './useLeaveGuard';

interface PracticeRun {
  session: PracticeSession;
  /** The last write failed. */
  isUnsaved: boolean;
  answer(choiceIndex: number): void;
  next(): void;
  saveAgain(): void;
  restart(): void;
}

/** One run through a scenario. It plays from memory, so that feedback never waits for storage. */
export function usePracticeRun(scenario: Scenario): PracticeRun {
  const dispatch = useAppDispatch();
  const { phone } = useDevice();
  const [session, setSession] = useState(() => dispatch(resumeOrStart(scenario)));
  const [isUnsaved, setIsUnsaved] = useState(false);
  // Two taps can land before a render, and the second must see the first.
  const latest = useRef(session);

  useEffect(() => void dispatch(recordSession(latest.current)), [dispatch]);

  async function record(changed: PracticeSession): Promise<void> {
    latest.current = changed;
    setSession(changed);
    setIsUnsaved(!(await dispatch(recordSession(changed))));
  }

  useLeaveGuard({
    active: session.state === 'in_progress',
    title: 'Leave this practice?',
    message: 'It will not count as done. You can start it again at any time.',
    leaveLabel: 'Leave',
    stayLabel: 'Keep practising',
    onLeave: () => void dispatch(recordSession(abandon(latest.current))),
  });

  useAppState({
    onReturn() {
      if (latest.current.state === 'in_progress' && !canResume(latest.current, new Date())) void record(abandon(latest.current));
    },
  });

  return {
    session,
    isUnsaved,
    answer(choiceIndex) {
      const answered = answerStep(latest.current, scenario, choiceIndex, new Date());
      if (answered === latest.current) return;
      phone.buzz(answered.score > latest.current.score ? 'safe' : 'risky');
      void record(answered);
    },
    next: () => void record(goToNextStep(latest.current)),
    saveAgain: () => void record(latest.current),
    restart: () => void record(dispatch(resumeOrStart(scenario))),
  };
}
