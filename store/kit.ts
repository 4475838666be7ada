import type { Billing, Purchase } from '../services/interfaces/Billing';
import type { Thunk } from './appStore';
import { changeHousehold } from './household';
import { startErrand } from './lock';
import { visitChanged } from './slices';

export type KitResult = 'unlocked' | 'cancelled' | 'failed' | 'nothingToRestore' | 'unreachable' | 'notSaved';

/** Only a purchase is ever stored: `pending` is not, and no answer from the store takes an unlock away. */
const askStore =
  (ask: (billing: Billing) => Promise<Purchase | { result: 'nothingToRestore' }>): Thunk<Promise<KitResult>> =>
  async (dispatch, _getState, { device }) => {
    dispatch(startErrand());
    dispatch(visitChanged({ purchasePending: true }));
    try {
      const answer = await ask(device.billing);
      if (answer.result !== 'purchased') return answer.result;
      const entitlement = { familyKit: true, purchaseToken: answer.purchaseToken, verifiedAt: new Date().toISOString() };
      return (await dispatch(changeHousehold((household) => ({ ...household, entitlement })))) ? 'unlocked' : 'notSaved';
    } catch {
      return 'unreachable';
    } finally {
      dispatch(visitChanged({ purchasePending: false }));
    }
  };

export const buyKit = (): Thunk<Promise<KitResult>> => askStore((billing) => billing.buy());

export const restoreKit = (): Thunk<Promise<KitResult>> =>
  askStore(async (billing) => {
    const owned = await billing.restore();
    return owned ? { result: 'purchased', ...owned } : { result: 'nothingToRestore' };
  });
