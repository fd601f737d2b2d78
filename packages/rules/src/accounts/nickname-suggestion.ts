import { createRandom } from '../random/index.ts';

const ADJECTIVES = [
  'Amber',
  'Bold',
  'Brave',
  'Clever',
  'Cosmic',
  'Epic',
  'Frosty',
  'Golden',
  'Jolly',
  'Lucky',
  'Lunar',
  'Maple',
  'Mighty',
  'Neon',
  'Nimble',
  'Pixel',
  'Rapid',
  'Solar',
  'Turbo',
  'Zesty',
];
const ANIMALS = [
  'Badger',
  'Bison',
  'Cobra',
  'Falcon',
  'Fox',
  'Gecko',
  'Heron',
  'Jaguar',
  'Koala',
  'Lemur',
  'Llama',
  'Lynx',
  'Moose',
  'Orca',
  'Otter',
  'Panda',
  'Puffin',
  'Raven',
  'Tiger',
  'Zebra',
];

export function suggestNickname(seed: number): string {
  const random = createRandom(seed);
  // The range stops below 69 and 88, which have sexual and extremist readings.
  const suffix = random.nextInteger(20, 68);
  return `${random.pickItem(ADJECTIVES)}_${random.pickItem(ANIMALS)}${suffix}`;
}
