import { findMaxBy, getItemAt } from '../../collections/index.ts';
import { clamp, roundUpToMultiple, sumBy } from '../../math/index.ts';
import { changeMood, getEventEffect, listEventMoves, resolveEvent } from './household.ts';
import { WEEK_COUNT } from './level.ts';
import { getMoodValueCents, SKIPPED_NEED_PENALTY_CENTS } from './outcome.ts';
import { getOverdueCostCents, listLegalMoves } from './reducer.ts';
import type {
  EventMove,
  Household,
  JarAmounts,
  PaydayEvent,
  PaydayMove,
  PaydayObservation,
} from './state.ts';

const UNLIMITED_CENTS = 1_000_000;

interface WeekPlan {
  firstMove: EventMove;
  valueCents: number;
  finalHousehold: Household;
}

function getMoveCostCents(event: PaydayEvent, move: EventMove): number {
  if (move.type === 'skip' && event.jarId === 'needs')
    return getOverdueCostCents(event) + SKIPPED_NEED_PENALTY_CENTS;
  return getEventEffect(event, move).costCents;
}

/** Omits skips of payable needs and all but one backup jar, which bounds the search. */
function listCandidateMoves(household: Household, event: PaydayEvent): EventMove[] {
  const moves = listEventMoves(household, event).filter(
    (move, index, all) => move.type !== all[index - 1]?.type,
  );
  const paymentMoves = moves.filter((move) => move.type !== 'skip');
  return event.jarId === 'needs' && paymentMoves.length > 0 ? paymentMoves : moves;
}

/** Mood carries over, so the week's final mood is valued once for each remaining week. */
function planWeek(
  household: Household,
  events: readonly PaydayEvent[],
  remainingWeekCount: number,
): WeekPlan {
  const [event, ...laterEvents] = events;
  if (!event) {
    const valueCents = getMoodValueCents(household.mood) * remainingWeekCount;
    return { firstMove: { type: 'skip' }, valueCents, finalHousehold: household };
  }
  const plans = listCandidateMoves(household, event).map((move) => {
    const plan = planWeek(resolveEvent(household, event, move), laterEvents, remainingWeekCount);
    return {
      ...plan,
      firstMove: move,
      valueCents: plan.valueCents - getMoveCostCents(event, move),
    };
  });
  return findMaxBy(plans, (plan) => plan.valueCents);
}

function planWeekWithUnlimitedJars(observation: PaydayObservation, mood: number): WeekPlan {
  const jarsCents = { needs: UNLIMITED_CENTS, wants: UNLIMITED_CENTS, savings: 0 };
  return planWeek(
    { ...observation, jarsCents, mood },
    observation.pendingEvents,
    WEEK_COUNT - observation.weekIndex,
  );
}

function chooseSensibleWork(observation: PaydayObservation): PaydayMove {
  const { shiftCount } = findMaxBy(observation.level.shiftOptions, (option) => {
    const mood = changeMood(observation.mood, option.moodChange);
    return option.payCents + planWeekWithUnlimitedJars(observation, mood).valueCents;
  });
  return { type: 'work', shiftCount };
}

function chooseSensibleSplit(observation: PaydayObservation): PaydayMove {
  const { level, jarsCents, payCents } = observation;
  const unspentCents = planWeekWithUnlimitedJars(observation, observation.mood).finalHousehold
    .jarsCents;
  const bufferCents = observation.hasHiddenEvent
    ? sumBy(level.surprises, (event) => event.costCents) / level.surprises.length
    : 0;
  const missingNeedsCents = UNLIMITED_CENTS - unspentCents.needs + bufferCents - jarsCents.needs;
  const missingWantsCents = UNLIMITED_CENTS - unspentCents.wants - jarsCents.wants;
  const needs = clamp(roundUpToMultiple(missingNeedsCents, level.splitIncrementCents), 0, payCents);
  const wants = clamp(
    roundUpToMultiple(missingWantsCents, level.splitIncrementCents),
    0,
    payCents - needs,
  );
  return { type: 'split', amountsCents: { needs, wants, savings: payCents - needs - wants } };
}

export function chooseSensibleMove(observation: PaydayObservation): PaydayMove {
  if (observation.phase === 'work') return chooseSensibleWork(observation);
  if (observation.phase === 'split') return chooseSensibleSplit(observation);
  return planWeek(observation, observation.pendingEvents, WEEK_COUNT - observation.weekIndex)
    .firstMove;
}

/** The 50-30-20 split of this week's pay, to the nearest increment. */
export function getGuidelineSplit({ payCents, level }: PaydayObservation): JarAmounts {
  const incrementCount = payCents / level.splitIncrementCents;
  const needs = Math.round(incrementCount * 0.5) * level.splitIncrementCents;
  const savings = Math.round(incrementCount * 0.2) * level.splitIncrementCents;
  return { needs, wants: payCents - needs - savings, savings };
}

/** Puts all pay in the wants jar and pays for every event while the money lasts. */
export function chooseBadHabitMove(observation: PaydayObservation): PaydayMove {
  if (observation.phase === 'split') {
    return { type: 'split', amountsCents: { needs: 0, wants: observation.payCents, savings: 0 } };
  }
  return getItemAt(listLegalMoves(observation), 0);
}

export function chooseIdleMove(observation: PaydayObservation): PaydayMove {
  return observation.phase === 'event' ? { type: 'skip' } : chooseBadHabitMove(observation);
}
