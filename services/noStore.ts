import { STORE_UNAVAILABLE } from '../content/guidance';
import type { Billing } from './interfaces/Billing';

const unreachable = (): Promise<never> => Promise.reject(new Error(STORE_UNAVAILABLE));

/** What a release uses until a real store is connected. It never unlocks. */
export const noStore: Billing = { getProduct: unreachable, buy: unreachable, restore: unreachable };
