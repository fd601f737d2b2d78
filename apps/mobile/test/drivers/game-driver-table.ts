import type { GameId, MoveOf, ObservationOf } from '@money-quests/rules/games';
import type { GameDriver } from './control.ts';
import { listDebtHydraPresses } from './games/debt-hydra.ts';
import { listKitchenTablePresses } from './games/kitchen-table.ts';
import { listFutureMePresses } from './games/future-me.ts';
import { listMarketStallPresses } from './games/market-stall.ts';
import { listLeakDetectivePresses } from './games/leak-detective.ts';
import { listPaydayPresses } from './games/payday.ts';
import { listStormSeasonPresses } from './games/storm-season.ts';
import { listTheDealPresses } from './games/the-deal.ts';

export const GAME_DRIVERS: { [Id in GameId]: GameDriver<ObservationOf<Id>, MoveOf<Id>> } = {
  payday: listPaydayPresses,
  'the-deal': listTheDealPresses,
  'debt-hydra': listDebtHydraPresses,
  'kitchen-table': listKitchenTablePresses,
  'storm-season': listStormSeasonPresses,
  'market-stall': listMarketStallPresses,
  'future-me': listFutureMePresses,
  'leak-detective': listLeakDetectivePresses,
};
