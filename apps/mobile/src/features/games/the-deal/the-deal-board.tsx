import { plural, t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import type { DealMove, DealObservation, SellerId } from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Prerendered } from '@/ui/prerendered';
import { useIsWideLayout } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import type { BoardProps } from '../game-view';
import { CashCheckout } from './cash-checkout';
import { getMarginLabel } from './deal-text';
import { FinancedCheckout } from './financed-checkout';
import { NegotiationControls } from './negotiation-controls';
import { getPriceTagContent } from './price-tag';
import { ReceiptPanel } from './receipt-panel';
import { StreetScene } from './street-scene';

function describeResponse(observation: DealObservation): string {
  const { lastResponse, offers, remainingTurnCount } = observation;
  if (!lastResponse) return '';
  const { amountCents, caption } = getPriceTagContent(observation, lastResponse.sellerId);
  const amount = formatDollars(amountCents);
  const face = getMarginLabel(getItemById(offers, lastResponse.sellerId).margin);
  return t`${amount} ${caption}. ${face}. ${plural(remainingTurnCount, { one: '# turn', other: '# turns' })} left.`;
}

export function TheDealBoard({
  observation,
  onMove,
}: BoardProps<DealObservation, DealMove>): ReactNode {
  const { phase, purchase, purchaseIndex, offers, lastResponse, checkoutSellerId } = observation;
  const isWide = useIsWideLayout();
  const [selection, setSelection] = useState({
    purchaseIndex,
    sellerId: checkoutSellerId ?? lastResponse?.sellerId,
  });
  const selectedSellerId =
    selection.purchaseIndex === purchaseIndex ? selection.sellerId : undefined;
  useAnnouncement(describeResponse(observation));

  function selectSeller(sellerId: SellerId): void {
    setSelection({ purchaseIndex, sellerId });
  }

  const limitCents = phase === 'checkout' ? purchase.monthlyLimitCents : null;
  return (
    <Column gap={isWide ? 'lg' : 'sm'}>
      <Prerendered isVisible={limitCents === null}>
        <StreetScene
          observation={observation}
          selectedSellerId={selectedSellerId}
          onSelect={selectSeller}
        />
      </Prerendered>
      {phase === 'negotiation' && (
        <NegotiationControls
          observation={observation}
          offer={offers.find((offer) => offer.id === selectedSellerId)}
          onMove={onMove}
        />
      )}
      {phase === 'checkout' &&
        (limitCents === null ? (
          <CashCheckout observation={observation} onMove={onMove} />
        ) : (
          <FinancedCheckout observation={observation} limitCents={limitCents} onMove={onMove} />
        ))}
      {(phase === 'receipt' || phase === 'finished') && (
        <ReceiptPanel observation={observation} onMove={onMove} />
      )}
    </Column>
  );
}
