import { transformDrawing } from '@/ui/drawing/shapes';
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
    transformDrawing(LILAC_SHOP, { x: -462 }),
    transformDrawing(TAMARIND_TREE, { x: -390 }),
    transformDrawing(FOUNTAIN, { x: -306, y: 8 }),
    transformDrawing(GOLD_SHOP, { x: -228 }),
    transformDrawing(CREDIT_UNION, { x: -122 }),
    transformDrawing(GOLD_SHOP, { x: 92 }),
    transformDrawing(LOAN_SHOP, { scale: 1.12 }),
    transformDrawing(CLOCK_TOWER, { x: 148 }),
    transformDrawing(PHONE_BILLBOARD, { x: 226, scale: 1.1 }),
    transformDrawing(LILAC_SHOP, { x: 320 }),
    transformDrawing(GOLD_SHOP, { x: 384 }),
    transformDrawing(TAMARIND_TREE, { x: 460 }),
    transformDrawing(STREET_LAMP, { x: -188, y: 8 }),
  ],
  groundColors: { light: plum.tint, dark: '#432B52' },
  groundMarkPath: 'l7-4l7 4l-7 4Z',
  streets: [
    [
      transformDrawing(PHONE_BILLBOARD, { x: -84, scale: 0.8 }),
      transformDrawing(LOAN_SHOP, { x: 6, scale: 0.78 }),
      transformDrawing(GOLD_SHOP, { x: 82, scale: 0.75 }),
    ],
    [
      transformDrawing(CLOCK_TOWER, { x: -94, scale: 0.7 }),
      transformDrawing(FOUNTAIN, { x: -14, scale: 1.2 }),
      transformDrawing(TAMARIND_TREE, { x: 80 }),
    ],
    [
      transformDrawing(STREET_LAMP, { x: -90 }),
      transformDrawing(CREDIT_UNION, { scale: 0.96 }),
      transformDrawing(STREET_LAMP, { x: 90 }),
    ],
    [
      transformDrawing(LILAC_SHOP, { x: -94, scale: 0.8 }),
      transformDrawing(GOLD_SHOP, { x: -40, scale: 0.8 }),
      transformDrawing(PHONE_BILLBOARD, { x: 56, scale: 1.15 }),
    ],
    [
      transformDrawing(TOWN_BUS, { x: -68, y: 4 }),
      transformDrawing(CLOCK_TOWER, { x: 20, scale: 0.7 }),
      transformDrawing(LILAC_SHOP, { x: 78, scale: 0.8 }),
    ],
    [
      transformDrawing(CREDIT_UNION, { x: -70, scale: 0.85 }),
      transformDrawing(TAMARIND_TREE, { x: 16, scale: 0.9 }),
      transformDrawing(FOUNTAIN, { x: 86, scale: 0.9 }),
    ],
  ],
};
