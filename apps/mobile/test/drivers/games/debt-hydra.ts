import type { DebtId, HydraMove, HydraObservation } from '@money-quests/rules/games/debt-hydra';
import { createButton, matchPrefix, type Control } from '../control.ts';

const DEBT_NAMES: Record<DebtId, string> = {
  phone: 'Your phone',
  card: "Kofi's card",
  'pay-later': 'Pay-later',
  'quick-loan': "Vic's loan",
};

function listButtonPrefixes(move: HydraMove): string[] {
  switch (move.type) {
    case 'pay':
      return [DEBT_NAMES[move.debtId]];
    case 'payMinimums':
      return ['Feed all'];
    case 'defer':
      return ['Call', DEBT_NAMES[move.debtId]];
    case 'acceptRefinance':
      return ['Swap:'];
    case 'declineRefinance':
      return ['Keep:'];
    case 'endMonth':
      return ['End month'];
  }
}

export function listDebtHydraPresses(_observation: HydraObservation, move: HydraMove): Control[] {
  return listButtonPrefixes(move).map((prefix) => createButton(matchPrefix(prefix)));
}
