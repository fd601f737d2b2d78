import type { GameId, MoveOf, ObservationOf } from '@money-quests/rules/games';
import { debtHydraView } from './debt-hydra/debt-hydra-view';
import type { GameView } from './game-view';
import { paydayView } from './payday/payday-view';
import { theDealView } from './the-deal/the-deal-view';

const GAME_VIEWS: { [Id in GameId]: GameView<ObservationOf<Id>, MoveOf<Id>> } = {
  payday: paydayView,
  'the-deal': theDealView,
  'debt-hydra': debtHydraView,
};

/** The table's type guarantees that the view matches the rules of the same `gameId`. */
export function getGameView(gameId: GameId): GameView<unknown, unknown> {
  return GAME_VIEWS[gameId] as GameView<unknown, unknown>;
}
