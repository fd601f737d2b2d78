import { sumBy } from '@money-quests/rules/math';
import type { AllocationBucket } from '@money-quests/rules/steps';
import { createStepRule } from '../rule.ts';

function describeBucketFaults(
  { id, answer, consequences }: AllocationBucket,
  incrementCents: number,
): string[] {
  const messages: string[] = [];
  if (answer.minCents > answer.maxCents) messages.push('minCents exceeds maxCents');
  if (answer.minCents % incrementCents !== 0 || answer.maxCents % incrementCents !== 0) {
    messages.push(`minCents and maxCents must be multiples of incrementCents ${incrementCents}`);
  }
  const isAscendingFromZero = consequences.every(({ fromCents }, index) => {
    const previous = consequences[index - 1];
    return previous ? fromCents > previous.fromCents : fromCents === 0;
  });
  if (!isAscendingFromZero) messages.push('the fromCents of consequences must ascend from 0');
  return messages.map((message) => `bucket "${id}": ${message}`);
}

export const checkAllocations = createStepRule((step) => {
  if (step.kind !== 'allocate') return [];
  const { buckets, totalCents, incrementCents } = step;
  const messages = buckets.flatMap((bucket) => describeBucketFaults(bucket, incrementCents));
  if (totalCents % incrementCents !== 0) {
    messages.push(`totalCents ${totalCents} is not a multiple of incrementCents ${incrementCents}`);
  }
  const minTotalCents = sumBy(buckets, ({ answer }) => answer.minCents);
  const maxTotalCents = sumBy(buckets, ({ answer }) => answer.maxCents);
  if (totalCents < minTotalCents || totalCents > maxTotalCents) {
    messages.push(
      `totalCents is ${totalCents}, but the answers add up to between ${minTotalCents} and ${maxTotalCents}`,
    );
  }
  return messages;
});
