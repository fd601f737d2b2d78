import { clamp } from '../../math/index.ts';
import { MAX_MOOD } from './level.ts';
import { JAR_IDS, type EventMove, type Household, type PaydayEvent } from './state.ts';

const TRANSFER_MOOD_COST = 1;
const SKIPPED_NEED_MOOD_COST = 1;

export interface EventEffect {
  costCents: number;
  moodChange: number;
}

export function changeMood(mood: number, moodChange: number): number {
  return clamp(mood + moodChange, 0, MAX_MOOD);
}

export function getEventEffect(event: PaydayEvent, move: EventMove): EventEffect {
  if (move.type === 'skip') {
    return { costCents: 0, moodChange: event.jarId === 'needs' ? -SKIPPED_NEED_MOOD_COST : 0 };
  }
  const { costCents, moodChange } = move.type === 'swap' && event.swap ? event.swap : event;
  return { costCents, moodChange: moodChange - (move.backupJarId ? TRANSFER_MOOD_COST : 0) };
}

function listPaymentMoves(
  { jarsCents }: Household,
  event: PaydayEvent,
  type: 'pay' | 'swap',
): EventMove[] {
  const { costCents } = getEventEffect(event, { type, backupJarId: null });
  const shortfallCents = costCents - jarsCents[event.jarId];
  if (shortfallCents <= 0) return [{ type, backupJarId: null }];
  return JAR_IDS.filter((jarId) => jarId !== event.jarId && jarsCents[jarId] >= shortfallCents).map(
    (backupJarId) => ({ type, backupJarId }),
  );
}

export function listEventMoves(household: Household, event: PaydayEvent): EventMove[] {
  return [
    ...listPaymentMoves(household, event, 'pay'),
    ...(event.swap ? listPaymentMoves(household, event, 'swap') : []),
    { type: 'skip' },
  ];
}

export function resolveEvent(household: Household, event: PaydayEvent, move: EventMove): Household {
  const { costCents, moodChange } = getEventEffect(event, move);
  const backupJarId = move.type === 'skip' ? null : move.backupJarId;
  const isSkippedNeed = move.type === 'skip' && event.jarId === 'needs';

  const jarsCents = { ...household.jarsCents };
  const ownJarCents = Math.min(costCents, jarsCents[event.jarId]);
  jarsCents[event.jarId] -= ownJarCents;
  if (backupJarId) jarsCents[backupJarId] -= costCents - ownJarCents;

  return {
    jarsCents,
    mood: changeMood(household.mood, moodChange),
    skippedNeedCount: household.skippedNeedCount + (isSkippedNeed ? 1 : 0),
    transferCount: household.transferCount + (backupJarId ? 1 : 0),
  };
}
