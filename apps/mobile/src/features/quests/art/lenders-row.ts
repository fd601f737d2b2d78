import { placeDrawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { TOWN_BUS } from './bakery-landmarks';
import {
  CLOCK_TOWER,
  CREDIT_UNION,
  FOUNTAIN,
  LOAN_SHOP,
  PHONE_BILLBOARD,
} from './lender-landmarks';
import type { QuestArt } from './quest-art';
import { drawPavement, drawSkyline } from './scene-backgrounds';
import { drawTownhouse, STREET_LAMP, TAMARIND_TREE } from './town-landmarks';

const { plum, teal } = ENAMELS;
const GOLD_SHOP = drawTownhouse(PAINT.gold, plum.base);
const LILAC_SHOP = drawTownhouse(PAINT.lilac, teal.base);

export const LENDERS_ROW: QuestArt = {
  id: 3,
  scene: [
    drawSkyline('#A868C4'),
    ...drawPavement(PAINT.stone),
    placeDrawing(LILAC_SHOP, { x: -462 }),
    placeDrawing(TAMARIND_TREE, { x: -390 }),
    placeDrawing(FOUNTAIN, { x: -306, y: 8 }),
    placeDrawing(GOLD_SHOP, { x: -228 }),
    placeDrawing(CREDIT_UNION, { x: -122 }),
    placeDrawing(GOLD_SHOP, { x: 92 }),
    placeDrawing(LOAN_SHOP, { scale: 1.12 }),
    placeDrawing(CLOCK_TOWER, { x: 148 }),
    placeDrawing(PHONE_BILLBOARD, { x: 226, scale: 1.1 }),
    placeDrawing(LILAC_SHOP, { x: 320 }),
    placeDrawing(GOLD_SHOP, { x: 384 }),
    placeDrawing(TAMARIND_TREE, { x: 460 }),
    placeDrawing(STREET_LAMP, { x: -188, y: 8 }),
  ],
  groundColors: { light: plum.tint, dark: '#432B52' },
  groundMarkPath: 'l7-4l7 4l-7 4Z',
  streets: [
    [
      placeDrawing(PHONE_BILLBOARD, { x: -84, scale: 0.8 }),
      placeDrawing(LOAN_SHOP, { x: 6, scale: 0.78 }),
      placeDrawing(GOLD_SHOP, { x: 82, scale: 0.75 }),
    ],
    [
      placeDrawing(CLOCK_TOWER, { x: -94, scale: 0.7 }),
      placeDrawing(FOUNTAIN, { x: -14, scale: 1.2 }),
      placeDrawing(TAMARIND_TREE, { x: 80 }),
    ],
    [
      placeDrawing(STREET_LAMP, { x: -90 }),
      placeDrawing(CREDIT_UNION, { scale: 0.96 }),
      placeDrawing(STREET_LAMP, { x: 90 }),
    ],
    [
      placeDrawing(LILAC_SHOP, { x: -94, scale: 0.8 }),
      placeDrawing(GOLD_SHOP, { x: -40, scale: 0.8 }),
      placeDrawing(PHONE_BILLBOARD, { x: 56, scale: 1.15 }),
    ],
    [
      placeDrawing(TOWN_BUS, { x: -68, y: 4 }),
      placeDrawing(CLOCK_TOWER, { x: 20, scale: 0.7 }),
      placeDrawing(LILAC_SHOP, { x: 78, scale: 0.8 }),
    ],
    [
      placeDrawing(CREDIT_UNION, { x: -70, scale: 0.85 }),
      placeDrawing(TAMARIND_TREE, { x: 16, scale: 0.9 }),
      placeDrawing(FOUNTAIN, { x: 86, scale: 0.9 }),
    ],
  ],
};
