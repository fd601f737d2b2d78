import { useLingui } from '@lingui/react/macro';
import { getCheckoutOffer } from '@money-quests/rules/games/the-deal';
import type { ReactNode } from 'react';
import { FocusTarget } from '@/ui/focus-target';
import { SplitLayout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CheckoutActions } from './checkout-actions';
import type { ControlsProps } from './controls-props';
import { describeMove } from './deal-text';
import { Paper } from './paper';
import { PriceLines } from './small-print';

export function CashCheckout({ observation, onMove }: ControlsProps): ReactNode {
  const { t } = useLingui();
  const move = { type: 'payCash' } as const;
  return (
    <SplitLayout
      start={
        <FocusTarget>
          <Paper>
            <Text variant="heading">{t`Time to pay`}</Text>
            <PriceLines offer={getCheckoutOffer(observation)} />
          </Paper>
        </FocusTarget>
      }
      end={
        <CheckoutActions
          observation={observation}
          onMove={onMove}
          confirmLabel={describeMove(observation, move)}
          confirmMove={move}
        />
      }
    />
  );
}
