import { useLingui } from '@lingui/react/macro';
import {
  COMPARISON_MONTHS,
  getFeeCents,
  getPrincipalCents,
  getQuoteCents,
  isFinanced,
  type Offer,
} from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import type { OfferControlsProps } from './controls-props';
import { Paper, PaperLine } from './paper';

const DISPUTE_BUTTON_WIDTH = 78;
const MIN_LINE_WIDTH = 130;

export function PriceLines({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <PaperLine label={t`Price`} value={formatDollars(offer.priceCents)} />
      <PaperLine
        label={offer.fee?.title ?? t`Fees`}
        value={formatDollars(getFeeCents(offer))}
        isStruck={offer.fee?.status === 'waived'}
      />
    </>
  );
}

export function SmallPrint({ observation, offer, onMove }: OfferControlsProps): ReactNode {
  const { t } = useLingui();
  const fontScale = useFontScale();
  const sellerId = offer.id;
  const hasTurns = observation.remainingTurnCount > 0;
  if (!offer.isInspected) {
    return (
      <Button
        variant="secondary"
        icon={ScrollText}
        label={t`Read the small print`}
        isDisabled={!hasTurns}
        onPress={() => onMove({ type: 'inspect', sellerId })}
      />
    );
  }

  const aprPercent = offer.aprBasisPoints / 100;
  return (
    <Paper key={sellerId}>
      <Row wrap>
        <Column gap="none" fill style={{ minWidth: MIN_LINE_WIDTH * fontScale }}>
          <PriceLines offer={offer} />
          {isFinanced(observation.purchase) && (
            <PaperLine
              label={t`${aprPercent}% APR, ${COMPARISON_MONTHS} months`}
              value={formatDollars(getQuoteCents(offer) - getPrincipalCents(offer))}
            />
          )}
        </Column>
        {hasTurns && offer.fee?.status === 'undisputed' && (
          <OptionCard
            onPress={() => onMove({ type: 'disputeFee', sellerId })}
            style={{
              paddingVertical: 2,
              paddingHorizontal: SPACING.xs,
              maxWidth: DISPUTE_BUTTON_WIDTH * fontScale,
            }}
          >
            <Text variant="caption" align="center">{t`Challenge the fee`}</Text>
          </OptionCard>
        )}
      </Row>
    </Paper>
  );
}
