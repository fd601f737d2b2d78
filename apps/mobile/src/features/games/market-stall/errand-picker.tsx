import { useLingui } from '@lingui/react/macro';
import {
  CHASE_LOST_BUYER_COUNT,
  listErrandMoves,
  RESCHEDULE_FEE_CENTS,
  type ErrandMove,
  type MarketStallObservation,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { CoachTip } from '../coach-tip';
import { describeMove } from './market-text';

interface ErrandPickerProps {
  observation: MarketStallObservation;
  onMove: (move: ErrandMove) => void;
  onCancel: () => void;
}

export function ErrandPicker({ observation, onMove, onCancel }: ErrandPickerProps): ReactNode {
  const { t } = useLingui();
  const fee = formatDollars(RESCHEDULE_FEE_CENTS);
  return (
    <>
      <FocusTarget>
        <CoachTip speaker="theo" text={t`I can make one trip a day. Where to?`} />
      </FocusTarget>
      {listErrandMoves(observation).map((move) => (
        <OptionCard
          key={move.type === 'chase' ? move.receivableId : move.billId}
          onPress={() => onMove(move)}
        >
          <Row>
            <Icon icon={move.type === 'chase' ? HandCoins : CalendarClock} />
            <Column gap="none" fill>
              <Text variant="smallStrong">{describeMove(observation, move)}</Text>
              <Text variant="caption" tone="textMuted">
                {move.type === 'chase'
                  ? t`We open late and lose ${CHASE_LOST_BUYER_COUNT} buyers.`
                  : t`It adds ${fee} to the bill.`}
              </Text>
            </Column>
          </Row>
        </OptionCard>
      ))}
      <Button variant="plain" label={t`Stay at the stall`} onPress={onCancel} />
    </>
  );
}
