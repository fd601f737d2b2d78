import { createRandomAvatar } from '@money-quests/rules/avatars';
import { CHARACTER_IDS, EXPRESSIONS } from '@money-quests/rules/curriculum';
import { drawAvatar } from '@/features/avatar/art/portrait';
import { AVATAR_PARTS, PART_OPTIONS } from '@/features/avatar/avatar-options';
import { drawCharacter } from '@/features/cast/art/characters';
import type { Drawing } from '@/ui/drawing/shapes';

function countDistinctDrawings(drawings: Drawing[]): number {
  return new Set(drawings.map((drawing) => JSON.stringify(drawing))).size;
}

test.each(AVATAR_PARTS)('every %s option produces a distinct drawing', (part) => {
  const avatar = createRandomAvatar(1);
  const drawings = PART_OPTIONS[part].map((option) =>
    drawAvatar({ ...avatar, [part]: option }, 'neutral'),
  );
  expect(countDistinctDrawings(drawings)).toBe(PART_OPTIONS[part].length);
});

test('every character has a distinct drawing for every expression', () => {
  const drawings = CHARACTER_IDS.flatMap((characterId) =>
    EXPRESSIONS.map((expression) => drawCharacter(characterId, expression)),
  );
  expect(countDistinctDrawings(drawings)).toBe(CHARACTER_IDS.length * EXPRESSIONS.length);
});
