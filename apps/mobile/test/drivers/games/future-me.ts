import {
  findNewlySettledGoal,
  RULE_INCREMENT_PERCENT,
  type FutureMeMove,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { createButton, listStepperPresses, matchPrefix, type Control } from '../control.ts';

const SKIP_NAME = /^(Say no thanks|Leave it for now)/;
const TRANSACTION_NAMES = {
  pocket: /^(Spend it now|Pay from Pocket)/,
  easy: /^(Save it|Pay from Savings|Use Easy savings)/,
  locked: /^(Lock it away|Unlock: )/,
};

function listMovePresses({ level, rule }: FutureMeObservation, move: FutureMeMove): Control[] {
  if (move.type === 'skip') return [createButton(SKIP_NAME)];
  if (move.type === 'transact') return [createButton(TRANSACTION_NAMES[move.accountId])];
  const easyLabel = level.lockedAprBasisPoints === null ? 'Savings' : 'Easy savings';
  // Decreases come first, because the two shares have a common maximum.
  const changes = [
    { label: easyLabel, percent: move.rule.easyPercent - rule.easyPercent },
    { label: 'Locked', percent: move.rule.lockedPercent - rule.lockedPercent },
  ].sort((left, right) => left.percent - right.percent);
  return [
    ...changes.flatMap(({ label, percent }) =>
      listStepperPresses(label, percent / RULE_INCREMENT_PERCENT),
    ),
    createButton(matchPrefix('Run ')),
  ];
}

export function listFutureMePresses(
  observation: FutureMeObservation,
  move: FutureMeMove,
): Control[] {
  const presses = listMovePresses(observation, move);
  return findNewlySettledGoal(observation)
    ? [createButton('On to the next goal'), ...presses]
    : presses;
}
