import { useLingui } from '@lingui/react/macro';
import {
  getAvailableLoanApr,
  getCheckoutOffer,
  getPaymentPlan,
  listPaymentPlans,
  type Financing,
} from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { getCharacterName } from '@/features/cast/character-names';
import { SpeakerTile } from '@/features/player/speech-panel';
import { FocusTarget } from '@/ui/focus-target';
import { useIsLargeText } from '@/ui/font-scale';
import { Column, Row, SplitLayout } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import { CheckoutActions } from './checkout-actions';
import type { ControlsProps } from './controls-props';
import { ItemImage } from './item-image';
import { Paper, PaperLine } from './paper';
import { PlanCard } from './plan-card';
import { PriceLines } from './small-print';

export function FinancedCheckout({
  observation,
  onMove,
  limitCents,
}: ControlsProps & { limitCents: number }): ReactNode {
  const { t } = useLingui();
  const imageSize = useIsWideLayout() ? 132 : 52;
  const isLargeText = useIsLargeText();
  const offer = getCheckoutOffer(observation);
  const { advertisedMonths } = offer;
  const [financing, setFinancing] = useState<Financing>({
    lenderId: 'seller',
    months: advertisedMonths,
  });
  const selectedPlan = getPaymentPlan(observation, financing);
  const plans = listPaymentPlans(observation).filter(
    (plan) => plan.lenderId === financing.lenderId,
  );
  const loanApr = getAvailableLoanApr(observation);
  const loanPercent = (loanApr ?? 0) / 100;
  const shopPercent = offer.aprBasisPoints / 100;
  const seller = getCharacterName(offer.id);
  const limit = formatDollars(limitCents);
  const total = formatDollars(selectedPlan.totalCents);
  const lateFees = formatDollars(selectedPlan.lateFeesCents);
  useAnnouncement(t`${total} in all, with ${lateFees} in late fees.`);

  return (
    <SplitLayout
      start={
        <>
          <FocusTarget>
            <Row>
              <SpeakerTile
                speaker={offer.id}
                expression={financing.months < advertisedMonths ? 'worried' : 'happy'}
                size={imageSize}
              />
              <Column gap="none" fill>
                <Text
                  variant="smallStrong"
                  headingLevel={2}
                >{t`${seller} has ticked ${advertisedMonths} months for you.`}</Text>
                <Text variant="small">{t`Your limit is ${limit} a month.`}</Text>
              </Column>
              {!isLargeText && <ItemImage itemId={observation.purchase.itemId} size={imageSize} />}
            </Row>
          </FocusTarget>
          <Paper>
            <PriceLines offer={offer} />
            <PaperLine label={t`Interest`} value={formatDollars(selectedPlan.interestCents)} />
            <PaperLine
              label={selectedPlan.lateFeesCents > 0 ? t`Late fees: over your limit!` : t`Late fees`}
              value={lateFees}
            />
            <Row justify="space-between">
              <Text variant="heading">{t`Total`}</Text>
              <RollingNumber
                variant="title"
                value={selectedPlan.totalCents}
                format={formatDollars}
              />
            </Row>
          </Paper>
        </>
      }
      end={
        <Column gap="sm">
          {loanApr !== null && (
            <SegmentedControl
              label={t`Lender`}
              options={[
                { value: 'seller', label: t`Shop: ${shopPercent}%` },
                { value: 'credit-union', label: t`Samira: ${loanPercent}%, one use` },
              ]}
              value={financing.lenderId}
              onChange={(lenderId) => setFinancing({ ...financing, lenderId })}
            />
          )}
          <Column role="radiogroup" aria-label={t`Length of the plan`} gap="xs">
            {plans.map((plan) => (
              <PlanCard
                key={plan.months}
                plan={plan}
                limitCents={limitCents}
                isSelected={plan.months === financing.months}
                onPress={() => setFinancing({ ...financing, months: plan.months })}
              />
            ))}
          </Column>
          <CheckoutActions
            observation={observation}
            onMove={onMove}
            confirmLabel={t`Sign`}
            confirmMove={{ type: 'sign', ...financing }}
          />
        </Column>
      }
    />
  );
}
