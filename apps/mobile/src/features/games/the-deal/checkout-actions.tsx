import { useLingui } from '@lingui/react/macro';
import { getCheckoutOffer, type DealMove } from '@money-quests/rules/games/the-deal';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import type { ControlsProps } from './controls-props';

interface CheckoutActionsProps extends ControlsProps {
  confirmLabel: string;
  confirmMove: DealMove;
}

export function CheckoutActions({
  observation,
  onMove,
  confirmLabel,
  confirmMove,
}: CheckoutActionsProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row wrap>
      {!getCheckoutOffer(observation).wasCancelled && (
        <Button
          variant="secondary"
          label={observation.remainingTurnCount > 0 ? t`Not yet (1 turn)` : t`Not yet`}
          onPress={() => onMove({ type: 'cancelCheckout' })}
        />
      )}
      <Button label={confirmLabel} onPress={() => onMove(confirmMove)} style={{ flexGrow: 1 }} />
    </Row>
  );
}
