import type { Goal } from '@money-quests/rules/games/future-me';
import { memo, type ReactNode } from 'react';
import { convertToGreyscale } from '@/ui/drawing/greyscale';
import { Illustration } from '@/ui/drawing/illustration';
import { GOAL_DRAWINGS, GOAL_VIEW_BOX } from './goal-art';

export const GoalImage = memo(function GoalImage({
  goal,
  size,
}: {
  goal: Goal;
  size: number;
}): ReactNode {
  const drawing = GOAL_DRAWINGS[goal.icon];
  return (
    <Illustration
      drawing={goal.status === 'missed' ? convertToGreyscale(drawing) : drawing}
      viewBox={GOAL_VIEW_BOX}
      style={{ width: size, height: size }}
    />
  );
});
