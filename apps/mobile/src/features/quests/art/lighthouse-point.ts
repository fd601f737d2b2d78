import { drawShade, drawShape, transformDrawing, type Drawing } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import {
  BUOY,
  COTTAGE,
  drawSailboat,
  FISHING_BOAT,
  LIGHTHOUSE,
  ROCKS,
  STORM_CLOUD,
} from './coast-landmarks';
import type { QuestArt } from './quest-art';
import { drawSea } from './scene-backgrounds';
import { PALM_TREE } from './town-landmarks';

const GOLD_SAILBOAT = drawSailboat(PAINT.gold);
const CORAL_SAILBOAT = drawSailboat(PAINT.coral);

function drawIsland(landmark: Drawing, landmarkScale: number): Drawing {
  return [
    drawShape('M-48-5Q-38-19-20-18H20Q38-19 48-5Z', '#F2D49B'),
    transformDrawing(landmark, { y: -14, scale: landmarkScale }),
  ];
}

export const LIGHTHOUSE_POINT: QuestArt = {
  id: 4,
  scene: [
    ...drawSea(-36),
    drawShape('M-170 18L-156-4L-140-16H38L54-2L68 18Z', PAINT.stone),
    drawShade('M38-16L54-2L68 18H34L40 2ZM-60-10L-46 18H-72ZM-126-10L-118 18H-140Z'),
    drawShape(
      'M-150-10Q-146-22-130-22H28Q42-22 46-10Q30-4 14-9Q-10-1-34-9Q-60-1-86-9Q-120-1-150-10Z',
      PAINT.leaf,
    ),
    transformDrawing(PALM_TREE, { x: -134, y: -16, scale: 0.85 }),
    transformDrawing(COTTAGE, { x: -76, y: -16 }),
    transformDrawing(LIGHTHOUSE, { y: -16, scale: 1.02 }),
    transformDrawing(ROCKS, { x: 62, y: 20 }),
    transformDrawing(STORM_CLOUD, { x: 150, y: -66, scale: 1.15 }),
    transformDrawing(FISHING_BOAT, { x: 138, y: 2 }),
    transformDrawing(BUOY, { x: 236, y: 10 }),
    transformDrawing(GOLD_SAILBOAT, { x: -250, y: 4 }),
    transformDrawing(ROCKS, { x: -390, y: -6, scale: 1.3 }),
    transformDrawing(STORM_CLOUD, { x: 290, y: -60 }),
    transformDrawing(CORAL_SAILBOAT, { x: 390, y: -10, scale: 0.8 }),
  ],
  groundColors: { light: '#8CC8EE', dark: '#1A3F70' },
  groundMarkPath: 'q4 4 8 0q4 4 8 0',
  streets: [
    [
      transformDrawing(drawIsland(COTTAGE, 0.9), { x: -62, scale: 1.1 }),
      transformDrawing(FISHING_BOAT, { x: 68, y: -12 }),
    ],
    [
      transformDrawing(GOLD_SAILBOAT, { x: -80, y: -12 }),
      transformDrawing(BUOY, { x: -6, y: -30 }),
      transformDrawing(drawIsland(PALM_TREE, 0.8), { x: 72 }),
    ],
    [
      transformDrawing(ROCKS, { x: -84, y: -12 }),
      transformDrawing(STORM_CLOUD, { x: -12, y: -20 }),
      transformDrawing(FISHING_BOAT, { x: 76, y: -14, rotation: -8 }),
    ],
    [
      transformDrawing(drawIsland(LIGHTHOUSE, 0.66), { x: -60 }),
      transformDrawing(ROCKS, { x: 4, y: -8, scale: 0.7 }),
      transformDrawing(CORAL_SAILBOAT, { x: 78, y: -14 }),
    ],
    [
      transformDrawing(STORM_CLOUD, { x: -78, y: -20 }),
      transformDrawing(BUOY, { y: -12, rotation: 10 }),
      transformDrawing(drawIsland(COTTAGE, 0.75), { x: 76 }),
    ],
    [
      transformDrawing(drawIsland(PALM_TREE, 0.8), { x: -76 }),
      transformDrawing(CORAL_SAILBOAT, { x: 12, y: -34, scale: 0.75 }),
      transformDrawing(GOLD_SAILBOAT, { x: 82, y: -12 }),
    ],
    [
      transformDrawing(ROCKS, { x: -84, y: -10 }),
      transformDrawing(drawIsland(LIGHTHOUSE, 0.66), { x: 4 }),
      transformDrawing(BUOY, { x: 92, y: -14 }),
    ],
  ],
};
