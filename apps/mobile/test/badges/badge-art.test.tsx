import { COURSE } from '@money-quests/course';
import { BADGE_ART } from '@/features/badges/art/badge-art';
import { convertToGreyscale } from '@/ui/drawing/greyscale';
import type { Drawing } from '@/ui/drawing/shapes';

function listColors(drawing: Drawing): string[] {
  return drawing
    .flatMap((item) =>
      'children' in item ? listColors(item.children) : [item.fill, item.stroke ?? 'none'],
    )
    .filter((color) => color !== 'none');
}

test('the art table has exactly the badge ids of the course', () => {
  expect(Object.keys(BADGE_ART).sort()).toEqual(COURSE.badges.map(({ id }) => id).sort());
});

test('no two badges share a drawing', () => {
  const serializedDrawings = Object.values(BADGE_ART).map((drawing) => JSON.stringify(drawing));
  expect(new Set(serializedDrawings).size).toBe(serializedDrawings.length);
});

test('locked badges contain only colours with equal channels', () => {
  const colors = listColors(Object.values(BADGE_ART).flatMap(convertToGreyscale));
  expect(colors.filter((color) => !/^rgb\((\d+), \1, \1\)$/.test(color))).toEqual([]);
});
