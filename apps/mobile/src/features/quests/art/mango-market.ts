import { drawFill, transformDrawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { COURIER_BICYCLE } from './bakery-landmarks';
import { drawStall, FRUIT_CART, FRUIT_CRATES, MARKET_HALL } from './market-landmarks';
import type { QuestArt } from './quest-art';
import { drawPavement } from './scene-backgrounds';
import { BUNTING, MANGO_TREE, PALM_TREE } from './town-landmarks';

const { red, green, blue } = ENAMELS;
const RED_STALL = drawStall(red.base, PAINT.leaf);
const GREEN_STALL = drawStall(green.base, PAINT.coral);
const BLUE_STALL = drawStall(blue.base, PAINT.orange);

export const MANGO_MARKET: QuestArt = {
  id: 2,
  scene: [
    drawFill(
      'M-500 0V-60Q-400-120-290-66Q-170-120 0-60Q150-124 290-64Q400-110 500-66V0Z',
      PAINT.leaf,
      0.4,
    ),
    ...drawPavement('#F2D49B'),
    transformDrawing(BUNTING, { x: -120, y: -108 }),
    transformDrawing(BUNTING, { x: 120, y: -108 }),
    transformDrawing(PALM_TREE, { x: -188, scale: 1.36 }),
    transformDrawing(PALM_TREE, { x: 174, scale: 1.36 }),
    transformDrawing(MARKET_HALL, { scale: 1.1 }),
    transformDrawing(MANGO_TREE, { x: -330, scale: 1.35 }),
    transformDrawing(MANGO_TREE, { x: 290, scale: 1.35 }),
    transformDrawing(RED_STALL, { x: -132, y: 8 }),
    transformDrawing(BLUE_STALL, { x: 132, y: 8 }),
    transformDrawing(FRUIT_CART, { x: -252, y: 10 }),
    transformDrawing(FRUIT_CRATES, { x: 226, y: 8 }),
    transformDrawing(GREEN_STALL, { x: -430, y: 8 }),
    transformDrawing(GREEN_STALL, { x: 390, y: 8 }),
    transformDrawing(PALM_TREE, { x: 460, scale: 1.1 }),
  ],
  groundColors: { light: green.tint, dark: '#1B4A3C' },
  groundMarkPath: 'l-3-6m7 6v-8m4 8l3-6',
  streets: [
    [
      transformDrawing(PALM_TREE, { x: -96, scale: 0.85 }),
      transformDrawing(MARKET_HALL, { scale: 0.76 }),
      transformDrawing(FRUIT_CRATES, { x: 92, scale: 0.85 }),
    ],
    [
      transformDrawing(RED_STALL, { x: -80 }),
      transformDrawing(BLUE_STALL, { x: 10 }),
      transformDrawing(MANGO_TREE, { x: 90, scale: 0.9 }),
    ],
    [
      transformDrawing(BUNTING, { y: -62 }),
      transformDrawing(MANGO_TREE, { x: -82, scale: 1.1 }),
      transformDrawing(FRUIT_CART, { y: 3, scale: 0.8 }),
      transformDrawing(MANGO_TREE, { x: 82, scale: 1.1 }),
    ],
    [
      transformDrawing(PALM_TREE, { x: -94, scale: 0.95 }),
      transformDrawing(GREEN_STALL, { x: -8, scale: 1.1 }),
      transformDrawing(COURIER_BICYCLE, { x: 86, y: 3 }),
    ],
    [
      transformDrawing(FRUIT_CRATES, { x: -88 }),
      transformDrawing(MANGO_TREE, { x: -14, scale: 1.2 }),
      transformDrawing(RED_STALL, { x: 78 }),
    ],
    [
      transformDrawing(BLUE_STALL, { x: -78 }),
      transformDrawing(PALM_TREE, { scale: 0.95 }),
      transformDrawing(FRUIT_CART, { x: 74, y: 3 }),
    ],
  ],
};
