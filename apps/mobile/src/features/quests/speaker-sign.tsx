import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import type { PropsWithChildren, ReactNode } from 'react';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { Column } from '@/ui/layout';
import { useIsWideLayout } from '@/ui/theme';
import { SceneSign } from './scene-sign';
import { TownScene } from './town-scene';

interface SpeakerSignProps extends PropsWithChildren {
  speaker: CharacterId;
  expression: Expression;
}

/** A character in front of the town, above a Sign that holds `children`. */
export function SpeakerSign({ speaker, expression, children }: SpeakerSignProps): ReactNode {
  const isWide = useIsWideLayout();
  const scene = (
    <Column fill align="center" justify="flex-end">
      <TownScene />
      <CharacterPortrait characterId={speaker} expression={expression} size={isWide ? 260 : 104} />
    </Column>
  );
  return (
    <SceneSign scene={scene} sceneAspectRatio={isWide ? 1.45 : 2.6}>
      {children}
    </SceneSign>
  );
}
