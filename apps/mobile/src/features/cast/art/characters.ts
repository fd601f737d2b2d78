import { getOrCreate } from '@money-quests/rules/collections';
import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import { ACCESSORY_ART, drawHeadphones } from '@/features/avatar/art/accessories';
import { HAIR_COLORS } from '@/features/avatar/art/hairstyle';
import { drawHijab } from '@/features/avatar/art/head-coverings';
import { OUTFIT_ART } from '@/features/avatar/art/outfits';
import { drawPortrait, type Appearance } from '@/features/avatar/art/portrait';
import { drawFringe } from '@/features/avatar/art/straight-hair';
import { drawBoxBraids, drawPuffs } from '@/features/avatar/art/textured-hair';
import { transformDrawing, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import * as accessories from './cast-accessories';
import * as hairstyles from './cast-hairstyles';
import * as outfits from './cast-outfits';

/** Shrinks a portrait towards the centre of its lower edge. */
const CHILD_PLACEMENT = { x: 8.4, y: 16.8, scale: 0.86 };

const CHARACTERS: Record<CharacterId, Appearance & { isChild?: boolean }> = {
  nia: {
    body: 'slim',
    skinTone: 'tone-7',
    hairstyle: drawBoxBraids(HAIR_COLORS.plum),
    outfit: OUTFIT_ART.tee,
    accessories: [accessories.EYELASHES, drawHeadphones(PAINT.coral)],
  },
  theo: {
    body: 'slim',
    skinTone: 'tone-1',
    hairstyle: drawFringe(HAIR_COLORS.ginger),
    outfit: outfits.SWEATER_VEST,
    accessories: [ACCESSORY_ART.freckles, ACCESSORY_ART.glasses],
  },
  rosa: {
    body: 'round',
    skinTone: 'tone-3',
    hairstyle: hairstyles.BAKER_HAT,
    outfit: outfits.BAKER_APRON,
    accessories: [accessories.EYELASHES, ACCESSORY_ART.earrings],
  },
  kofi: {
    body: 'broad',
    skinTone: 'tone-7',
    hairstyle: hairstyles.BIKE_HELMET,
    outfit: OUTFIT_ART.tracksuit,
    accessories: [accessories.CHIN_BEARD, accessories.COURIER_STRAP],
  },
  nana: {
    body: 'round',
    skinTone: 'tone-6',
    hairstyle: hairstyles.SILVER_BUN,
    outfit: outfits.CARDIGAN,
    accessories: [accessories.WRINKLES, accessories.READING_GLASSES],
  },
  pip: {
    body: 'round',
    skinTone: 'tone-5',
    hairstyle: drawPuffs(HAIR_COLORS.espresso),
    outfit: OUTFIT_ART.overalls,
    accessories: [accessories.EYELASHES],
    isChild: true,
  },
  lin: {
    body: 'medium',
    skinTone: 'tone-2',
    hairstyle: hairstyles.RECEDING_HAIR_WITH_LOUPE,
    outfit: outfits.WORK_APRON,
    accessories: [accessories.WRINKLES, accessories.GREY_MOUSTACHE],
  },
  vic: {
    body: 'broad',
    skinTone: 'tone-2',
    hairstyle: hairstyles.POMPADOUR,
    outfit: outfits.PINSTRIPE_SUIT,
    accessories: [accessories.CURLED_MOUSTACHE, ACCESSORY_ART.chain],
  },
  samira: {
    body: 'medium',
    skinTone: 'tone-4',
    hairstyle: drawHijab({ base: ENAMELS.teal.base, detail: PAINT.sea }),
    outfit: outfits.ADVISER_JACKET,
    accessories: [accessories.EYELASHES],
  },
  blaze: {
    body: 'medium',
    skinTone: 'tone-3',
    hairstyle: hairstyles.FLAME_SPIKES,
    outfit: outfits.STREAMER_JACKET,
    accessories: [drawHeadphones(PAINT.leaf), accessories.HEADSET_MICROPHONE],
  },
};

const drawingCache = new Map<string, Drawing>();

export function drawCharacter(characterId: CharacterId, expression: Expression): Drawing {
  return getOrCreate(drawingCache, `${characterId} ${expression}`, () => {
    const character = CHARACTERS[characterId];
    const portrait = drawPortrait(character, expression);
    return character.isChild ? [transformDrawing(portrait, CHILD_PLACEMENT)] : portrait;
  });
}
