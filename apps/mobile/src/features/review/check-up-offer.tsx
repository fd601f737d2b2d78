import { useLingui } from '@lingui/react/macro';
import type { CheckUpStage } from '@money-quests/rules/progress';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { Button } from '@/ui/button';
import { ReviewCard } from './review-card';
import { useRecordReview } from './use-record-review';

export function CheckUpOffer({ stage }: { stage: CheckUpStage }): ReactNode {
  const { t } = useLingui();
  const recordReview = useRecordReview();
  const skipMutation = useMutation({ mutationFn: () => recordReview(`check-up-${stage}`, []) });
  return (
    <>
      <ReviewCard
        speaker="samira"
        title={t`Check-up`}
        description={stage === 'before' ? t`See where you start.` : t`See what you learned.`}
        href="/check-up"
        action={
          <Button
            variant="secondary"
            label={t`Skip`}
            isLoading={skipMutation.isPending}
            onPress={() => skipMutation.mutate()}
          />
        }
      />
      <ErrorText error={skipMutation.error} />
    </>
  );
}
