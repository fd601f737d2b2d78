import type { Avatar } from '@money-quests/rules/avatars';
import type { Expression } from '@money-quests/rules/curriculum';
import {
  drawFill,
  drawLine,
  drawShade,
  drawShape,
  type Drawing,
  type Shape,
  type ShapeGroup,
} from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import { ACCESSORY_ART, type Accessory } from './accessories';
import { BODY_ART, SKINS, type Skin } from './bodies';
import { drawExpressionOverlay, drawFace } from './faces';
import { mirrorPath, PORTRAIT_SIZE } from './geometry';
import type { Hairstyle } from './hairstyle';
import { HAIRSTYLE_ART } from './hairstyles';
import { OUTFIT_ART, type Outfit } from './outfits';

export interface Appearance extends Pick<Avatar, 'body' | 'skinTone'> {
  hairstyle: Hairstyle;
  outfit: Outfit;
  accessories: Accessory[];
}

const HALO_WIDTH = 1.8;

/** A light border behind `shapes` that separates dark hair and skin from a dark background. */
function drawHalo(shapes: Shape[]): Shape[] {
  const pathsByStrokeWidth = new Map<number, string>();
  for (const { d, stroke, strokeWidth = 0 } of shapes) {
    if (stroke !== PAINT.ink) continue;
    const width = Math.ceil(strokeWidth);
    pathsByStrokeWidth.set(width, (pathsByStrokeWidth.get(width) ?? '') + d);
  }
  return [...pathsByStrokeWidth].map(([width, path]) =>
    drawLine(path, PAINT.cream, width + 2 * HALO_WIDTH),
  );
}

function drawTorso(outfit: Outfit, skin: Skin): Shape[] {
  return [
    drawShape('M16 124C16 104 24 97 40 93L50 89H70L80 93C96 97 104 104 104 124Z', outfit.color),
    ...(outfit.back ?? []),
    drawShade('M86 95C98 99 104 106 104 124H91Q93 106 86 95Z'),
    drawShape('M51 74V90C52 102 68 102 69 90V74Z', skin.base),
    drawFill('M52 78H68V89Q60 95 52 87Z', skin.shade),
    ...outfit.front,
  ];
}

function drawEars(skin: Skin): Shape[] {
  return [
    drawShape(mirrorPath('M37 54C29 48 28 65 37 66Z'), skin.base),
    drawLine(mirrorPath('M33.500 56.500Q33.500 60 35.500 62'), skin.shade, 1.8),
  ];
}

function scaleHorizontally(children: Shape[], scale: number): ShapeGroup {
  return {
    transform: `translate(${(PORTRAIT_SIZE / 2) * (1 - scale)} 0) scale(${scale} 1)`,
    children,
  };
}

export function drawPortrait(appearance: Appearance, expression: Expression): Drawing {
  const { hairstyle, outfit, accessories } = appearance;
  const body = BODY_ART[appearance.body];
  const skin = SKINS[appearance.skinTone];

  function drawAccessories(layer: Accessory['layer']): Shape[] {
    return accessories
      .filter((accessory) => accessory.layer === layer)
      .flatMap(({ shapes }) => shapes);
  }

  const backHair = hairstyle.back ?? [];
  const torso = drawTorso(outfit, skin);
  const head = [
    ...(hairstyle.middle ?? []),
    ...drawAccessories('neck'),
    ...(hairstyle.coversEars ? [] : drawEars(skin)),
    drawFill(body.headPath, skin.base),
    drawFill(body.headShadePath, skin.shade, 0.7),
    drawLine(body.headPath),
    ...drawAccessories('skin'),
    ...hairstyle.front,
    ...drawFace(expression, skin),
    ...drawAccessories('head'),
  ];
  return [
    ...drawHalo([...backHair, ...head]),
    scaleHorizontally(drawHalo(torso), body.torsoScale),
    ...backHair,
    scaleHorizontally(torso, body.torsoScale),
    ...head,
    ...drawExpressionOverlay(expression),
  ];
}

export function drawAvatar(avatar: Avatar, expression: Expression): Drawing {
  const appearance = {
    body: avatar.body,
    skinTone: avatar.skinTone,
    hairstyle: HAIRSTYLE_ART[avatar.hair],
    outfit: OUTFIT_ART[avatar.outfit],
    accessories: avatar.accessory ? [ACCESSORY_ART[avatar.accessory]] : [],
  };
  return drawPortrait(appearance, expression);
}
