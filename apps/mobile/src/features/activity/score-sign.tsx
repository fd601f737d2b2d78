import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/features/account';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { QuestScene } from '@/features/quests/quest-scene';
import { SceneSign } from '@/features/quests/scene-sign';
import { useLearnerProgress } from '@/sync';
import { Appear } from '@/ui/appear';
import { Coin } from '@/ui/coin';
import { FocusTarget } from '@/ui/focus-target';
import { formatPoints } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { getScoreGrade, type ScoreGrade } from './score-grade';
import type { RunOutcome } from './use-record-run';

const HEADLINES: Record<ScoreGrade, MessageDescriptor> = {
  perfect: msg`Perfect!`,
  passed: msg`Completed!`,
  failed: msg`Not there yet`,
};

function ScoreSummary({ outcome }: { outcome: RunOutcome }): ReactNode {
  const { t } = useLingui();
  const { avatar } = useAccount();
  const { score, addedPoints, timeBonus } = outcome;
  const total = formatPoints(useLearnerProgress().totalPoints);
  const grade = getScoreGrade(score);

  return (
    <Column gap="sm" align="center">
      <Text variant="title" headingLevel={2} align="center">
        {t(HEADLINES[grade])}
      </Text>
      <Row gap="xl" justify="center" wrap>
        <AvatarImage
          avatar={avatar}
          expression={grade === 'failed' ? 'thinking' : 'excited'}
          size={88}
        />
        <View role="img" aria-label={t`Score ${score} out of 100`}>
          <RollingNumber
            variant="display"
            align="center"
            value={score}
            initialValue={0}
            style={{ fontSize: 54, lineHeight: 62, minWidth: 110 }}
          />
          <Text variant="caption" align="center">{t`out of 100`}</Text>
        </View>
      </Row>
      <Column gap="none" align="center">
        <Row>
          <Coin size={24} />
          <Text variant="heading">{`+${formatPoints(addedPoints)}`}</Text>
        </Row>
        {timeBonus > 0 && <Text variant="small" align="center">{t`Time bonus: ${timeBonus}`}</Text>}
        <Text variant="small" align="center">
          {addedPoints === 0 && score > 0
            ? t`Only your best run counts. Your total stays at ${total}.`
            : t`Your total is now ${total}.`}
        </Text>
      </Column>
    </Column>
  );
}

export function ScoreSign({
  questId,
  outcome,
}: {
  questId: number;
  outcome: RunOutcome;
}): ReactNode {
  const isWide = useIsWideLayout();
  const summary = <ScoreSummary outcome={outcome} />;
  return (
    <Appear effect="pop">
      <FocusTarget>
        {isWide ? (
          <SceneSign scene={<QuestScene questId={questId} />} sceneAspectRatio={2}>
            {summary}
          </SceneSign>
        ) : (
          <Sign>{summary}</Sign>
        )}
      </FocusTarget>
    </Appear>
  );
}
