import type { GameId, MoveOf, ObservationOf } from '@money-quests/rules/games';
import type { GameDriver } from './control.ts';
import { listPaydayPresses } from './games/payday.ts';

export const GAME_DRIVERS: { [Id in GameId]: GameDriver<ObservationOf<Id>, MoveOf<Id>> } = {
  payday: listPaydayPresses,
};
