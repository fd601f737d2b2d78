import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import { memo, type ReactNode } from 'react';
import { PORTRAIT_VIEW_BOX } from '@/features/avatar/art/geometry';
import { Illustration } from '@/ui/drawing/illustration';
import { drawCharacter } from './art/characters';

interface CharacterPortraitProps {
  characterId: CharacterId;
  expression?: Expression;
  size: number;
}

/** A square bust on a transparent background. Decorative for screen readers. */
export const CharacterPortrait = memo(function CharacterPortrait({
  characterId,
  expression = 'neutral',
  size,
}: CharacterPortraitProps): ReactNode {
  return (
    <Illustration
      drawing={drawCharacter(characterId, expression)}
      viewBox={PORTRAIT_VIEW_BOX}
      style={{ width: size, height: size }}
    />
  );
});
