import { z } from 'zod';
import { createRandom } from '../random/index.ts';

export const BODIES = ['slim', 'medium', 'broad', 'round'] as const;
export const SKIN_TONES = [
  'tone-1',
  'tone-2',
  'tone-3',
  'tone-4',
  'tone-5',
  'tone-6',
  'tone-7',
  'tone-8',
] as const;
export const HAIRSTYLES = [
  'afro',
  'braids',
  'locs',
  'cornrows',
  'puffs',
  'fade',
  'curls',
  'buzz',
  'fringe',
  'bob',
  'long',
  'ponytail',
  'mohawk',
  'hijab',
  'turban',
  'headwrap',
] as const;
export const OUTFITS = [
  'hoodie',
  'tee',
  'jersey',
  'denim',
  'varsity',
  'kurta',
  'dashiki',
  'overalls',
  'puffer',
  'blazer',
  'stripes',
  'tracksuit',
] as const;
export const ACCESSORIES = [
  'glasses',
  'sunglasses',
  'headphones',
  'earrings',
  'chain',
  'scarf',
  'hearing-aid',
  'freckles',
  'face-paint',
] as const;

export const avatarSchema = z.strictObject({
  body: z.enum(BODIES),
  skinTone: z.enum(SKIN_TONES),
  hair: z.enum(HAIRSTYLES),
  outfit: z.enum(OUTFITS),
  accessory: z.enum(ACCESSORIES).nullable(),
});
export type Avatar = z.infer<typeof avatarSchema>;

export function createRandomAvatar(seed: number): Avatar {
  const random = createRandom(seed);
  return {
    body: random.pickItem(BODIES),
    skinTone: random.pickItem(SKIN_TONES),
    hair: random.pickItem(HAIRSTYLES),
    outfit: random.pickItem(OUTFITS),
    accessory: random.pickItem([null, ...ACCESSORIES]),
  };
}
