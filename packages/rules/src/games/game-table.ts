import type { UnknownGameRules } from './game-rules.ts';
import { debtHydraRules } from './debt-hydra/index.ts';
import { kitchenTableRules } from './kitchen-table/index.ts';
import { futureMeRules } from './future-me/index.ts';
import { marketStallRules } from './market-stall/index.ts';
import { leakDetectiveRules } from './leak-detective/index.ts';
import { paydayRules } from './payday/index.ts';
import { stormSeasonRules } from './storm-season/index.ts';
import { theDealRules } from './the-deal/index.ts';

const gameRulesById = {
  payday: paydayRules,
  'the-deal': theDealRules,
  'debt-hydra': debtHydraRules,
  'kitchen-table': kitchenTableRules,
  'storm-season': stormSeasonRules,
  'market-stall': marketStallRules,
  'future-me': futureMeRules,
  'leak-detective': leakDetectiveRules,
};

export type GameId = keyof typeof gameRulesById;

export type ObservationOf<Id extends GameId> = ReturnType<
  (typeof gameRulesById)[Id]['getObservation']
>;
export type MoveOf<Id extends GameId> = ReturnType<
  (typeof gameRulesById)[Id]['chooseSensibleMove']
>;

export const GAME_RULES: Record<GameId, UnknownGameRules> = gameRulesById;
export const GAME_IDS = Object.keys(GAME_RULES) as GameId[];
