import { memo, type ReactNode } from 'react';
import { convertToGreyscale } from '@/ui/drawing/greyscale';
import { Illustration } from '@/ui/drawing/illustration';
import { BADGE_ART } from './art/badge-art';
import { BADGE_VIEW_BOX } from './art/frames';

interface BadgeImageProps {
  badgeId: string;
  size: number;
  isLocked?: boolean;
}

/** Decorative for screen readers. */
export const BadgeImage = memo(function BadgeImage({
  badgeId,
  size,
  isLocked = false,
}: BadgeImageProps): ReactNode {
  const drawing = BADGE_ART[badgeId];
  // A server with a newer course can report a badgeId that this version has no art for.
  if (!drawing) return null;
  return (
    <Illustration
      drawing={isLocked ? convertToGreyscale(drawing) : drawing}
      viewBox={BADGE_VIEW_BOX}
      style={{ width: size, height: size, opacity: isLocked ? 0.7 : 1 }}
    />
  );
});
