import { COURSE } from '@money-quests/course';
import type { Badge, BadgeRule } from '@money-quests/rules/badges';
import { createRange } from '@money-quests/rules/collections';
import type { Activity, Course } from '@money-quests/rules/content';
import { scoreRun } from '@money-quests/rules/progress';
import { simulateMoves } from '@money-quests/rules/steps';
import { createFixtureCourse } from '@money-quests/server/test/fixture-course';

const QUEST = COURSE.quests[0]!;
const FIXTURE_QUIZ = createFixtureCourse().quests[0]!.activities[0]!;

export const GAME: Activity = { ...QUEST.activities[0]!, id: 'game', revision: 1, maxPoints: 200 };

/** Played once, because simulating a game is slower than a whole schedule. */
export const GAME_RUNS = createRange(8).map((seed) => {
  const randomMovePercent = seed % 2 === 0 ? 0 : 80;
  const moves = simulateMoves(GAME.steps, seed, { strategy: 'sensible', randomMovePercent });
  return { seed, moves, ...scoreRun(GAME.steps, seed, moves) };
});

export const ACHIEVEMENT_ID = GAME_RUNS.flatMap((run) => run.achievementIds)[0]!;

function createQuiz(
  id: string,
  questionCount: number,
  overrides: Partial<Activity> = {},
): Activity {
  const steps = FIXTURE_QUIZ.steps.slice(0, questionCount);
  return { ...FIXTURE_QUIZ, id, revision: 1, steps, ...overrides };
}

function createBadges(rules: Record<string, BadgeRule>): Badge[] {
  return Object.entries(rules).map(([id, rule]) => ({ id, name: id, condition: id, rule }));
}

const CHALLENGE = createQuiz('challenge', 5, {
  kind: 'challenge',
  maxPoints: 150,
  timeLimitSec: 100,
});

export const ORIGINAL_COURSE: Course = {
  ...COURSE,
  quests: [{ ...QUEST, activities: [GAME, createQuiz('quiz', 5), CHALLENGE] }],
  badges: createBadges({
    'quest-1': { type: 'questCompleted', questId: 1 },
    'perfect-quiz': { type: 'perfectScores', activityKind: 'quiz', count: 1 },
    'points-250': { type: 'totalPoints', count: 250 },
    'three-days': { type: 'activeDays', count: 3 },
    achievement: { type: 'achievement', achievementId: ACHIEVEMENT_ID },
    comeback: { type: 'passedAfterFailing' },
  }),
};

/** Revises two activities, and adds a Quest with an activity and a badge. */
export const UPDATED_COURSE: Course = {
  ...COURSE,
  quests: [
    {
      ...QUEST,
      activities: [{ ...GAME, revision: 2 }, createQuiz('quiz', 4, { revision: 2 }), CHALLENGE],
    },
    { ...QUEST, id: 2, activities: [createQuiz('added-quiz', 5, { questId: 2 })] },
  ],
  badges: [
    ...ORIGINAL_COURSE.badges,
    ...createBadges({ 'quest-2': { type: 'questCompleted', questId: 2 } }),
  ],
};
