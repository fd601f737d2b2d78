import { transformDrawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { BAKERY, CAFE_TABLE, COURIER_BICYCLE, TOWN_BUS } from './bakery-landmarks';
import type { QuestArt } from './quest-art';
import { drawPavement, drawSkyline } from './scene-backgrounds';
import { BUNTING, drawHouse, drawTownhouse, STREET_LAMP, TAMARIND_TREE } from './town-landmarks';

const { red, teal, blue } = ENAMELS;
const CORAL_SHOP = drawTownhouse(PAINT.coral, teal.base);
const BLUE_SHOP = drawTownhouse(PAINT.sky, red.base);
const MINT_HOUSE = drawHouse(PAINT.mint, red.base);
const CREAM_HOUSE = drawHouse(PAINT.cream, blue.base);

export const BAKERY_LANE: QuestArt = {
  id: 1,
  scene: [
    drawSkyline(PAINT.coral),
    ...drawPavement(PAINT.cream),
    transformDrawing(BUNTING, { x: -188, y: -92 }),
    transformDrawing(CREAM_HOUSE, { x: -460 }),
    transformDrawing(TAMARIND_TREE, { x: -398 }),
    transformDrawing(MINT_HOUSE, { x: -336 }),
    transformDrawing(BLUE_SHOP, { x: -274 }),
    transformDrawing(CORAL_SHOP, { x: -100 }),
    transformDrawing(MINT_HOUSE, { x: 100 }),
    transformDrawing(BAKERY, { scale: 1.08 }),
    transformDrawing(TAMARIND_TREE, { x: 172, scale: 1.1 }),
    transformDrawing(CREAM_HOUSE, { x: 336 }),
    transformDrawing(CORAL_SHOP, { x: 400 }),
    transformDrawing(BLUE_SHOP, { x: 464 }),
    transformDrawing(CAFE_TABLE, { x: -170, y: 5 }),
    transformDrawing(STREET_LAMP, { x: -222, y: 3 }),
    transformDrawing(COURIER_BICYCLE, { x: 124, y: 12 }),
    transformDrawing(TOWN_BUS, { x: 256, y: 12 }),
  ],
  groundColors: { light: red.tint, dark: '#57292B' },
  groundMarkPath: 'h10m4 0h10m-17 6h10',
  streets: [
    [
      transformDrawing(CAFE_TABLE, { x: -88, scale: 0.85 }),
      transformDrawing(BAKERY, { scale: 0.76 }),
      transformDrawing(TAMARIND_TREE, { x: 90, scale: 0.85 }),
    ],
    [
      transformDrawing(CORAL_SHOP, { x: -92, scale: 0.8 }),
      transformDrawing(MINT_HOUSE, { x: -38, scale: 0.8 }),
      transformDrawing(STREET_LAMP, { x: 8 }),
      transformDrawing(TOWN_BUS, { x: 72, y: 4 }),
    ],
    [
      transformDrawing(BUNTING, { y: -66 }),
      transformDrawing(CREAM_HOUSE, { x: -86 }),
      transformDrawing(COURIER_BICYCLE, { y: 3 }),
      transformDrawing(BLUE_SHOP, { x: 82, scale: 0.8 }),
    ],
    [
      transformDrawing(TAMARIND_TREE, { x: -82, scale: 1.1 }),
      transformDrawing(CAFE_TABLE, { x: -4 }),
      transformDrawing(CAFE_TABLE, { x: 64 }),
      transformDrawing(STREET_LAMP, { x: 112 }),
    ],
    [
      transformDrawing(MINT_HOUSE, { x: -88, scale: 0.85 }),
      transformDrawing(BLUE_SHOP, { x: -32, scale: 0.8 }),
      transformDrawing(CORAL_SHOP, { x: 20, scale: 0.8 }),
      transformDrawing(COURIER_BICYCLE, { x: 90, y: 3 }),
    ],
    [
      transformDrawing(TOWN_BUS, { x: -72, y: 4 }),
      transformDrawing(TAMARIND_TREE, { x: 18 }),
      transformDrawing(CREAM_HOUSE, { x: 88, scale: 0.9 }),
    ],
  ],
};
