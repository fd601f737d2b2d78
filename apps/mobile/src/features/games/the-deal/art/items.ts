import type { ItemId } from '@money-quests/rules/games/the-deal';
import { getCirclePath, getRectPath } from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
  type Drawing,
} from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';

export const ITEM_VIEW_BOX = '0 0 48 48';

export const ITEM_ART: Record<ItemId, Drawing> = {
  headphones: [
    ...drawOutlinedLine('M9 30V24a15 16 0 0 1 30 0V30', PAINT.cream, 3),
    drawShape(
      'M15 26H9a5 5 0 0 0-5 5v8a5 5 0 0 0 5 5h6ZM33 26h6a5 5 0 0 1 5 5v8a5 5 0 0 1-5 5H33Z',
      PAINT.coral,
    ),
    drawShade('M11 26h4v18H11ZM33 26h4v18H33Z'),
  ],
  skateboard: [
    drawShape(getCirclePath(20, 41, 4.5) + getCirclePath(40, 21, 4.5), PAINT.gold),
    drawShape('M5 31L31 5a7.5 7.5 0 0 1 11 10L15 42A7.5 7.5 0 0 1 5 31Z', PAINT.sea),
    drawFill('M12 35L21 20L23 24L35 12L26 27L24 23Z', PAINT.cream),
  ],
  boots: [
    drawShape('M9 5H27V26Q42 27 43 38H9Z', PAINT.gold),
    drawShade(getRectPath(9, 5, 5, 33)),
    drawShape('M8 38H44V44H22V42H17V44H8Z', PAINT.slate),
    drawShape(getRectPath(7, 4, 22, 6), PAINT.orange),
  ],
  guitar: [
    drawShape('M19 20C26 13 36 23 29 30C29 50 5 48 3 35C2 26 10 21 19 20Z', PAINT.orange),
    ...drawOutlinedLine('M23 26L39 9', PAINT.woodShade, 3),
    drawShape('M36 8L42 2L46 6L40 12Z', PAINT.gold),
    drawFill(getCirclePath(19, 30, 4), PAINT.ink),
    drawLine('M9 34L15 40'),
  ],
  phone: [
    drawShape(
      'M16 3H32a4 4 0 0 1 4 4V41a4 4 0 0 1-4 4H16a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4Z',
      PAINT.slate,
    ),
    drawFill(getRectPath(15, 8, 18, 30), PAINT.sky),
    drawLine('M19 20L27 12M20 26L30 16M22 41.5H26', PAINT.white),
  ],
  laptop: [
    drawShape(getRectPath(8, 12, 32, 24), PAINT.slate),
    drawFill(getRectPath(11, 15, 26, 18), PAINT.mint),
    drawLine('M16 29V25M22 29V22M28 29V24M33 29V19'),
    drawShape('M8 36H40L46 44H2Z', PAINT.stone),
  ],
  fridge: [
    drawShape('M11 45V8a5 5 0 0 1 5-5H32a5 5 0 0 1 5 5V45Z', PAINT.mint),
    drawShade(getRectPath(32, 4, 5, 41)),
    drawLine('M11 18H37M16 9V13M16 23V31'),
    drawFill(getCirclePath(27, 27, 2.5), PAINT.coral),
  ],
  speaker: [
    drawShape(getRectPath(11, 5, 26, 40), PAINT.wood),
    drawShape(getCirclePath(24, 32, 8) + getCirclePath(24, 14, 4), PAINT.cream),
    drawFill(getCirclePath(24, 32, 3), PAINT.ink),
  ],
  mixer: [
    drawLine('M17 18V30'),
    drawShape('M12 6H34a8 8 0 0 1 8 8V45H8V40H32V19H12a6.5 6.5 0 0 1 0-13Z', PAINT.coral),
    drawShape('M5 27H29Q29 40 17 40T5 27Z', PAINT.stone),
    drawFill(getCirclePath(35, 13, 2.5), PAINT.cream),
  ],
  bike: [
    drawShape(getCirclePath(11, 36, 9) + getCirclePath(37, 36, 9), PAINT.cream),
    ...drawOutlinedLine('M11 36L18 23H32L23 36ZM37 36L30 14', PAINT.coral, 1.5),
    drawLine('M23 36L17 18M14 18H20M26 13H31', PAINT.ink, 3),
    drawShape('M34 14H46L44 23H36Z', PAINT.gold),
  ],
  oven: [
    drawShape(getRectPath(5, 7, 38, 38), PAINT.stone),
    drawShape(getRectPath(10, 20, 28, 19), PAINT.orange),
    drawShape('M15 35Q15 26 24 26T33 35Z', PAINT.gold),
    drawFill(
      getCirclePath(13, 13, 2.2) + getCirclePath(21, 13, 2.2) + getRectPath(28, 11, 10, 4),
      PAINT.ink,
    ),
  ],
};
