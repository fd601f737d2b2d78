import { getItemById } from '@money-quests/rules/collections';
import {
  getCue,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import { createButton, matchPrefix, type Control } from '../control.ts';

const SEAT_NAMES = { nana: /^Nana,/, pip: /^Pip,/, kofi: /^Kofi,/ };
const RESPONSE_NAMES = {
  keep: /^Keep your promise/,
  renegotiate: /^(Ask to be let off|Admit you can't)/,
  break: /^Don't turn up/,
};
const JAR_NAME = /^Your jar/;

function listButtonNames(observation: KitchenTableObservation, move: KitchenTableMove): RegExp[] {
  switch (move.type) {
    case 'talk':
      return [
        SEAT_NAMES[move.relativeId],
        matchPrefix(`“${getCue(observation, move.relativeId).openingLines[move.approach]}”`),
      ];
    case 'agree':
      return [
        matchPrefix(`Idea: ${getItemById(observation.ideas, move.ideaId).title},`),
        /^(Agree to|Promise) it/,
      ];
    case 'contribute':
      return [JAR_NAME, matchPrefix(`Chip in ${formatDollars(move.amountCents)}.`)];
    case 'discloseLimit':
      return [JAR_NAME, /^Say your limit/];
    case 'answerRequest':
      return [move.isAccepted ? /^Give \$/ : /^Say no/];
    case 'endRound':
      return [/^End the evening/];
    case 'resolveCommitment':
      return [RESPONSE_NAMES[move.response]];
  }
}

export function listKitchenTablePresses(
  observation: KitchenTableObservation,
  move: KitchenTableMove,
): Control[] {
  return listButtonNames(observation, move).map(createButton);
}
