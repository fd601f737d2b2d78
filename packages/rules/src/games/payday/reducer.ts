import { createRange, getItemAt } from '../../collections/index.ts';
import { roundUpToMultiple } from '../../math/index.ts';
import { createRandom } from '../../random/index.ts';
import { changeMood, listEventMoves, resolveEvent } from './household.ts';
import { WEEK_COUNT, type EventDefinition, type PaydayLevel } from './level.ts';
import type {
  DealtWeek,
  EventMove,
  JarAmounts,
  PaydayEvent,
  PaydayMove,
  PaydayObservation,
  PaydayState,
} from './state.ts';

export const WEEKLY_MOOD_COST = 2;
export const SAVINGS_BONUS_PERCENT = 10;
const IMPULSE_SPEND_PERCENT = 50;
const LATE_FEE_PERCENT = 50;

function getWholeDollarPercent(cents: number, percent: number): number {
  return Math.floor((cents * percent) / 10_000) * 100;
}

export function getOverdueCostCents(event: PaydayEvent): number {
  return event.costCents + roundUpToMultiple((event.costCents * LATE_FEE_PERCENT) / 100, 100);
}

function createEvents(
  definitions: readonly EventDefinition[],
  jarId: PaydayEvent['jarId'],
): PaydayEvent[] {
  return definitions.map((definition) => ({ ...definition, jarId, isOverdue: false }));
}

function dealWeeks(level: PaydayLevel, seed: number): DealtWeek[] {
  const random = createRandom(seed);
  const needs = random.shuffleItems(createEvents(level.needs, 'needs'));
  const wants = random.shuffleItems(createEvents(level.wants, 'wants'));
  const surprises = random.shuffleItems(createEvents(level.surprises, 'needs'));
  return createRange(WEEK_COUNT).map((weekIndex) => {
    const events = random.shuffleItems([
      ...needs.splice(0, level.needsPerWeek),
      ...wants.splice(0, level.wantsPerWeek),
    ]);
    if (level.monthlyBill && weekIndex === WEEK_COUNT - 1) {
      return {
        events: [...events, ...createEvents([level.monthlyBill], 'needs')],
        hiddenEvent: undefined,
      };
    }
    return { events, hiddenEvent: surprises[weekIndex] };
  });
}

function applyWork(state: PaydayState, shiftCount: number): PaydayState {
  const option = state.level.shiftOptions.find((candidate) => candidate.shiftCount === shiftCount);
  if (!option) throw new RangeError(`shiftCount ${shiftCount} is not in shiftOptions`);
  return {
    ...state,
    phase: 'split',
    payCents: option.payCents,
    mood: changeMood(state.mood, option.moodChange),
  };
}

function startWeek(state: PaydayState, weekIndex: number): PaydayState {
  const { events, hiddenEvent } = getItemAt(state.dealtWeeks, weekIndex);
  const { shiftOptions } = state.level;
  const nextState: PaydayState = {
    ...state,
    phase: 'work',
    weekIndex,
    pendingEvents: [...state.overdueEvents, ...events],
    hasHiddenEvent: hiddenEvent !== undefined,
    overdueEvents: [],
  };
  return shiftOptions.length > 1
    ? nextState
    : applyWork(nextState, getItemAt(shiftOptions, 0).shiftCount);
}

function endWeek(state: PaydayState): PaydayState {
  const { needs, wants, savings } = state.jarsCents;
  const savingsBonusCents = getWholeDollarPercent(savings, SAVINGS_BONUS_PERCENT);
  const impulseSpendCents = getWholeDollarPercent(wants, IMPULSE_SPEND_PERCENT);
  const savingsCents = savings + savingsBonusCents;
  const nextState: PaydayState = {
    ...state,
    jarsCents: { needs, wants: wants - impulseSpendCents, savings: savingsCents },
    weekSummaries: [
      ...state.weekSummaries,
      { mood: state.mood, savingsCents, savingsBonusCents, impulseSpendCents },
    ],
  };
  if (state.weekIndex === WEEK_COUNT - 1) return { ...nextState, phase: 'finished' };
  return startWeek(
    { ...nextState, mood: changeMood(state.mood, -WEEKLY_MOOD_COST) },
    state.weekIndex + 1,
  );
}

function applySplit(state: PaydayState, amountsCents: JarAmounts): PaydayState {
  const { needs, wants, savings } = state.jarsCents;
  return {
    ...state,
    phase: 'event',
    jarsCents: {
      needs: needs + amountsCents.needs,
      wants: wants + amountsCents.wants,
      savings: savings + amountsCents.savings,
    },
  };
}

function applyEventMove(state: PaydayState, move: EventMove): PaydayState {
  const event = getItemAt(state.pendingEvents, 0);
  const nextState = {
    ...state,
    ...resolveEvent(state, event, move),
    pendingEvents: state.pendingEvents.slice(1),
  };
  if (move.type === 'skip' && event.jarId === 'needs') {
    const overdueEvent = {
      ...event,
      costCents: getOverdueCostCents(event),
      swap: undefined,
      isOverdue: true,
    };
    nextState.overdueEvents = [...state.overdueEvents, overdueEvent];
  }
  if (nextState.pendingEvents.length > 0) return nextState;

  const { hiddenEvent } = getItemAt(state.dealtWeeks, state.weekIndex);
  if (state.hasHiddenEvent && hiddenEvent)
    return { ...nextState, pendingEvents: [hiddenEvent], hasHiddenEvent: false };
  return endWeek(nextState);
}

export function createInitialState(level: PaydayLevel, seed: number): PaydayState {
  const emptyState: PaydayState = {
    level,
    dealtWeeks: dealWeeks(level, seed),
    phase: 'work',
    weekIndex: 0,
    payCents: 0,
    jarsCents: { needs: 0, wants: 0, savings: 0 },
    mood: level.initialMood,
    skippedNeedCount: 0,
    transferCount: 0,
    pendingEvents: [],
    hasHiddenEvent: false,
    overdueEvents: [],
    weekSummaries: [],
  };
  return startWeek(emptyState, 0);
}

export function applyMove(state: PaydayState, move: PaydayMove): PaydayState {
  if (move.type === 'work') return applyWork(state, move.shiftCount);
  if (move.type === 'split') return applySplit(state, move.amountsCents);
  return applyEventMove(state, move);
}

function listSplitMoves({ level, payCents }: PaydayObservation): PaydayMove[] {
  const moves: PaydayMove[] = [];
  for (let needs = 0; needs <= payCents; needs += level.splitIncrementCents) {
    for (let wants = 0; needs + wants <= payCents; wants += level.splitIncrementCents) {
      moves.push({
        type: 'split',
        amountsCents: { needs, wants, savings: payCents - needs - wants },
      });
    }
  }
  return moves;
}

export function listLegalMoves(observation: PaydayObservation): PaydayMove[] {
  switch (observation.phase) {
    case 'work':
      return observation.level.shiftOptions.map(({ shiftCount }) => ({ type: 'work', shiftCount }));
    case 'split':
      return listSplitMoves(observation);
    case 'event':
      return listEventMoves(observation, getItemAt(observation.pendingEvents, 0));
    case 'finished':
      return [];
  }
}
