import { useLingui } from '@lingui/react/macro';
import {
  listMonthEndCharges,
  sumCharges,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

interface MonthActionsProps {
  observation: HydraObservation;
  isDeferring: boolean;
  onToggleDeferring: () => void;
  onEndMonth: () => void;
}

export function MonthActions({
  observation,
  isDeferring,
  onToggleDeferring,
  onEndMonth,
}: MonthActionsProps): ReactNode {
  const { t } = useLingui();
  const { level, remainingDeferralCount } = observation;
  const { feeCents } = sumCharges(listMonthEndCharges(observation));
  const fees = formatDollars(feeCents);
  return (
    <Row align="stretch">
      {level.deferralCount > 0 && (
        <Button
          variant="secondary"
          icon={isDeferring ? PhoneOff : Phone}
          label={isDeferring ? t`Hang up` : t`Call (${remainingDeferralCount})`}
          isDisabled={remainingDeferralCount === 0}
          onPress={onToggleDeferring}
        />
      )}
      <Button
        variant={feeCents > 0 ? 'secondary' : 'primary'}
        label={feeCents > 0 ? t`End month (${fees} in fees)` : t`End month`}
        onPress={onEndMonth}
        style={{ flex: 1 }}
      />
    </Row>
  );
}
