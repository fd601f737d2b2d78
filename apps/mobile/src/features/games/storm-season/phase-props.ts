import type {
  StormSeasonMove,
  StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import type { BoardProps } from '../game-view';

export type PhaseProps = Pick<
  BoardProps<StormSeasonObservation, StormSeasonMove>,
  'observation' | 'onMove'
>;
