import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { QuestScene } from '@/features/quests/quest-scene';
import { TownScene } from '@/features/quests/town-scene';
import { Appear } from '@/ui/appear';
import { SCENE_FRAME_STYLE } from '@/ui/tokens';

/** The Quest whose location is drawn behind speakers. Outside a Quest, the town is drawn. */
export const SceneQuestIdContext = createContext<number | null>(null);

const MAX_PORTRAIT_SIZE = 330;

interface SpeakerSceneProps {
  speaker: CharacterId | undefined;
  expression: Expression;
  height: number;
}

export function SpeakerScene({ speaker, expression, height }: SpeakerSceneProps): ReactNode {
  const questId = use(SceneQuestIdContext);
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      {questId === null ? <TownScene /> : <QuestScene questId={questId} />}
      {speaker && (
        <Appear key={speaker}>
          <CharacterPortrait
            characterId={speaker}
            expression={expression}
            size={Math.min(height * 0.88, MAX_PORTRAIT_SIZE)}
          />
        </Appear>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    ...SCENE_FRAME_STYLE,
  },
});
