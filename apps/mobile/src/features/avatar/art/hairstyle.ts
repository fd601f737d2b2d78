import type { Shape } from '@/ui/drawing/shapes';

export interface Hairstyle {
  /** Behind the torso. */
  back?: Shape[];
  /** Over the outfit and behind the head. */
  middle?: Shape[];
  /** Over the head. */
  front: Shape[];
  coversEars?: boolean;
}

export interface HairColor {
  base: string;
  /** Strands, curls and folds. */
  detail: string;
}

export const HAIR_COLORS = {
  black: { base: '#2E2733', detail: '#675A70' },
  espresso: { base: '#3F2822', detail: '#805541' },
  chestnut: { base: '#74401F', detail: '#AE7040' },
  ginger: { base: '#CF5F24', detail: '#F59A52' },
  honey: { base: '#E8AE45', detail: '#B67A22' },
  silver: { base: '#DEDCE4', detail: '#9B98AA' },
  plum: { base: '#55266B', detail: '#A868C4' },
  pink: { base: '#E8458B', detail: '#FFA3C8' },
  navy: { base: '#232F55', detail: '#4F7FD0' },
} satisfies Record<string, HairColor>;

/** Hair cut close to the scalp, with a straight hairline. */
export const CROPPED_HAIR_PATH =
  'M35 55C32 31 44 20 60 20S88 31 85 55L81.500 53L80.500 42L77 35.500Q60 32 43 35.500L39.500 42L38.500 53Z';

/** Hair pulled back from a centre parting. */
export const PARTED_HAIR_PATH =
  'M35 55C29 30 43 18 60 18S91 30 85 55C82 42 74 36 60 31C46 36 38 42 35 55Z';
