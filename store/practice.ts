import { nanoid } from '@reduxjs/toolkit';
import { abandon, withSession } from '../model/history';
import { canResume, startSession } from '../model/practice';
import type { PracticeSession } from '../model/records';
import type { Scenario } from '../model/scenarios';
import type { Thunk } from './appStore';
import { changeHistory } from './history';
import { selectOpenSession } from './selectors';

/** Writes the whole session each time, so that a write that failed is made good by the next. */
export const recordSession = (session: PracticeSession): Thunk<Promise<boolean>> =>
  changeHistory((history) => withSession(history, session));

export const resumeOrStart =
  (scenario: Scenario): Thunk<PracticeSession> =>
  (_dispatch, getState) => {
    const open = selectOpenSession(getState());
    const now = new Date();
    return open?.scenarioId === scenario.id && canResume(open, now) ? open : startSession(nanoid(), scenario, now);
  };

export const abandonStaleSession = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const open = selectOpenSession(getState());
  if (!open || canResume(open, new Date())) return;
  await dispatch(
    changeHistory((history) => ({ ...history, sessions: history.sessions.map((other) => (other.id === open.id ? abandon(other) : other)) }))
  );
};
