import type { Avatar } from '@money-quests/rules/avatars';
import type { Expression } from '@money-quests/rules/curriculum';
import { memo, type ReactNode } from 'react';
import { Illustration } from '@/ui/drawing/illustration';
import { BORDER_WIDTH, PAINT, RADIUS } from '@/ui/tokens';
import { PORTRAIT_VIEW_BOX } from './art/geometry';
import { OUTFIT_BACKGROUNDS } from './art/outfits';
import { drawAvatar } from './art/portrait';

interface AvatarImageProps {
  avatar: Avatar;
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
      drawing={drawAvatar(avatar, expression)}
      viewBox={PORTRAIT_VIEW_BOX}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.large,
        borderWidth: BORDER_WIDTH,
        borderColor: PAINT.ink,
        backgroundColor: OUTFIT_BACKGROUNDS[avatar.outfit],
      }}
    />
  );
});
