import { useLingui } from '@lingui/react/macro';
import {
  listAffordableShares,
  ORDER_SHARE_PERCENTS,
  scaleOrder,
  type Order,
  type OrderSharePercent,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCharacterName } from '@/features/cast/character-names';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { getShortDayName } from '../format';
import { OfferCard } from '../offer-card';

interface OrderPanelProps {
  order: Order;
  cashCents: number;
  onSelect: (sharePercent: OrderSharePercent) => void;
}

function ShareTerms({ order, isAffordable }: { order: Order; isAffordable: boolean }): ReactNode {
  const { t } = useLingui();
  const cost = formatDollars(order.costCents);
  const payment = formatDollars(order.paymentCents);
  const day = getShortDayName(order.dueDayIndex);
  if (!isAffordable) return <Text variant="caption" tone="textMuted">{t`Needs ${cost}`}</Text>;
  return (
    <>
      <Text variant="caption" tone="negative">{t`−${cost} now`}</Text>
      <Text variant="caption" tone="positive">{t`+${payment} ${day}`}</Text>
    </>
  );
}

export function OrderPanel({ order, cashCents, onSelect }: OrderPanelProps): ReactNode {
  const { t } = useLingui();
  const affordableShares = listAffordableShares(order, cashCents);
  const shareLabels = { 100: t`Take it all`, 50: t`Take half`, 0: t`Say no` };
  const paymentHistory = {
    punctual: t`Paid 5 of 5 old IOUs`,
    late: t`Pays only if chased`,
    never: t`Paid 0 of 5 old IOUs`,
  }[order.reliability];
  return (
    <>
      <OfferCard
        speaker={order.customer}
        expression={order.reliability === 'never' ? 'sly' : 'happy'}
        title={getCharacterName(order.customer)}
        tag={<Tag label={paymentHistory} />}
        text={order.text}
      />
      <Row align="stretch" wrap>
        {ORDER_SHARE_PERCENTS.map((sharePercent) => {
          const isAffordable = affordableShares.includes(sharePercent);
          return (
            <OptionCard
              minWidth={88}
              key={sharePercent}
              disabled={!isAffordable}
              style={styles.option}
              onPress={() => onSelect(sharePercent)}
            >
              <Text variant="smallStrong" tone={isAffordable ? 'text' : 'textMuted'}>
                {shareLabels[sharePercent]}
              </Text>
              {sharePercent > 0 && (
                <ShareTerms order={scaleOrder(order, sharePercent)} isAffordable={isAffordable} />
              )}
            </OptionCard>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,

    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
