import { getItemAt, getItemById } from '../../collections/index.ts';
import { createRandom, type Random } from '../../random/index.ts';
import {
  canDeferDebt,
  canPayMinimums,
  getPaymentCents,
  getRefinanceTarget,
  getTotalBalanceCents,
  refinanceDebt,
} from './debts.ts';
import type { DebtDefinition, HydraLevel, MonthEvent } from './level.ts';
import { endMonth, startMonth } from './months.ts';
import { findMisconceptionId } from './outcome.ts';
import type { Debt, HydraMove, HydraObservation, HydraState } from './state.ts';

function generateEvents(level: HydraLevel, random: Random): MonthEvent[] {
  const events = random.shuffleItems(level.otherEvents);
  const scheduledEvents = level.scheduledEvents
    .map((entry) => ({
      monthNumber: random.pickItem(entry.monthNumbers),
      event: random.pickItem(entry.events),
    }))
    .sort((left, right) => left.monthNumber - right.monthNumber);
  for (const { monthNumber, event } of scheduledEvents) events.splice(monthNumber - 1, 0, event);
  return events.slice(0, level.monthCount);
}

function generateDebt(
  { balanceOptionsCents, aprOptionsBasisPoints, ...definition }: DebtDefinition,
  random: Random,
): Debt {
  return {
    ...definition,
    balanceCents: random.pickItem(balanceOptionsCents),
    aprBasisPoints: random.pickItem(aprOptionsBasisPoints),
    dueCents: 0,
    isDeferred: false,
  };
}

export function createInitialState(level: HydraLevel, seed: number): HydraState {
  const random = createRandom(seed);
  const events = generateEvents(level, random);
  const emptyState: HydraState = {
    level,
    events,
    phase: 'payment',
    monthNumber: 1,
    event: getItemAt(events, 0),
    nextBill: undefined,
    cashCents: 0,
    debts: random.shuffleItems(level.debts).map((definition) => generateDebt(definition, random)),
    charges: [],
    remainingDeferralCount: level.deferralCount,
    monthMoveCount: 0,
    misconceptionEvidence: [],
  };
  return startMonth(emptyState, 1);
}

function replaceDebt(state: HydraState, nextDebt: Debt): HydraState {
  return {
    ...state,
    debts: state.debts.map((debt) => (debt.id === nextDebt.id ? nextDebt : debt)),
  };
}

function payDebt(state: HydraState, debt: Debt, paymentCents: number): HydraState {
  const balanceCents = debt.balanceCents - paymentCents;
  const dueCents = Math.max(0, debt.dueCents - paymentCents);
  const nextState = {
    ...replaceDebt(state, { ...debt, balanceCents, dueCents }),
    cashCents: state.cashCents - paymentCents,
    monthMoveCount: state.monthMoveCount + 1,
  };
  return getTotalBalanceCents(nextState) === 0 ? { ...nextState, phase: 'finished' } : nextState;
}

function payMinimums(state: HydraState): HydraState {
  return state.debts.reduce((nextState, debt) => payDebt(nextState, debt, debt.dueCents), state);
}

function deferDebt(state: HydraState, debt: Debt): HydraState {
  return {
    ...replaceDebt(state, { ...debt, dueCents: 0, isDeferred: true }),
    remainingDeferralCount: state.remainingDeferralCount - 1,
    monthMoveCount: state.monthMoveCount + 1,
  };
}

function acceptRefinance(state: HydraState): HydraState {
  const terms = state.event.refinance;
  if (!terms) throw new RangeError(`month ${state.monthNumber} has no refinance offer`);
  const debt = getRefinanceTarget(state);
  return {
    ...replaceDebt(state, refinanceDebt(debt, terms)),
    phase: 'payment',
    charges: [
      ...state.charges,
      { type: 'refinanceFee', debtId: debt.id, amountCents: terms.feeCents },
    ],
  };
}

function recordMisconception(state: HydraState, move: HydraMove): HydraState {
  const misconceptionId = findMisconceptionId(state, move);
  if (!misconceptionId) return state;
  return { ...state, misconceptionEvidence: [...state.misconceptionEvidence, misconceptionId] };
}

export function applyMove(previousState: HydraState, move: HydraMove): HydraState {
  const state = recordMisconception(previousState, move);
  switch (move.type) {
    case 'pay': {
      const debt = getItemById(state.debts, move.debtId);
      return payDebt(state, debt, getPaymentCents(state, debt));
    }
    case 'payMinimums':
      return payMinimums(state);
    case 'defer':
      return deferDebt(state, getItemById(state.debts, move.debtId));
    case 'acceptRefinance':
      return acceptRefinance(state);
    case 'declineRefinance':
      return { ...state, phase: 'payment' };
    case 'endMonth':
      return endMonth(state);
  }
}

export function listLegalMoves(observation: HydraObservation): HydraMove[] {
  if (observation.phase === 'finished') return [];
  if (observation.phase === 'refinance')
    return [{ type: 'acceptRefinance' }, { type: 'declineRefinance' }];
  const moves: HydraMove[] = [{ type: 'endMonth' }];
  if (canPayMinimums(observation)) moves.push({ type: 'payMinimums' });
  for (const debt of observation.debts) {
    if (getPaymentCents(observation, debt) > 0) moves.push({ type: 'pay', debtId: debt.id });
    if (canDeferDebt(observation, debt)) moves.push({ type: 'defer', debtId: debt.id });
  }
  return moves;
}
