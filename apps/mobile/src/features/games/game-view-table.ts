import type { GameId, MoveOf, ObservationOf } from '@money-quests/rules/games';
import { debtHydraView } from './debt-hydra/debt-hydra-view';
import type { GameView } from './game-view';
import { kitchenTableView } from './kitchen-table/kitchen-table-view';
import { futureMeView } from './future-me/future-me-view';
import { marketStallView } from './market-stall/market-stall-view';
import { leakDetectiveView } from './leak-detective/leak-detective-view';
import { paydayView } from './payday/payday-view';
import { stormSeasonView } from './storm-season/storm-season-view';
import { theDealView } from './the-deal/the-deal-view';

const GAME_VIEWS: { [Id in GameId]: GameView<ObservationOf<Id>, MoveOf<Id>> } = {
  payday: paydayView,
  'the-deal': theDealView,
  'debt-hydra': debtHydraView,
  'kitchen-table': kitchenTableView,
  'storm-season': stormSeasonView,
  'market-stall': marketStallView,
  'future-me': futureMeView,
  'leak-detective': leakDetectiveView,
};

/** The table's type guarantees that the view matches the rules of the same `gameId`. */
export function getGameView(gameId: GameId): GameView<unknown, unknown> {
  return GAME_VIEWS[gameId] as GameView<unknown, unknown>;
}
