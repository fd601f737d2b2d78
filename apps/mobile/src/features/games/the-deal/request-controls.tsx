import { useLingui } from '@lingui/react/macro';
import { findRivalQuote, getQuoteCents, listRequests } from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '@/ui/appear';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { SHOP_ART } from './art/street';
import type { OfferControlsProps } from './controls-props';

export function RequestControls({ observation, offer, onMove }: OfferControlsProps): ReactNode {
  const { t } = useLingui();
  const counters = listRequests(observation, offer).filter((request) => request.type === 'counter');
  if (counters.length === 0) return null;
  const counterNames = [t`Nudge`, t`Push`, t`Bold`];
  const rival = findRivalQuote(observation.offers, offer);

  return (
    <Row gap="xs" align="stretch" wrap>
      {counters.map((counter, index) => {
        const discount = formatDollars(counter.discountCents);
        return (
          <OptionCard
            key={discount}
            onPress={() => onMove(counter)}
            style={[styles.card, styles.slot]}
          >
            <Text variant="smallStrong">{t`${discount} off`}</Text>
            <Text variant="caption" tone="textMuted">
              {counterNames[index]}
            </Text>
          </OptionCard>
        );
      })}
      {rival && (
        <Appear key={rival.id} effect="pop" style={styles.slot}>
          <OptionCard
            onPress={() => onMove({ type: 'showQuote', sellerId: offer.id })}
            style={[styles.card, styles.quote, { backgroundColor: SHOP_ART[rival.id].enamel.base }]}
          >
            <Text variant="caption" color={PAINT.cream}>{t`Show quote`}</Text>
            <Text variant="smallStrong" color={PAINT.cream}>
              {formatDollars(getQuoteCents(rival))}
            </Text>
          </OptionCard>
        </Appear>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  card: { alignItems: 'center', gap: 0, paddingHorizontal: 2, paddingVertical: SPACING.xs },
  quote: { transform: [{ rotate: '3deg' }] },
});
