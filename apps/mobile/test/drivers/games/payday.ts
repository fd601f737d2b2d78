import {
  getEventEffect,
  JAR_IDS,
  type PaydayMove,
  type PaydayObservation,
} from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import { createButton, listStepperPresses, matchPrefix, type Control } from '../control.ts';

const JAR_NAMES = { needs: 'Needs', wants: 'Wants', savings: 'Savings' };

export function listPaydayPresses(observation: PaydayObservation, move: PaydayMove): Control[] {
  if (move.type === 'work') return [createButton(matchPrefix(`Work ${move.shiftCount} shifts`))];
  if (move.type === 'skip') return [createButton(matchPrefix('Skip it'))];
  if (move.type === 'split') {
    const jarPresses = JAR_IDS.flatMap((jarId) =>
      listStepperPresses(
        JAR_NAMES[jarId],
        move.amountsCents[jarId] / observation.level.splitIncrementCents,
      ),
    );
    return [...jarPresses, createButton('Start the week')];
  }
  const event = observation.pendingEvents[0]!;
  const cost = formatDollars(getEventEffect(event, move).costCents);
  const payment = move.type === 'swap' ? `${event.swap!.title} for ${cost}` : `Pay ${cost}`;
  const backup = move.backupJarId ? `, raid ${JAR_NAMES[move.backupJarId]}` : '';
  return [createButton(matchPrefix(payment + backup))];
}
