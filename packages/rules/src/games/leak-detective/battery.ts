import { sumBy } from '../../math/index.ts';
import { getDealtCase } from './actions.ts';
import type { Charge, LeakDetectiveState } from './state.ts';

export const WRONG_GUESS_BATTERY_COST = 2;
const LEAK_PERCENT = 10;

/** The loss for each unit of battery used. */
export function getLeakCents(charge: Charge): number {
  return charge.isLeaking ? (charge.amountCents * LEAK_PERCENT) / 100 : 0;
}

function expirePurchase(state: LeakDetectiveState): LeakDetectiveState {
  const { pendingPurchase, battery } = state;
  if (!pendingPurchase || battery > Math.max(0, pendingPurchase.expiryBattery)) return state;
  return {
    ...state,
    pendingPurchase: null,
    forgottenPurchaseCount: state.forgottenPurchaseCount + 1,
  };
}

function startPurchase(state: LeakDetectiveState): LeakDetectiveState {
  const purchase = getDealtCase(state).purchases.find(
    ({ startBattery }) => startBattery === state.battery,
  );
  if (!purchase) return state;
  return {
    ...state,
    pendingPurchase: purchase,
    spentCents: state.spentCents + purchase.amountCents,
  };
}

/** The battery is the game's clock: each unit applies the leaks and advances the cash purchases. */
export function consumeBattery(state: LeakDetectiveState, unitCount: number): LeakDetectiveState {
  if (unitCount === 0 || state.battery === 0) return state;
  const nextState = {
    ...state,
    battery: state.battery - 1,
    lostCents: state.lostCents + sumBy(state.charges, getLeakCents),
  };
  return consumeBattery(expirePurchase(startPurchase(nextState)), unitCount - 1);
}
