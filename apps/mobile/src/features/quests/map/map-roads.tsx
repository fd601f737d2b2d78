import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { getQuestArt } from '../art/quest-art-table';
import {
  drawStraightRoad,
  drawStreet,
  MAP_WIDTH,
  STRAIGHT_ROAD_HEIGHT,
  STREET_HEIGHT,
  type MapSide,
} from './map-drawings';

interface RoadProps {
  side: MapSide;
  isReached: boolean;
}

/** Stretches to the height of its parent, which depends on the text size. */
export function StraightRoad({ side, isReached }: RoadProps): ReactNode {
  return (
    <Illustration
      drawing={drawStraightRoad(side, isReached)}
      viewBox={`0 0 ${MAP_WIDTH} ${STRAIGHT_ROAD_HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.straightRoad}
    />
  );
}

interface StreetProps extends RoadProps {
  questId: number;
  streetIndex: number;
}

export const Street = memo(function Street({
  questId,
  streetIndex,
  side,
  isReached,
}: StreetProps): ReactNode {
  return (
    <Illustration
      drawing={drawStreet(getQuestArt(questId), streetIndex, side, isReached)}
      viewBox={`0 0 ${MAP_WIDTH} ${STREET_HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.street}
    />
  );
});

const styles = StyleSheet.create({
  // The vertical overlap hides rounding gaps between adjacent segments.
  straightRoad: { position: 'absolute', top: -1, bottom: -1, left: 0, right: 0 },
  street: { width: '100%', aspectRatio: MAP_WIDTH / STREET_HEIGHT },
});
