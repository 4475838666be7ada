import { nanoid } from '@reduxjs/toolkit';
import type { SaveResult } from '../model/freeText';
import { checkPlan, type PlanDraft } from '../model/planForm';
import type { Thunk } from './appStore';
import { changeHousehold } from './household';

export const savePlan =
  (draft: PlanDraft): Thunk<Promise<SaveResult<keyof PlanDraft>>> =>
  async (dispatch) => {
    const now = new Date();
    const checked = checkPlan(draft, now);
    if (!checked.ok) return checked.problems;
    const saved = await dispatch(
      changeHousehold((household) => {
        const { id = nanoid(), createdAt = now.toISOString() } = household.plan ?? {};
        return { ...household, plan: { ...checked.value, id, createdAt, updatedAt: now.toISOString() } };
      })
    );
    return saved ? 'saved' : 'notSaved';
  };
