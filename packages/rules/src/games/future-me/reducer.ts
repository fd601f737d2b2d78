import { createRange, getItemAt } from '../../collections/index.ts';
import { createRandom } from '../../random/index.ts';
import { countPocketSmiles, depositPay, settleMonth } from './accounts.ts';
import { getEventEffect, listEventMoves } from './events.ts';
import { MONTH_COUNT, MONTHS_PER_PERIOD, type FutureMeLevel } from './level.ts';
import { EMPTY_RULE, listSavingRules } from './saving-rules.ts';
import type {
  EventMove,
  FutureMeMove,
  FutureMeObservation,
  FutureMeState,
  Snapshot,
} from './state.ts';

export function createInitialState(level: FutureMeLevel, seed: number): FutureMeState {
  const random = createRandom(seed);
  const events = random.shuffleItems(level.events);
  return {
    level,
    phase: 'rule',
    monthIndex: 0,
    payCentsByMonth: random
      .shuffleItems(level.payCentsByPeriod)
      .flatMap((periodPayCents) => random.shuffleItems(periodPayCents)),
    goals: level.goalOptions.map((options) => ({
      ...random.pickItem(options),
      status: 'pending',
      shortfallCents: 0,
    })),
    rule: EMPTY_RULE,
    balancesCents: { pocket: 0, easy: 0, locked: 0 },
    pendingEvent: null,
    planChange: null,
    presentSmileCount: 0,
    interestCents: 0,
    leakedCents: 0,
    feeCents: 0,
    snapshots: [],
    newSnapshotCount: 0,
    eventsByMonth: createRange(MONTH_COUNT).map(
      (monthIndex) => events[level.eventMonthIndexes.indexOf(monthIndex)] ?? null,
    ),
    dealtPlanChanges: random.shuffleItems(level.planChanges),
  };
}

function appendSnapshot(state: FutureMeState, stage: Snapshot['stage']): FutureMeState {
  const { monthIndex, balancesCents, presentSmileCount, goals } = state;
  return {
    ...state,
    snapshots: [...state.snapshots, { monthIndex, stage, balancesCents, presentSmileCount, goals }],
    newSnapshotCount: state.newSnapshotCount + 1,
  };
}

function startPeriod(state: FutureMeState): FutureMeState {
  const planChange = state.dealtPlanChanges[state.monthIndex / MONTHS_PER_PERIOD - 1];
  if (!planChange) return { ...state, phase: 'rule', planChange: null };
  const lastGoal = getItemAt(state.goals, -1);
  return {
    ...state,
    phase: 'rule',
    planChange,
    payCentsByMonth: state.payCentsByMonth.map((payCents, monthIndex) =>
      monthIndex < state.monthIndex ? payCents : Math.max(0, payCents + planChange.payChangeCents),
    ),
    goals: [
      ...state.goals.slice(0, -1),
      { ...lastGoal, costCents: lastGoal.costCents + planChange.costChangeCents },
    ],
  };
}

/** Deposits the pay, then runs on until the next decision or the end of the game. */
function startMonth(state: FutureMeState): FutureMeState {
  const payCents = getItemAt(state.payCentsByMonth, state.monthIndex);
  const balancesCents = depositPay(state.balancesCents, payCents, state.rule);
  const nextState = appendSnapshot({ ...state, balancesCents }, 'payday');
  const pendingEvent = state.eventsByMonth[state.monthIndex];
  return pendingEvent ? { ...nextState, phase: 'event', pendingEvent } : endMonth(nextState);
}

function endMonth(state: FutureMeState): FutureMeState {
  const dueGoal = state.goals.find((goal) => goal.dueMonthIndex === state.monthIndex);
  const settlement = settleMonth(state.level, state.monthIndex, state.balancesCents, dueGoal);
  const shortfallCents = Math.max(0, -settlement.surplusCents);
  const status = shortfallCents === 0 ? 'met' : 'missed';
  const settledState = appendSnapshot(
    {
      ...state,
      balancesCents: settlement.balancesCents,
      goals: state.goals.map((goal) =>
        goal === dueGoal ? { ...goal, status, shortfallCents } : goal,
      ),
      presentSmileCount: state.presentSmileCount + countPocketSmiles(state.balancesCents.pocket),
      interestCents: state.interestCents + settlement.interestCents,
      leakedCents: state.leakedCents + settlement.leakedCents,
    },
    'monthEnd',
  );
  const monthIndex = state.monthIndex + 1;
  if (monthIndex === MONTH_COUNT) return { ...settledState, phase: 'finished' };
  const nextState = { ...settledState, monthIndex };
  return monthIndex % MONTHS_PER_PERIOD === 0 ? startPeriod(nextState) : startMonth(nextState);
}

function applyEventMove(state: FutureMeState, move: EventMove): FutureMeState {
  if (!state.pendingEvent) throw new RangeError(`move "${move.type}" requires a pendingEvent`);
  const effect = getEventEffect(state.balancesCents, state.pendingEvent, move);
  return endMonth({
    ...state,
    pendingEvent: null,
    balancesCents: effect.balancesCents,
    presentSmileCount: state.presentSmileCount + effect.smileChange,
    feeCents: state.feeCents + effect.feeCents,
  });
}

export function applyMove(previousState: FutureMeState, move: FutureMeMove): FutureMeState {
  const state = { ...previousState, newSnapshotCount: 0 };
  if (move.type === 'setRule') return startMonth({ ...state, rule: move.rule });
  return applyEventMove(state, move);
}

export function listLegalMoves(observation: FutureMeObservation): FutureMeMove[] {
  if (observation.phase === 'finished') return [];
  if (observation.pendingEvent) return listEventMoves(observation, observation.pendingEvent);
  return listSavingRules(observation.level).map((rule) => ({ type: 'setRule', rule }));
}
