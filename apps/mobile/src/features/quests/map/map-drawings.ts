import { getItemAt } from '@money-quests/rules/collections';
import { drawLine, transformDrawing, type Drawing, type Shape } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import type { QuestArt } from '../art/quest-art';

export type MapSide = 'left' | 'right';

// Map units. The map scales to the width of its container.
export const MAP_WIDTH = 360;
export const STREET_HEIGHT = 164;
export const STRAIGHT_ROAD_HEIGHT = 100;
/** The distance from the edge of the map to the centre of a straight road. */
export const ROAD_INSET = 48;

const LANDMARK_BASELINE = 106;
const LAYOUTS = {
  left: {
    straightPath: `M${ROAD_INSET} 0V${STRAIGHT_ROAD_HEIGHT}`,
    streetPath: 'M48 0C48 30 32 44 32 74S56 122 96 122H268Q312 122 312 164',
    landmarkX: 208,
  },
  right: {
    straightPath: `M${MAP_WIDTH - ROAD_INSET} 0V${STRAIGHT_ROAD_HEIGHT}`,
    streetPath: 'M312 0C312 30 328 44 328 74S304 122 264 122H92Q48 122 48 164',
    landmarkX: 152,
  },
};
const GROUND_MARK_POINTS = ['76 22', '172 12', '262 24', '4 138', '112 150', '216 152', '332 136'];

function drawRoad(path: string, isReached: boolean): Shape[] {
  return [
    drawLine(path, PAINT.ink, 32),
    drawLine(path, isReached ? PAINT.gold : PAINT.cream, 28),
    { ...drawLine(path, isReached ? PAINT.woodShade : PAINT.stone, 2.5), strokeDasharray: '8 12' },
  ];
}

export function drawStraightRoad(side: MapSide, isReached: boolean): Drawing {
  return drawRoad(LAYOUTS[side].straightPath, isReached);
}

/** The road from `startSide` to the opposite side, with the landmarks that stand along it. */
export function drawStreet(
  art: QuestArt,
  streetIndex: number,
  startSide: MapSide,
  isReached: boolean,
): Drawing {
  const { streetPath, landmarkX } = LAYOUTS[startSide];
  const groundMarksPath = GROUND_MARK_POINTS.map((point) => `M${point}${art.groundMarkPath}`).join(
    '',
  );
  const landmarks = getItemAt(art.streets, streetIndex % art.streets.length);
  return [
    { ...drawLine(groundMarksPath, PAINT.white), opacity: 0.5 },
    ...drawRoad(streetPath, isReached),
    transformDrawing(landmarks, { x: landmarkX, y: LANDMARK_BASELINE }),
  ];
}
