import { getItemAt } from '@money-quests/rules/collections';
import {
  allocateRules,
  getUnallocatedCents,
  replayMoves,
  type AllocateMove,
  type AllocateStep,
} from '@money-quests/rules/steps';
import type { ReactNode } from 'react';
import { UnallocatedMoney } from '../unallocated-money';
import { AllocationRow } from './allocation-row';
import { StepLayout } from './step-layout';
import type { StepViewProps } from './step-view-props';

export function AllocateView({
  onMove,
  ...props
}: StepViewProps<AllocateStep, AllocateMove>): ReactNode {
  const { step, seed, moves, feedback } = props;
  const state = replayMoves(allocateRules, step, seed, moves);
  const unallocatedCents = getUnallocatedCents(state);

  function setAmount(bucketIndex: number, amountCents: number): void {
    onMove({
      amountsCents: state.amountsCents.map((cents, index) =>
        index === bucketIndex ? amountCents : cents,
      ),
    });
  }

  return (
    <StepLayout {...props}>
      {!feedback && (
        <UnallocatedMoney remainingCents={unallocatedCents} totalCents={step.totalCents} />
      )}
      {step.buckets.map((bucket, index) => (
        <AllocationRow
          key={bucket.id}
          step={step}
          bucketIndex={index}
          amountCents={getItemAt(state.amountsCents, index)}
          unallocatedCents={unallocatedCents}
          isRevealed={feedback !== null}
          onChange={(amountCents) => setAmount(index, amountCents)}
        />
      ))}
    </StepLayout>
  );
}
