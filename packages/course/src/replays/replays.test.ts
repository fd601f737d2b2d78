import { listActivities } from '@money-quests/rules/content';
import { describe, expect, test } from 'vitest';
import { createActivity, createChoiceStep } from '../../test/fixtures.ts';
import { loadCourse } from '../build/load-course.ts';
import { readRecording } from './recording-files.ts';
import { createRecording, listScoringChanges } from './recording.ts';

const ACTIVITIES = listActivities(loadCourse());

test.each(ACTIVITIES)('$id scores as recorded for its revision', (activity) => {
  const recording = readRecording(activity.id);
  expect(recording?.revision, 'run `npm run record:replays`').toBe(activity.revision);
  expect(
    listScoringChanges(activity, recording),
    'the scoring changed: increase `revision`, then run `npm run record:replays`',
  ).toEqual([]);
});

describe('listScoringChanges', () => {
  const recording = createRecording(createActivity());

  test.each([
    ['another answer', { steps: [createChoiceStep({ answer: ['wrong'] })] }],
    ['an added step', { steps: [createChoiceStep(), createChoiceStep()] }],
    ['another maxPoints', { maxPoints: 150 }],
    ['an added time limit', { timeLimitSec: 600 }],
  ])('detects %s', (_, changes) => {
    expect(listScoringChanges(createActivity(changes), recording)).not.toEqual([]);
  });

  test('ignores a change of wording', () => {
    const activity = createActivity({ steps: [createChoiceStep({ prompt: 'Another prompt' })] });
    expect(listScoringChanges(activity, recording)).toEqual([]);
  });
});
