import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCharacterName } from '@/features/cast/character-names';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { AdaptiveRow, Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useEnamel, useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS } from '@/ui/tokens';

interface SpeakerTileProps {
  speaker: CharacterId;
  expression: Expression;
  size?: number;
}

export function SpeakerTile({ speaker, expression, size = 64 }: SpeakerTileProps): ReactNode {
  const { tint } = useEnamel();
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <CharacterPortrait characterId={speaker} expression={expression} size={size} />
    </View>
  );
}

interface SpeechPanelProps {
  speaker: CharacterId | undefined;
  /** Shows the speaker's face. Omit it when a SpeakerScene already does. */
  expression?: Expression;
  text: string;
}

export function SpeechPanel({ speaker, expression, text }: SpeechPanelProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Panel>
      <AdaptiveRow gap="md" align="flex-start">
        {speaker && expression && <SpeakerTile speaker={speaker} expression={expression} />}
        <Column gap="none" style={{ flexShrink: 1 }}>
          {speaker && (
            <Text variant="caption" tone="textMuted">
              {getCharacterName(speaker)}
            </Text>
          )}
          <Text style={isWide && styles.wideText}>{text}</Text>
        </Column>
      </AdaptiveRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  wideText: { fontSize: 20, lineHeight: 28 },
  tile: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
  },
});
