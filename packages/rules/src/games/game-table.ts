import type { UnknownGameRules } from './game-rules.ts';
import { paydayRules } from './payday/index.ts';

const gameRulesById = {
  payday: paydayRules,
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
