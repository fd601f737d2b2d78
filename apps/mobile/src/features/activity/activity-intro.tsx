import { useLingui } from '@lingui/react/macro';
import type { Activity } from '@money-quests/rules/content';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { IntroCard } from '@/features/player/intro-card';
import { WorkedExampleOffer } from '@/features/review/worked-example-offer';
import { useLearnerProgress } from '@/sync';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function ActivityIntro({ activity }: { activity: Activity }): ReactNode {
  const { t } = useLingui();
  const { estMinutes, maxPoints } = activity;
  const [firstStep] = activity.steps;
  const bestScore = useLearnerProgress().progress.activities[activity.id]?.bestScore;
  return (
    <>
      <IntroCard {...activity.intro} />
      {firstStep?.kind === 'game' && (
        <Sign style={{ padding: SPACING.md }}>
          <Row>
            <Icon icon={Target} size={24} />
            <Text variant="smallStrong">{firstStep.prompt}</Text>
          </Row>
        </Sign>
      )}
      <WorkedExampleOffer activity={activity} />
      <Row justify="center" wrap>
        <Tag icon={Clock} label={t`About ${estMinutes} min`} />
        <Tag icon={Star} label={t`${maxPoints} points`} />
        {bestScore !== undefined && <Tag icon={Trophy} label={t`Best score ${bestScore}`} />}
        {activity.timeLimitSec !== null && (
          <Tag status="warning" icon={Timer} label={t`Timed, with a bonus for speed`} />
        )}
      </Row>
    </>
  );
}
