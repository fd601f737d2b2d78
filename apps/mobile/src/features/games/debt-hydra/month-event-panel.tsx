import type { MonthEvent } from '@money-quests/rules/games/debt-hydra';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCharacterName } from '@/features/cast/character-names';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Appear } from '@/ui/appear';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

export function MonthEventPanel({ event }: { event: MonthEvent }): ReactNode {
  const isWide = useIsWideLayout();
  const speakerName = getCharacterName(event.speaker);
  return (
    <Appear key={event.text}>
      <Panel justify="center" style={styles.panel}>
        <Row>
          <SpeakerTile speaker={event.speaker} expression={event.expression} size={48} />
          <Text variant={isWide ? 'body' : 'small'}>{`${speakerName}: ${event.text}`}</Text>
        </Row>
      </Panel>
    </Appear>
  );
}

const styles = StyleSheet.create({
  // Holds three lines, so that the heads stay at the same position from month to month.
  panel: { minHeight: 69, padding: SPACING.xs },
});
