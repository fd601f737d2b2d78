import { getArchPath, getRectPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawShape, transformDrawing, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { BAKERY } from './bakery-landmarks';
import { BUOY, COTTAGE, drawSailboat, FISHING_BOAT, LIGHTHOUSE, ROCKS } from './coast-landmarks';
import { CLOCK_TOWER, CREDIT_UNION, LOAN_SHOP } from './lender-landmarks';
import { drawStall, MARKET_HALL } from './market-landmarks';
import { drawSea } from './scene-backgrounds';
import { drawHouse, drawTownhouse, PALM_TREE, TAMARIND_TREE } from './town-landmarks';

const { red, teal, blue, plum, green } = ENAMELS;

const HILLSIDE: Drawing = [
  drawFill('M-504-30V-96Q-420-140-330-100Q-230-130-150-92Q-40-130 90-40Z', green.base, 0.55),
  drawShape('M-504-20V-66Q-380-96-250-76Q-130-70-70-86Q20-92 84-20Z', PAINT.leaf),
  transformDrawing(COTTAGE, { x: -400, y: -76, scale: 0.5 }),
  transformDrawing(TAMARIND_TREE, { x: -320, y: -76, scale: 0.5 }),
  transformDrawing(drawHouse(PAINT.gold, plum.base), { x: -236, y: -68, scale: 0.45 }),
  transformDrawing(drawHouse(PAINT.cream, red.base), { x: -150, y: -66, scale: 0.45 }),
  transformDrawing(drawHouse(PAINT.sky, blue.base), { x: -76, y: -72, scale: 0.45 }),
  transformDrawing(CLOCK_TOWER, { x: -46, y: -68, scale: 0.55 }),
  transformDrawing(TAMARIND_TREE, { x: -12, y: -76, scale: 0.5 }),
  transformDrawing(drawHouse(PAINT.coral, teal.base), { x: 20, y: -60, scale: 0.45 }),
];

const WATERFRONT: Drawing = [
  transformDrawing(drawHouse(PAINT.pink, teal.base), { x: -462, scale: 0.6 }),
  transformDrawing(PALM_TREE, { x: -424, scale: 0.6 }),
  transformDrawing(drawStall(red.base, PAINT.leaf), { x: -372, scale: 0.55 }),
  transformDrawing(CREDIT_UNION, { x: -296, scale: 0.58 }),
  transformDrawing(TAMARIND_TREE, { x: -234, scale: 0.6 }),
  transformDrawing(drawTownhouse(PAINT.pink, blue.base), { x: -186, scale: 0.58 }),
  transformDrawing(PALM_TREE, { x: -156, scale: 0.55 }),
  transformDrawing(BAKERY, { x: -108, scale: 0.58 }),
  transformDrawing(MARKET_HALL, { x: -20, scale: 0.56 }),
  transformDrawing(LOAN_SHOP, { x: 57, scale: 0.54 }),
  drawShape(getRectPath(-504, 0, 598, 14), PAINT.cream, 1.6),
  drawFill(
    repeatPath(27, (index) => getArchPath(index * 22 - 498, 5, 12, 9)),
    teal.shade,
  ),
];

export const TOWN_DRAWING: Drawing = [
  ...drawSea(-46),
  ...HILLSIDE,
  transformDrawing(WATERFRONT, { y: -22 }),
  drawShape('M108-22L116-38L130-44H156L170-34L178-22Z', PAINT.stone, 1.6),
  transformDrawing(LIGHTHOUSE, { x: 142, y: -40, scale: 0.72 }),
  transformDrawing(ROCKS, { x: 170, y: -19, scale: 0.6 }),
  transformDrawing(FISHING_BOAT, { x: -70, y: 16, scale: 0.62 }),
  transformDrawing(drawSailboat(PAINT.coral), { x: 106, y: 15, scale: 0.68 }),
  transformDrawing(drawSailboat(PAINT.gold), { x: 260, y: -18, scale: 0.55 }),
  transformDrawing(BUOY, { x: 330, y: 10, scale: 0.7 }),
  transformDrawing(FISHING_BOAT, { x: 420, y: -14, scale: 0.6 }),
  transformDrawing(drawSailboat(PAINT.lilac), { x: -336, y: 17, scale: 0.55 }),
];
