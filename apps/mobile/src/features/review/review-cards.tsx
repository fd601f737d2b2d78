import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { CharacterId } from '@money-quests/rules/curriculum';
import type { CheckUpStage } from '@money-quests/rules/progress';
import { findOfferedCheckUp } from '@money-quests/rules/review';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { SpeakerTile } from '@/features/player/speech-panel';
import { useLearnerProgress } from '@/sync';
import { Button } from '@/ui/button';
import { useIsLargeText } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { useRecordReview } from './use-record-review';

interface ReviewCardProps {
  speaker: CharacterId;
  title: string;
  description: string;
  href: Href;
  action?: ReactNode;
}

function ReviewCard({ speaker, title, description, href, action }: ReviewCardProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Row
      gap="none"
      align="stretch"
      justify="flex-end"
      wrap
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: 400 }}
    >
      <OptionCard minWidth={180} onPress={() => router.navigate(href)} style={{ flex: 1 }}>
        <Row gap="md">
          {!isLargeText && <SpeakerTile speaker={speaker} expression="happy" size={44} />}
          <Column gap="none" fill>
            <Text variant="heading">{title}</Text>
            <Text variant="small" tone="textMuted">
              {description}
            </Text>
          </Column>
          <Icon icon={ChevronRight} tone="textMuted" />
        </Row>
      </OptionCard>
      {action}
    </Row>
  );
}

/** Renders nothing until the learner has played an activity. */
export function ReviewCards(): ReactNode {
  const { t } = useLingui();
  const { progress, results } = useLearnerProgress();
  const recordReview = useRecordReview();
  const skipMutation = useMutation({
    mutationFn: (stage: CheckUpStage) => recordReview(`check-up-${stage}`, []),
  });
  if (Object.keys(progress.activities).length === 0) return null;

  const stage = findOfferedCheckUp(COURSE, progress, results);
  const descriptions = {
    before: t`See where you start from.`,
    after: t`See how far you have come.`,
  };
  return (
    <Row gap="md" align="stretch" wrap>
      {(stage || progress.checkUps.after) && (
        <ReviewCard
          speaker="samira"
          title={t`Check-up`}
          description={stage ? descriptions[stage] : t`See your results.`}
          href="/check-up"
          action={
            stage && (
              <Button
                variant="plain"
                label={t`Skip`}
                isLoading={skipMutation.isPending}
                onPress={() => skipMutation.mutate(stage)}
              />
            )
          }
        />
      )}
      <ReviewCard
        speaker="theo"
        title={t`Practice`}
        description={t`Three minutes to make it stick.`}
        href="/practice"
      />
    </Row>
  );
}
