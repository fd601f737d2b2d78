import { clamp } from '../../math/index.ts';
import { MAX_TRUST, type RelativeId } from './level.ts';
import type { KitchenTableCounts, KitchenTableState, Relative } from './state.ts';

export function updateRelative(
  state: KitchenTableState,
  relativeId: RelativeId,
  changes: Partial<Relative>,
): KitchenTableState {
  const relative = { ...state.relatives[relativeId], ...changes };
  return { ...state, relatives: { ...state.relatives, [relativeId]: relative } };
}

export function changeTrust(
  state: KitchenTableState,
  relativeId: RelativeId,
  trustChange: number,
): KitchenTableState {
  const trust = clamp(state.relatives[relativeId].trust + trustChange, 0, MAX_TRUST);
  return updateRelative(state, relativeId, { trust });
}

export function incrementCount(
  state: KitchenTableState,
  name: keyof KitchenTableCounts,
): KitchenTableState {
  return { ...state, counts: { ...state.counts, [name]: state.counts[name] + 1 } };
}
