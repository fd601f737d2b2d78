import { useLingui } from '@lingui/react/macro';
import { isPassingScore } from '@money-quests/rules/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/features/account';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { useLearnerProgress } from '@/sync';
import { Appear } from '@/ui/appear';
import { Coin } from '@/ui/coin';
import { FocusTarget } from '@/ui/focus-target';
import { formatPoints } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import type { RunOutcome } from './use-record-run';

export function ScoreSign({ outcome }: { outcome: RunOutcome }): ReactNode {
  const { t } = useLingui();
  const { avatar } = useAccount();
  const { score, addedPoints, timeBonus } = outcome;
  const total = formatPoints(useLearnerProgress().totalPoints);
  const isPassed = isPassingScore(score);

  function getHeadline(): string {
    if (score === 100) return t`Perfect!`;
    return isPassed ? t`Completed!` : t`Not there yet`;
  }

  return (
    <Appear effect="pop">
      <FocusTarget>
        <Sign gap="sm" align="center">
          <Text variant="title" headingLevel={2} align="center">
            {getHeadline()}
          </Text>
          <Row gap="xl" justify="center" wrap>
            <AvatarImage avatar={avatar} expression={isPassed ? 'excited' : 'thinking'} size={88} />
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
            {timeBonus > 0 && (
              <Text variant="small" align="center">{t`Time bonus: ${timeBonus}`}</Text>
            )}
            <Text variant="small" align="center">
              {addedPoints === 0 && score > 0
                ? t`Only your best run counts. Your total stays at ${total}.`
                : t`Your total is now ${total}.`}
            </Text>
          </Column>
        </Sign>
      </FocusTarget>
    </Appear>
  );
}
