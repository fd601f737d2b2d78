import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  ACCESSORIES,
  BODIES,
  HAIRSTYLES,
  OUTFITS,
  SKIN_TONES,
  type Avatar,
} from '@money-quests/rules/avatars';

export type AvatarPart = keyof Avatar;
type AvatarOption = Avatar[AvatarPart];

export const AVATAR_PARTS: readonly AvatarPart[] = [
  'body',
  'skinTone',
  'hair',
  'outfit',
  'accessory',
];

export const PART_LABELS: Record<AvatarPart, MessageDescriptor> = {
  body: msg`Body`,
  skinTone: msg`Skin`,
  hair: msg`Hair`,
  outfit: msg`Outfit`,
  accessory: msg`Extras`,
};

export const PART_OPTIONS: Record<AvatarPart, readonly AvatarOption[]> = {
  body: BODIES,
  skinTone: SKIN_TONES,
  hair: HAIRSTYLES,
  outfit: OUTFITS,
  accessory: [null, ...ACCESSORIES],
};

const OPTION_LABELS: Record<NonNullable<AvatarOption>, MessageDescriptor> = {
  slim: msg`Slim`,
  medium: msg`Medium`,
  broad: msg`Broad`,
  round: msg`Round`,
  'tone-1': msg`Very light`,
  'tone-2': msg`Light`,
  'tone-3': msg`Light tan`,
  'tone-4': msg`Tan`,
  'tone-5': msg`Light brown`,
  'tone-6': msg`Brown`,
  'tone-7': msg`Dark brown`,
  'tone-8': msg`Deep brown`,
  afro: msg`Afro`,
  braids: msg`Box braids`,
  locs: msg`Locs`,
  cornrows: msg`Cornrows`,
  puffs: msg`Puffs`,
  fade: msg`High-top fade`,
  curls: msg`Curls`,
  buzz: msg`Buzz cut`,
  fringe: msg`Fringe`,
  bob: msg`Bob`,
  long: msg`Long waves`,
  ponytail: msg`Ponytail`,
  mohawk: msg`Mohawk`,
  hijab: msg`Hijab`,
  turban: msg`Turban`,
  headwrap: msg`Headwrap`,
  hoodie: msg`Hoodie`,
  tee: msg`T-shirt`,
  jersey: msg`Football shirt`,
  denim: msg`Denim jacket`,
  varsity: msg`Varsity jacket`,
  kurta: msg`Kurta`,
  dashiki: msg`Dashiki`,
  overalls: msg`Dungarees`,
  puffer: msg`Puffer jacket`,
  blazer: msg`Blazer`,
  stripes: msg`Striped top`,
  tracksuit: msg`Tracksuit`,
  glasses: msg`Glasses`,
  sunglasses: msg`Sunglasses`,
  headphones: msg`Headphones`,
  earrings: msg`Earrings`,
  chain: msg`Chain`,
  scarf: msg`Scarf`,
  'hearing-aid': msg`Hearing aid`,
  freckles: msg`Freckles`,
  'face-paint': msg`Face paint`,
};

export function getOptionLabel(option: AvatarOption): MessageDescriptor {
  return option === null ? msg`No accessory` : OPTION_LABELS[option];
}
