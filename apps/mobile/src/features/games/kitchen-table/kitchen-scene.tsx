import {
  getUnpaidCents,
  RELATIVE_IDS,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { Column } from '@/ui/layout';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { useArtScale } from '../scene-scale';
import { AfternoonCalendar } from './afternoon-calendar';
import { DECORATED_ROOM } from './celebration-art';
import { IdeaRow } from './idea-row';
import { ROOM, ROOM_VIEW_BOX, WOOD_GRAIN, WOOD_GRAIN_VIEW_BOX } from './kitchen-art';
import { RelativeSeat, SEAT_HEIGHT } from './relative-seat';
import type { Selection } from './selection';
import { TableObjects } from './table-objects';

interface KitchenSceneProps {
  observation: KitchenTableObservation;
  previous: KitchenTableObservation;
  moveCount: number;
  selection: Selection | null;
  onSelect: (selection: Selection) => void;
}

export function KitchenScene({ selection, onSelect, ...turn }: KitchenSceneProps): ReactNode {
  const isWide = useIsWideLayout();
  const scale = useArtScale();
  const wallHeight = SPACING.xs + SEAT_HEIGHT * scale;
  const { level, phase } = turn.observation;
  const hasCalendar = phase !== 'finished' && level.worries.some((worry) => worry.idea?.commitment);
  return (
    <View style={styles.scene}>
      <Illustration
        drawing={getUnpaidCents(turn.observation) === 0 ? DECORATED_ROOM : ROOM}
        viewBox={ROOM_VIEW_BOX}
        preserveAspectRatio="xMidYMin slice"
        style={[styles.room, { height: wallHeight }]}
      />
      <Illustration
        drawing={WOOD_GRAIN}
        viewBox={WOOD_GRAIN_VIEW_BOX}
        preserveAspectRatio="none"
        style={[styles.tableTop, { top: wallHeight }]}
      />
      <View style={styles.seats}>
        {RELATIVE_IDS.map((relativeId) => (
          <RelativeSeat
            key={relativeId}
            {...turn}
            relativeId={relativeId}
            scale={scale}
            isSelected={selection?.type === 'relative' && selection.relativeId === relativeId}
            onPress={() => onSelect({ type: 'relative', relativeId })}
          />
        ))}
      </View>
      <Column gap={isWide ? 'md' : 'xs'} style={styles.table}>
        <TableObjects
          {...turn}
          scale={scale}
          isJarSelected={selection?.type === 'jar'}
          onPressJar={() => onSelect({ type: 'jar' })}
        />
        <IdeaRow observation={turn.observation} selection={selection} onSelect={onSelect} />
        {hasCalendar && <AfternoonCalendar observation={turn.observation} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { ...SCENE_FRAME_STYLE, backgroundColor: ENAMELS.blue.shade },
  seats: { flexDirection: 'row', paddingTop: SPACING.xs },
  room: { position: 'absolute', top: 0, left: 0, right: 0 },
  tableTop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.wood,
  },
  table: {
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
    borderBottomWidth: SPACING.xs,
    borderBottomColor: PAINT.woodShade,
  },
});
