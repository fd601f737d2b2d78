import type { Avatar } from '@money-quests/rules/avatars';
import type { Expression } from '@money-quests/rules/curriculum';
import { createContext, use, type ReactNode } from 'react';
import { AvatarImage } from '@/features/avatar/avatar-image';

export const LearnerAvatarContext = createContext<Avatar | null>(null);

/** The learner's own avatar as a character on a board. */
export function LearnerPortrait({
  expression,
  size,
}: {
  expression: Expression;
  size: number;
}): ReactNode {
  return <AvatarImage avatar={use(LearnerAvatarContext)} expression={expression} size={size} />;
}
