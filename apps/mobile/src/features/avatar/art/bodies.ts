import type { Avatar } from '@money-quests/rules/avatars';

export interface Skin {
  base: string;
  shade: string;
  /** The cheeks and the lower lip. */
  blush: string;
}

export const SKINS: Record<Avatar['skinTone'], Skin> = {
  'tone-1': { base: '#FFE0CC', shade: '#EDB89E', blush: '#F7A391' },
  'tone-2': { base: '#F8CFA6', shade: '#E2A97B', blush: '#EF9A7E' },
  'tone-3': { base: '#EBB583', shade: '#D0915D', blush: '#E5876A' },
  'tone-4': { base: '#D79A63', shade: '#B87843', blush: '#D6735A' },
  'tone-5': { base: '#BC7C4A', shade: '#9B5E32', blush: '#C9634C' },
  'tone-6': { base: '#A0633A', shade: '#7F4827', blush: '#C0604B' },
  'tone-7': { base: '#834E2F', shade: '#63371F', blush: '#B35B48' },
  'tone-8': { base: '#683D28', shade: '#4B2819', blush: '#A55747' },
};

interface Body {
  headPath: string;
  headShadePath: string;
  /** Horizontal scale of the neck and the outfit. */
  torsoScale: number;
}

// All bodies share the upper half of the head, so that every hairstyle fits every body.
const UPPER_HEAD = 'M36 50C36 32 46 23 60 23S84 32 84 50';

export const BODY_ART: Record<Avatar['body'], Body> = {
  slim: {
    headPath: `${UPPER_HEAD}V58C84 73 69 86 60 86S36 73 36 58Z`,
    headShadePath: 'M78 34Q84 40 84 50V58C84 73 69 86 60 86C76 76 82 62 78 34Z',
    torsoScale: 0.86,
  },
  medium: {
    headPath: `${UPPER_HEAD}V60C84 76 72 86 60 86S36 76 36 60Z`,
    headShadePath: 'M78 34Q84 40 84 50V60C84 76 72 86 60 86C78 78 82 62 78 34Z',
    torsoScale: 1,
  },
  broad: {
    headPath: `${UPPER_HEAD}V67Q83 78 70 85Q60 88 50 85Q37 78 36 67Z`,
    headShadePath: 'M78 34Q84 40 84 50V67Q83 78 70 85L63 86C81 76 81 64 78 34Z',
    torsoScale: 1.2,
  },
  round: {
    headPath: `${UPPER_HEAD}C84 56 87 61 86 69C84 82 73 87 60 87S36 82 34 69C33 61 36 56 36 50Z`,
    headShadePath: 'M78 34Q84 40 84 50C84 56 87 61 86 69C84 82 73 87 60 87C84 80 83 64 78 34Z',
    torsoScale: 1.13,
  },
};
