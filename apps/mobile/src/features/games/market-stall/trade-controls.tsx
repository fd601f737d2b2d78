import { useLingui } from '@lingui/react/macro';
import {
  calculateSales,
  CRATE_SIZE,
  getExpectedBuyerCount,
  getMaxCrateCount,
  getProfitCents,
  getStockCount,
  LATE_FEE_CENTS,
  listDueBills,
  PRICES_CENTS,
  sumBills,
  USUAL_CRATE_PRICE_CENTS,
  type MarketStallObservation,
  type TradePlan,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FocusTarget } from '@/ui/focus-target';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Stepper } from '@/ui/stepper';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';
import { formatBuyerRange, formatCrateCount, formatMangoCount } from './market-text';

interface PlanProps {
  observation: MarketStallObservation;
  plan: TradePlan;
}

interface TradeControlsProps extends PlanProps {
  onChange: (plan: TradePlan) => void;
}

function CratePicker({ observation, plan, onChange }: TradeControlsProps): ReactNode {
  const { t } = useLingui();
  const { market, cashCents } = observation;
  const cratePrice = formatDollars(market.cratePriceCents);
  const unusualPriceNote =
    market.cratePriceCents < USUAL_CRATE_PRICE_CENTS ? t`Cheap today!` : t`Costly today!`;
  return (
    <Row gap="xs" justify="space-between" wrap>
      <FocusTarget>
        <Text variant="bodyStrong">{t`${cratePrice} a crate`}</Text>
        <Text variant="caption" tone="textMuted">
          {market.cratePriceCents === USUAL_CRATE_PRICE_CENTS
            ? t`${CRATE_SIZE} in each`
            : unusualPriceNote}
        </Text>
      </FocusTarget>
      <Stepper
        label={t`Crates`}
        value={plan.crateCount}
        maximum={getMaxCrateCount(market, cashCents)}
        onChange={(crateCount) => onChange({ ...plan, crateCount })}
      >
        <Column gap="none" align="center" style={styles.crateCount}>
          <Text variant="heading">{formatCrateCount(plan.crateCount)}</Text>
          <Text variant="caption" tone="textMuted">
            {formatMangoCount(getStockCount(market, plan))}
          </Text>
        </Column>
      </Stepper>
    </Row>
  );
}

function PricePicker({ observation, plan, onChange }: TradeControlsProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row role="radiogroup" aria-label={t`Price of a mango`} align="stretch" wrap>
      {PRICES_CENTS.map((priceCents) => {
        const isSelected = priceCents === plan.priceCents;
        const price = formatDollars(priceCents);
        const buyers = formatBuyerRange(getExpectedBuyerCount(observation.market, priceCents));
        return (
          <OptionCard
            minWidth={88}
            key={priceCents}
            role="radio"
            aria-checked={isSelected}
            aria-label={t`Sell at ${price}, ${buyers}`}
            status={isSelected ? 'positive' : undefined}
            style={styles.priceOption}
            onPress={() => onChange({ ...plan, priceCents })}
          >
            <Row gap="xs">
              {isSelected && <Icon icon={Check} size={16} tone="positive" />}
              <Text variant="heading">{price}</Text>
            </Row>
            <Text variant="caption">{buyers}</Text>
          </OptionCard>
        );
      })}
    </Row>
  );
}

function PlanEstimate({ observation, plan }: PlanProps): ReactNode {
  const { t } = useLingui();
  const sales = calculateSales(observation.market, plan);
  const remainingCents = observation.cashCents - sales.stockCostCents;
  const hasShortfall = remainingCents < sumBills(listDueBills(observation));
  const profit = formatDollars(getProfitCents(sales));
  const remaining = formatDollars(remainingCents);
  const lateFee = formatDollars(LATE_FEE_CENTS);
  const profitLabel = t`Profit about ${profit}`;
  const cashLabel = hasShortfall
    ? t`${remaining} left: ${lateFee} late fee`
    : t`${remaining} left after fruit`;
  useAnnouncement(`${cashLabel}. ${profitLabel}.`);
  return (
    <Row gap="xs" justify="space-between" wrap>
      <Tag label={cashLabel} {...(hasShortfall && { status: 'negative', icon: TriangleAlert })} />
      <Tag label={profitLabel} status={getProfitCents(sales) > 0 ? 'positive' : 'neutral'} />
    </Row>
  );
}

export function TradeControls(props: TradeControlsProps): ReactNode {
  return (
    <>
      <CratePicker {...props} />
      <PricePicker {...props} />
      <PlanEstimate {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  crateCount: { minWidth: 88 },
  priceOption: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 2,
  },
});
