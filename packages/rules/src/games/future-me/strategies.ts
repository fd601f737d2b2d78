import { findMaxBy, getItemAt } from '../../collections/index.ts';
import { getSavingsCents } from './accounts.ts';
import { getEventEffect, getPocketSmileChange, listEventMoves } from './events.ts';
import { MONTH_COUNT, MONTHS_PER_PERIOD, type FutureMeEvent } from './level.ts';
import { countFundedGoals, projectGoals } from './projection.ts';
import { EMPTY_RULE, listSavingRules, MAX_SAVING_PERCENT } from './saving-rules.ts';
import type { EventMove, FutureMeMove, FutureMeObservation, SavingRule } from './state.ts';

export const SMILE_VALUE_CENTS = 1500;
/** Exceeds the value of any event, so that funded goals always take priority. */
const FUNDED_GOAL_VALUE_CENTS = 100_000;

/** Returns the smallest rule that funds every goal with the buffer, or else the most goals. */
export function chooseSensibleRule(observation: FutureMeObservation): SavingRule {
  const { level } = observation;
  const rules = listSavingRules(level);
  const bufferedRule = rules.find((rule) =>
    projectGoals(observation, rule).every(({ surplusCents }) => surplusCents >= level.bufferCents),
  );
  return (
    bufferedRule ?? findMaxBy(rules, (rule) => countFundedGoals(projectGoals(observation, rule)))
  );
}

/** Keeps goals funded first. It then spends savings only where smiles are cheap. */
function chooseSensibleEventMove(
  observation: FutureMeObservation,
  event: FutureMeEvent,
): EventMove {
  const { balancesCents, rule } = observation;
  // findMaxBy returns the first maximum, so a purchase that gains nothing loses to `skip`.
  const moves = listEventMoves(observation, event).sort(
    (left, right) => Number(right.type === 'skip') - Number(left.type === 'skip'),
  );
  return findMaxBy(moves, (move) => {
    const effect = getEventEffect(balancesCents, event, move);
    const smileChange = effect.smileChange + getPocketSmileChange(balancesCents, effect);
    const fundedGoalCount = countFundedGoals(projectGoals(observation, rule, effect.balancesCents));
    return (
      fundedGoalCount * FUNDED_GOAL_VALUE_CENTS +
      smileChange * SMILE_VALUE_CENTS +
      getSavingsCents(effect.balancesCents)
    );
  });
}

export function chooseSensibleMove(observation: FutureMeObservation): FutureMeMove {
  const { pendingEvent } = observation;
  if (pendingEvent) return chooseSensibleEventMove(observation, pendingEvent);
  return { type: 'setRule', rule: chooseSensibleRule(observation) };
}

/** Spends on every event and postpones all saving until the last period. */
export function chooseBadHabitMove(observation: FutureMeObservation): FutureMeMove {
  const { pendingEvent, monthIndex } = observation;
  if (pendingEvent) return getItemAt(listEventMoves(observation, pendingEvent), 0);
  if (monthIndex < MONTH_COUNT - MONTHS_PER_PERIOD) return { type: 'setRule', rule: EMPTY_RULE };
  return { type: 'setRule', rule: { easyPercent: MAX_SAVING_PERCENT, lockedPercent: 0 } };
}

export function chooseIdleMove({ pendingEvent, rule }: FutureMeObservation): FutureMeMove {
  if (!pendingEvent) return { type: 'setRule', rule };
  if (pendingEvent.kind === 'windfall') return { type: 'transact', accountId: 'pocket' };
  return { type: 'skip' };
}
