import type { Avatar } from '@money-quests/rules/avatars';
import type { Expression } from '@money-quests/rules/curriculum';
import { memo, type ReactNode } from 'react';
import { Illustration } from '@/ui/drawing/illustration';
import { getCirclePath, getEllipsePath } from '@/ui/drawing/paths';
import { drawShape } from '@/ui/drawing/shapes';
import { BORDER_WIDTH, PAINT, RADIUS } from '@/ui/tokens';
import { PORTRAIT_VIEW_BOX } from './art/geometry';
import { OUTFIT_BACKGROUNDS } from './art/outfits';
import { drawAvatar } from './art/portrait';

const SILHOUETTE = [
  drawShape(getEllipsePath(60, 122, 42, 34), PAINT.slate),
  drawShape(getCirclePath(60, 54, 26), PAINT.slate),
];

interface AvatarImageProps {
  /** Null, for a learner who has not saved an avatar, draws a silhouette. */
  avatar: Avatar | null;
  size: number;
  expression?: Expression;
}

/** A square tile with its own background and border. Decorative for screen readers. */
export const AvatarImage = memo(function AvatarImage({
  avatar,
  size,
  expression = 'neutral',
}: AvatarImageProps): ReactNode {
  return (
    <Illustration
      drawing={avatar ? drawAvatar(avatar, expression) : SILHOUETTE}
      viewBox={PORTRAIT_VIEW_BOX}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.large,
        borderWidth: BORDER_WIDTH,
        borderColor: PAINT.ink,
        backgroundColor: avatar ? OUTFIT_BACKGROUNDS[avatar.outfit] : PAINT.stone,
      }}
    />
  );
});
