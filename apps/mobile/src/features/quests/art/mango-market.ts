import { drawFill, placeDrawing } from '@/ui/drawing/shapes';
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
    placeDrawing(BUNTING, { x: -120, y: -108 }),
    placeDrawing(BUNTING, { x: 120, y: -108 }),
    placeDrawing(PALM_TREE, { x: -188, scale: 1.36 }),
    placeDrawing(PALM_TREE, { x: 174, scale: 1.36 }),
    placeDrawing(MARKET_HALL, { scale: 1.1 }),
    placeDrawing(MANGO_TREE, { x: -330, scale: 1.35 }),
    placeDrawing(MANGO_TREE, { x: 290, scale: 1.35 }),
    placeDrawing(RED_STALL, { x: -132, y: 8 }),
    placeDrawing(BLUE_STALL, { x: 132, y: 8 }),
    placeDrawing(FRUIT_CART, { x: -252, y: 10 }),
    placeDrawing(FRUIT_CRATES, { x: 226, y: 8 }),
    placeDrawing(GREEN_STALL, { x: -430, y: 8 }),
    placeDrawing(GREEN_STALL, { x: 390, y: 8 }),
    placeDrawing(PALM_TREE, { x: 460, scale: 1.1 }),
  ],
  groundColors: { light: green.tint, dark: '#1B4A3C' },
  groundMarkPath: 'l-3-6m7 6v-8m4 8l3-6',
  streets: [
    [
      placeDrawing(PALM_TREE, { x: -96, scale: 0.85 }),
      placeDrawing(MARKET_HALL, { scale: 0.76 }),
      placeDrawing(FRUIT_CRATES, { x: 92, scale: 0.85 }),
    ],
    [
      placeDrawing(RED_STALL, { x: -80 }),
      placeDrawing(BLUE_STALL, { x: 10 }),
      placeDrawing(MANGO_TREE, { x: 90, scale: 0.9 }),
    ],
    [
      placeDrawing(BUNTING, { y: -62 }),
      placeDrawing(MANGO_TREE, { x: -82, scale: 1.1 }),
      placeDrawing(FRUIT_CART, { y: 3, scale: 0.8 }),
      placeDrawing(MANGO_TREE, { x: 82, scale: 1.1 }),
    ],
    [
      placeDrawing(PALM_TREE, { x: -94, scale: 0.95 }),
      placeDrawing(GREEN_STALL, { x: -8, scale: 1.1 }),
      placeDrawing(COURIER_BICYCLE, { x: 86, y: 3 }),
    ],
    [
      placeDrawing(FRUIT_CRATES, { x: -88 }),
      placeDrawing(MANGO_TREE, { x: -14, scale: 1.2 }),
      placeDrawing(RED_STALL, { x: 78 }),
    ],
    [
      placeDrawing(BLUE_STALL, { x: -78 }),
      placeDrawing(PALM_TREE, { scale: 0.95 }),
      placeDrawing(FRUIT_CART, { x: 74, y: 3 }),
    ],
  ],
};
