import {
  RULE_INCREMENT_PERCENT,
  type FutureMeMove,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { createButton, listStepperPresses, matchPrefix, type Control } from '../control.ts';

const ACCOUNT_NAMES = { pocket: 'Pocket', easy: 'Easy', locked: 'Locked' };

export function listFutureMePresses({ rule }: FutureMeObservation, move: FutureMeMove): Control[] {
  if (move.type === 'skip') return [createButton(matchPrefix('Skip it'))];
  if (move.type === 'transact') {
    return [
      createButton(new RegExp(`^(Put \\S+ in|Pay \\S+ from) ${ACCOUNT_NAMES[move.accountId]}`)),
    ];
  }
  // Decreases come first, because the two shares have a common maximum.
  const changes = [
    { label: ACCOUNT_NAMES.easy, percent: move.rule.easyPercent - rule.easyPercent },
    { label: ACCOUNT_NAMES.locked, percent: move.rule.lockedPercent - rule.lockedPercent },
  ].sort((left, right) => left.percent - right.percent);
  return [
    ...changes.flatMap(({ label, percent }) =>
      listStepperPresses(label, percent / RULE_INCREMENT_PERCENT),
    ),
    createButton(matchPrefix('Run months')),
  ];
}
