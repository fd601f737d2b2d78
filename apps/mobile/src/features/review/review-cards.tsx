import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { SplitLayout } from '@/ui/layout';
import { CheckUpOffer } from './check-up-offer';
import { ReviewCard } from './review-card';
import { useOfferedCheckUp } from './use-offered-check-up';

/** Renders nothing until the learner has played an activity. */
export function ReviewCards(): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const stage = useOfferedCheckUp();
  if (Object.keys(progress.activities).length === 0) return null;

  const practiceCard = (
    <ReviewCard
      speaker="theo"
      title={t`Practice`}
      description={t`Three minutes to make it stick.`}
      href="/practice"
    />
  );
  const resultsCard = (
    <ReviewCard
      speaker="samira"
      title={t`Check-up`}
      description={t`See your results.`}
      href="/check-up"
    />
  );

  if (stage) return <SplitLayout start={<CheckUpOffer stage={stage} />} end={practiceCard} />;
  if (progress.checkUps.after) return <SplitLayout start={resultsCard} end={practiceCard} />;
  return practiceCard;
}
