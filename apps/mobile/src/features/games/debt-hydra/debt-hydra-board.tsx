import { t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  canPayMinimums,
  getTotalDueCents,
  sumCharges,
  type Debt,
  type HydraMove,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { FocusTarget } from '@/ui/focus-target';
import { Column, SplitLayout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';
import { CoachTip } from '../coach-tip';
import type { BoardProps } from '../game-view';
import { FinalSummary } from './final-summary';
import { HarbourScene } from './harbour-scene';
import { describeDebt, describeMoment } from './hydra-text';
import { getRejectionReason, getTip } from './hydra-tips';
import { MonthActions } from './month-actions';
import { MonthEventPanel } from './month-event-panel';
import { RefinanceChoice } from './refinance-choice';

function describeResult(observation: HydraObservation, move: HydraMove | undefined): string {
  const cash = formatDollars(observation.cashCents);
  if (move && 'debtId' in move) {
    const debt = describeDebt(getItemById(observation.debts, move.debtId));
    return t`${debt}. Chest: ${cash}.`;
  }
  const month = describeMoment(observation);
  const cost = formatDollars(sumCharges(observation.charges).totalCents);
  return t`${month}. Interest and fees so far: ${cost}. Chest: ${cash}.`;
}

function MinimumPaymentRule({ lateFeeCents }: { lateFeeCents: number }): ReactNode {
  const lateFee = formatDollars(lateFeeCents);
  return (
    <Text variant="small" tone="textMuted">
      {t`A minimum is a fixed sum each month, or the whole debt if less. Missing one costs ${lateFee}.`}
    </Text>
  );
}

export function DebtHydraBoard({
  observation,
  lastTurn,
  onMove,
}: BoardProps<HydraObservation, HydraMove>): ReactNode {
  const { phase, event, monthNumber, level } = observation;
  const [isDeferring, setIsDeferring] = useState(false);
  const [notice, setNotice] = useState<string | null>(null);
  const previous = lastTurn?.observation ?? observation;
  const tip = notice ?? getTip(observation, observation.charges.slice(previous.charges.length));
  useAnnouncement(describeResult(observation, lastTurn?.move));

  function playMove(move: HydraMove): void {
    setIsDeferring(false);
    setNotice(
      move.type === 'defer'
        ? t`They said yes! No minimum this month. The interest still runs.`
        : null,
    );
    onMove(move);
  }

  // Controls stay enabled and explain a refusal, because disabling a focused one drops the focus.
  function pressDebt(debt: Debt): void {
    const rejectionReason = getRejectionReason(observation, debt, isDeferring);
    if (rejectionReason) setNotice(rejectionReason);
    else playMove({ type: isDeferring ? 'defer' : 'pay', debtId: debt.id });
  }

  function payMinimums(): void {
    if (canPayMinimums(observation)) playMove({ type: 'payMinimums' });
    else if (getTotalDueCents(observation) === 0)
      setNotice(t`They are all fed. Tap a head to pay extra.`);
    else setNotice(t`The chest cannot feed them all. Tap the ones that you can.`);
  }

  function toggleDeferring(): void {
    if (observation.remainingDeferralCount === 0) {
      setNotice(t`You have used all your calls.`);
      return;
    }
    setNotice(isDeferring ? null : t`Tap a head to ask its lender to pause this month's minimum.`);
    setIsDeferring(!isDeferring);
  }

  const controls =
    phase === 'refinance' && event.refinance ? (
      <RefinanceChoice observation={observation} terms={event.refinance} onMove={playMove} />
    ) : (
      <MonthActions
        observation={observation}
        isDeferring={isDeferring}
        onToggleDeferring={toggleDeferring}
        onPayMinimums={payMinimums}
        onEndMonth={() => playMove({ type: 'endMonth' })}
      />
    );

  return (
    <Column gap="sm">
      <FocusTarget focusKey={`${monthNumber}-${phase}`}>
        {phase === 'finished' ? (
          <FinalSummary observation={observation} />
        ) : (
          <MonthEventPanel event={event} />
        )}
      </FocusTarget>
      <HarbourScene observation={observation} previous={previous} onPressDebt={pressDebt} />
      {phase !== 'finished' && (
        <SplitLayout
          start={
            tip ? (
              <CoachTip speaker="samira" text={tip} />
            ) : (
              <MinimumPaymentRule lateFeeCents={level.lateFeeCents} />
            )
          }
          end={controls}
        />
      )}
    </Column>
  );
}
