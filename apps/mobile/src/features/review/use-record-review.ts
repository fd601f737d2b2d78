import type { ReviewAnswer, ReviewKind } from '@money-quests/rules/progress';
import { getLocalDate, useServices } from '@/services';
import { useProgressStore } from '@/sync';

export function useRecordReview(): (kind: ReviewKind, answers: ReviewAnswer[]) => Promise<void> {
  const { clock, createId } = useServices();
  const { recordReview } = useProgressStore();
  return (kind, answers) => {
    const finishedAt = clock.getCurrentTime();
    return recordReview({
      id: createId(),
      kind,
      answers,
      finishedAt: finishedAt.toISOString(),
      localDate: getLocalDate(finishedAt),
    });
  };
}
