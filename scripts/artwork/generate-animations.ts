import { writeFile } from 'node:fs/promises';
import { createBadgeBurst } from './badge-burst.ts';
import { createCelebration, createRisingSparkles } from './result-animations.ts';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/animations/', import.meta.url);

const ANIMATIONS = {
  'badge-burst': createBadgeBurst(),
  'result-perfect': createCelebration(16, 32),
  'result-passed': createCelebration(8, 14),
  'result-failed': createRisingSparkles(6),
};

for (const [name, animation] of Object.entries(ANIMATIONS)) {
  await writeFile(new URL(`${name}.json`, OUTPUT_DIRECTORY), `${JSON.stringify(animation)}\n`);
}
