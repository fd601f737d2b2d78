import type { ReviewAnswer, ReviewKind } from '@money-quests/rules/progress';
import { useServices } from '@/services';
import { createResultMetadata, useProgressStore } from '@/sync';

export function useRecordReview(): (kind: ReviewKind, answers: ReviewAnswer[]) => Promise<void> {
  const services = useServices();
  const { recordReview } = useProgressStore();
  return (kind, answers) => recordReview({ ...createResultMetadata(services), kind, answers });
}
