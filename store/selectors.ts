import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { summarise } from '../model/history';
import type { AppSettings, Plan, PracticeSession, ReminderSetting, Summary, TrustedContact } from '../model/records';
import type { RootState } from './appStore';

export const selectPlan = (state: RootState): Plan | null => state.household.value.plan;
export const selectContacts = (state: RootState): TrustedContact[] => state.household.value.contacts;
export const selectReminder = (state: RootState): ReminderSetting => state.household.value.reminder;
export const selectSettings = (state: RootState): AppSettings => state.household.value.settings;

export const selectHasStarted = (state: RootState): boolean => selectSettings(state).onboarded || state.visit.startTapped;
export const selectIsLocked = (state: RootState): boolean => selectSettings(state).appLockEnabled && !state.visit.authenticated;

export function selectKit({ household, visit }: RootState): 'locked' | 'pending' | 'unlocked' {
  if (household.value.entitlement.familyKit) return 'unlocked';
  return visit.purchasePending ? 'pending' : 'locked';
}

/** Stays the same object until it changes, so that each answer does not redraw the screens behind the player. */
export const selectSummary = createSelector([(state: RootState) => state.history.value], (history) => summarise(history.earlier, history), {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: (one: Summary, other: Summary) => JSON.stringify(one) === JSON.stringify(other) },
});

export const selectOpenSession = (state: RootState): PracticeSession | undefined =>
  state.history.value.sessions.find((session) => session.state === 'in_progress');
