import { t } from '@lingui/core/macro';
import { getGoalResultText, type Goal } from '@money-quests/rules/games/future-me';
import type { ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { Column } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { DURATION_MS, SPACING } from '@/ui/tokens';
import { formatSignedChange } from '../format';
import { LearnerPortrait } from '../learner-portrait';
import { ScaledScene, SceneText, Sprite, useSceneScale } from '../scaled-scene';
import { SceneFrame } from '../scene-layout';
import { formatShortfall, formatSmileCount } from './future-me-text';
import { GoalImage } from './goal-image';
import { MET_GOAL_ART, MISSED_GOAL_ART, RESULT_RECT } from './goal-result-art';

const PARTICLE_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: -160 }] },
};
const GOAL_KEYFRAMES: CSSAnimationKeyframes = {
  from: { transform: [{ scale: 0 }, { rotate: '-50deg' }] },
  '65%': { transform: [{ scale: 1.2 }, { rotate: '8deg' }] },
};

function getCaption(goal: Goal): string {
  return goal.status === 'met'
    ? formatSignedChange(goal.smileCount, formatSmileCount)
    : formatShortfall(goal.shortfallCents);
}

function GoalResultSprites({ goal }: { goal: Goal }): ReactNode {
  const scale = useSceneScale();
  const particleStyle = useKeyframeStyle(PARTICLE_KEYFRAMES, { durationMs: 1800 });
  const goalStyle = useKeyframeStyle(GOAL_KEYFRAMES, { durationMs: DURATION_MS.slow });
  const isMet = goal.status === 'met';
  const art = isMet ? MET_GOAL_ART : MISSED_GOAL_ART;
  return (
    <>
      <Sprite {...RESULT_RECT} drawing={art.background} />
      <Sprite {...RESULT_RECT} drawing={art.particles} style={particleStyle} />
      <Sprite x={18} y={40} width={112} height={112} style={{ transform: [{ rotate: '-5deg' }] }}>
        <LearnerPortrait expression={isMet ? 'excited' : 'sad'} size={112 * scale} />
      </Sprite>
      <Sprite x={170} y={29} width={116} height={116} style={isMet && goalStyle}>
        <GoalImage goal={goal} size={116 * scale} />
      </Sprite>
      <Sprite x={160} y={150} width={136} height={32} drawing={art.captionPlate}>
        <SceneText fontSize={16}>{getCaption(goal)}</SceneText>
      </Sprite>
    </>
  );
}

/** The picture of a settled `goal`, with Future Me's reaction. */
export function GoalResult({ goal }: { goal: Goal }): ReactNode {
  const { title } = goal;
  const monthNumber = goal.dueMonthIndex + 1;
  const text = getGoalResultText(goal);
  return (
    <SceneFrame>
      <ScaledScene {...RESULT_RECT} label={`${title}: ${getCaption(goal)}`}>
        <GoalResultSprites goal={goal} />
      </ScaledScene>
      <Column gap="xs" style={{ padding: SPACING.md }}>
        <Text variant="title" headingLevel={2}>
          {goal.status === 'met' ? t`${title}: you did it!` : t`${title}: not this time`}
        </Text>
        <Text variant="caption" tone="link">{t`Future Me, in month ${monthNumber}`}</Text>
        <Text>{t`“${text}”`}</Text>
      </Column>
    </SceneFrame>
  );
}
