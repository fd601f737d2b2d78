import {
  getCirclePath,
  getEllipsePath,
  getRectPath,
  getSparklePath,
  repeatPath,
} from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawShape,
  transformDrawing,
  type Drawing,
  type Shape,
} from '@/ui/drawing/shapes';
import { PAINT, type Enamel } from '@/ui/tokens';
import { CLOUD, GULLS } from './town-landmarks';

/** The origin is on the ground line, in the centre. A phone shows about x -180 to 180. */
export const SCENE_VIEW_BOX = '-500 -160 1000 184';
const SKY_PATH = getRectPath(-500, -160, 1000, 184);
const NIGHT_SKY_COLOR = '#1C2F5C';

function drawHorizonGlow(color: string, opacity: number): Drawing {
  return [138, 110, 80].map((radiusY) =>
    drawFill(getEllipsePath(0, 0, 5 * radiusY, radiusY), color, opacity),
  );
}

export function drawDaySky(enamel: Enamel): Drawing {
  return [
    drawFill(SKY_PATH, enamel.tint),
    ...drawHorizonGlow(PAINT.cream, 0.3),
    drawFill(getCirclePath(-118, -128, 17), PAINT.gold),
    transformDrawing(CLOUD, { x: -146, y: -112, scale: 0.8 }),
    transformDrawing(CLOUD, { x: 168, y: -126, scale: 0.8 }),
    transformDrawing(CLOUD, { x: -350, y: -120 }),
    transformDrawing(CLOUD, { x: 390, y: -116 }),
    transformDrawing(GULLS, { x: -84, y: -136, scale: 0.8 }),
  ];
}

export function drawNightSky(enamel: Enamel): Drawing {
  const starsPath = repeatPath(27, (index) =>
    getSparklePath(index * 37 - 484, -150 + ((index * 23) % 58), 2 + (index % 3)),
  );
  return [
    drawFill(SKY_PATH, NIGHT_SKY_COLOR),
    ...drawHorizonGlow(enamel.base, 0.22),
    drawFill(starsPath, PAINT.cream, 0.85),
    drawFill('M-118-146a16 16 0 1 0 16 21a14 14 0 0 1-16-21Z', PAINT.gold),
  ];
}

export function drawSkyline(color: string): Shape {
  const rooftops = 'v-58h22v-16l16-12l16 12v30h20v-38h30v22h14l12-12l12 12v60'.repeat(7);
  return drawFill(`M-500 0${rooftops}Z`, color, 0.35);
}

export function drawPavement(color: string): Drawing {
  const jointsPath = repeatPath(28, (index) => `M${index * 36 - 496} 9h16m2 8h16`);
  return [
    drawShape(getRectPath(-504, 0, 1008, 30), color),
    { ...drawLine(jointsPath), opacity: 0.2 },
  ];
}

/** The sea from the horizon at `y` to the lower edge of the scene. */
export function drawSea(y: number): Drawing {
  const wavesPath = repeatPath(
    24,
    (index) => `M${index * 42 - 496} ${y + 8 + ((index * 17) % (12 - y))}q4 4 8 0q4 4 8 0`,
  );
  return [
    drawShape(getRectPath(-504, y, 1008, 30 - y), PAINT.sea),
    drawLine(wavesPath, PAINT.sky, 1.6),
  ];
}
