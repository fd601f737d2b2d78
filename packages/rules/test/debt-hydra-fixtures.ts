import { debtHydraRules, type HydraMove, type HydraState } from '../src/games/debt-hydra/index.ts';

export function createDebt(
  id: string,
  balanceCents: number,
  aprBasisPoints: number,
  overrides = {},
) {
  return {
    id,
    balanceOptionsCents: [balanceCents],
    aprOptionsBasisPoints: [aprBasisPoints],
    minimumCents: 2000,
    ...overrides,
  };
}

function createEvent(fields = {}) {
  return { speaker: 'kofi', expression: 'neutral', text: 'Text', ...fields };
}

export function scheduleEvent(monthNumber: number, fields: object) {
  return { scheduledEvents: [{ monthNumbers: [monthNumber], events: [createEvent(fields)] }] };
}

/** Four months of $100, against a $420 card at 36% and a $220 phone plan at 12%. */
export function createState(levelOverrides = {}): HydraState {
  const level = debtHydraRules.levelSchema.parse({
    number: 2,
    scoreRange: 10_000,
    monthCount: 4,
    monthlyIncomeCents: 10_000,
    lateFeeCents: 500,
    debts: [createDebt('card', 42_000, 3600), createDebt('phone', 22_000, 1200)],
    scheduledEvents: [],
    otherEvents: Array.from({ length: 4 }, () => createEvent()),
    ...levelOverrides,
  });
  return debtHydraRules.createInitialState(level, 1);
}

export function applyMoves(state: HydraState, ...moves: HydraMove[]): HydraState {
  return moves.reduce(debtHydraRules.applyMove, state);
}
