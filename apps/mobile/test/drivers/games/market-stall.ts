import { getItemById } from '@money-quests/rules/collections';
import type {
  MarketStallMove,
  MarketStallObservation,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import {
  createButton,
  escapePattern,
  listStepperPresses,
  matchPrefix,
  type Control,
} from '../control.ts';

const SHARE_LABELS = { 100: 'Take it all', 50: 'Take half', 0: 'Say no' };

function listDecisionPresses(
  observation: MarketStallObservation,
  move: MarketStallMove,
): Control[] {
  switch (move.type) {
    case 'credit':
      return [createButton(matchPrefix(SHARE_LABELS[move.sharePercent]))];
    case 'trade':
      return [
        ...listStepperPresses('Crates', move.crateCount),
        { role: 'radio', name: matchPrefix(`Sell at ${formatDollars(move.priceCents)}`) },
        createButton('Open the stall'),
      ];
    case 'chase': {
      const { customer, paymentCents, dueDayIndex } = getItemById(
        observation.receivables,
        move.receivableId,
      );
      const terms = escapePattern(
        `for ${formatDollars(paymentCents)}, due on day ${dueDayIndex + 1}`,
      );
      return [
        createButton('Send Theo'),
        createButton(new RegExp(`^Chase .*${customer} ${terms}`, 'i')),
      ];
    }
    case 'reschedule': {
      const { title } = getItemById(observation.unpaidBills, move.billId);
      return [createButton('Send Theo'), createButton(matchPrefix(`Move ${title}`))];
    }
  }
}

export function listMarketStallPresses(
  observation: MarketStallObservation,
  move: MarketStallMove,
): Control[] {
  const presses = listDecisionPresses(observation, move);
  const isReportOpen = observation.isStartOfDay && observation.dayIndex > 0;
  return isReportOpen
    ? [createButton(`Start day ${observation.dayIndex + 1}`), ...presses]
    : presses;
}
