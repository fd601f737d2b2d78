import { filterByQuest, sumTimes } from '../metrics.ts';
import type { Fault, MeasuredScope } from '../rule.ts';

const MIN_GAME_PERCENT = 45;

/** A share that holds in each Quest also holds in the whole course. */
export function checkGameShare({ quests, metrics }: MeasuredScope): Fault[] {
  return quests.flatMap((quest) => {
    const { gamePercent } = sumTimes(filterByQuest(metrics, quest));
    if (gamePercent >= MIN_GAME_PERCENT) return [];
    return {
      source: quest,
      message: `games are ${gamePercent.toFixed(1)}% of the modelled time; expected at least ${MIN_GAME_PERCENT}%`,
    };
  });
}
