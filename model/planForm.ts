import { DEFAULT_STEPS } from '../content/guidance';
import { toCalendarDay } from './dates';
import { type Checked, findTextProblem, hasProblems } from './freeText';
import { STARTING_PLAN } from './household';
import { LIMITS, NEVER_DOS, type Plan } from './records';
import { onOneLine, tidyText } from './text';

export type PlanDraft = typeof STARTING_PLAN;

export function draftFromPlan(plan: Plan | null): PlanDraft {
  if (!plan) return STARTING_PLAN;
  const { id: _id, createdAt: _createdAt, updatedAt: _updatedAt, ...draft } = plan;
  return draft;
}

export function checkPlan(draft: PlanDraft, now: Date): Checked<PlanDraft, keyof PlanDraft> {
  const value: PlanDraft = {
    ...draft,
    householdLabel: onOneLine(draft.householdLabel),
    pauseText: tidyText(draft.pauseText) || DEFAULT_STEPS.pauseText,
    verifyText: tidyText(draft.verifyText) || DEFAULT_STEPS.verifyText,
    callbackText: tidyText(draft.callbackText) || DEFAULT_STEPS.callbackText,
    neverDo: NEVER_DOS.filter((rule) => draft.neverDo.includes(rule)),
  };
  const problems = {
    householdLabel: findTextProblem(value.householdLabel, LIMITS.householdLabel, 'Enter a household name, such as "Mum and Dad".'),
    phraseAgreedOn: findDateProblem(value.phraseAgreedOn, now),
    pauseText: findTextProblem(value.pauseText, LIMITS.step),
    verifyText: findTextProblem(value.verifyText, LIMITS.step),
    callbackText: findTextProblem(value.callbackText, LIMITS.step),
  };
  return hasProblems(problems) ? { ok: false, problems } : { ok: true, value };
}

function findDateProblem(day: string | null, now: Date): string | undefined {
  if (day === null) return undefined;
  // A browser's date box allows years of five and six digits, and "27" as the year 0027.
  if (day.length > 10 || day > toCalendarDay(now)) return 'The date cannot be in the future.';
  return day < '1900' ? 'Enter the year in full, with four digits.' : undefined;
}
