import type { GameId, MoveOf, ObservationOf } from '@money-quests/rules/games';
import type { GameView } from './game-view';
import { paydayView } from './payday/payday-view';

const GAME_VIEWS: { [Id in GameId]: GameView<ObservationOf<Id>, MoveOf<Id>> } = {
  payday: paydayView,
};

/** The table's type guarantees that the view matches the rules of the same `gameId`. */
export function getGameView(gameId: GameId): GameView<unknown, unknown> {
  return GAME_VIEWS[gameId] as GameView<unknown, unknown>;
}
