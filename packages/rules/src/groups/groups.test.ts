import { describe, expect, test } from 'vitest';
import { createResults } from '../../test/fixtures.ts';
import type { Course } from '../content/index.ts';
import { summarizeProgress } from '../progress/index.ts';
import {
  findCourseCompletionDate,
  findMostCommonQuest,
  getScoreLevel,
  groupNameSchema,
  listActivityReports,
  planNextMeeting,
  sortMembers,
  summarizeMember,
  type GroupMember,
} from './index.ts';

const NOW = new Date('2027-01-15T12:00:00.000Z');

const activities = [
  { id: 'game', questId: 1, order: 1, kind: 'minigame', concepts: ['saving', 'budgeting'] },
  { id: 'first-quiz', questId: 1, order: 2, kind: 'quiz', concepts: ['saving'] },
  { id: 'second-quiz', questId: 1, order: 3, kind: 'quiz', concepts: ['debt'] },
];
const course = {
  quests: [{ id: 1, unlockAfterQuestId: null, activities }],
  badges: [],
  misconceptions: ['a', 'b', 'c', 'd'].map((id) => ({ id })),
} as unknown as Course;

function createProgress(...scores: Parameters<typeof createResults>) {
  return summarizeProgress(createResults(...scores));
}

function summarizeScores(...scores: Parameters<typeof createProgress>) {
  return summarizeMember(course, createProgress(...scores));
}

function createMember(overrides: Partial<GroupMember>): GroupMember {
  const times = { joinedAt: NOW.toISOString(), lastActiveAt: NOW.toISOString() };
  return { ...summarizeScores(), ...times, id: 'id', nickname: 'Fox', avatar: null, ...overrides };
}

describe('summarizeMember', () => {
  test('averages attempted quizzes only', () => {
    const { quizAverages } = summarizeScores(['game', 100], ['first-quiz', 40]);
    expect(quizAverages).toEqual({ bestScore: 40, firstTryScore: 40 });
  });

  test('distinguishes a score of 0 from no attempt', () => {
    expect(summarizeScores().quizAverages).toBeNull();
    expect(summarizeScores(['first-quiz', 0]).quizAverages?.bestScore).toBe(0);
  });

  test('averages mastery over the attempted activities of each concept', () => {
    const { conceptMastery } = summarizeScores(['game', 50], ['game', 100], ['first-quiz', 70]);
    expect(conceptMastery).toMatchObject({
      saving: { bestScore: 85, firstTryScore: 60 },
      budgeting: { bestScore: 100, firstTryScore: 50 },
      debt: null,
    });
  });

  test('rounds completion down', () => {
    expect(summarizeScores(['game', 60], ['first-quiz', 60])).toMatchObject({
      questPercents: [66],
      coursePercent: 66,
    });
  });

  test.each([
    [[30], false],
    [[30, 59], true],
    [[30, 40, 60], false],
    [[60, 30, 30], false],
  ])('reports the scores %j as stuck: %s', (scores, isStuck) => {
    const summary = summarizeScores(...scores.map((score): [string, number] => ['game', score]));
    expect(summary.stuckActivity !== null).toBe(isStuck);
  });
});

test('listActivityReports covers attempted, started and locked activities', () => {
  const progress = createProgress(['game', 30], ['game', 100]);
  expect(listActivityReports(course, progress, ['first-quiz'])).toMatchObject([
    { status: 'completed', bestScore: 100, firstTryScore: 30, attemptCount: 2 },
    { status: 'in_progress', bestScore: null, firstTryScore: null, attemptCount: 0 },
    { status: 'locked', bestScore: null, firstTryScore: null, attemptCount: 0 },
  ]);
});

describe('planNextMeeting', () => {
  test('is empty for a group that needs nothing', () => {
    expect(planNextMeeting(course, [createMember({})], NOW)).toEqual({
      stuckMembers: [],
      inactiveMembers: [],
      commonMisconceptions: [],
    });
  });

  test('lists the stuck member with the most attempts first', () => {
    const members = [2, 5].map((attemptCount) =>
      createMember({ stuckActivity: { activityId: 'game', attemptCount, bestScore: 30 } }),
    );
    expect(planNextMeeting(course, members, NOW).stuckMembers).toEqual([members[1], members[0]]);
  });

  test('lists members inactive for seven days or more, longest first', () => {
    const members = ['2027-01-08T12:00:01Z', '2027-01-08T12:00:00Z', '2026-12-01T00:00:00Z'].map(
      (lastActiveAt) => createMember({ lastActiveAt }),
    );
    expect(planNextMeeting(course, members, NOW).inactiveMembers).toEqual([members[2], members[1]]);
  });

  test('lists the three misconceptions that most members showed', () => {
    const members = [['a', 'b', 'c', 'd'], ['c', 'd'], ['d']].map((misconceptionIds) =>
      createMember({ misconceptionIds }),
    );
    expect(planNextMeeting(course, members, NOW).commonMisconceptions).toEqual([
      { misconception: { id: 'd' }, memberCount: 3 },
      { misconception: { id: 'c' }, memberCount: 2 },
      { misconception: { id: 'a' }, memberCount: 1 },
    ]);
  });
});

test.each([
  ['   ', 'group_name_required'],
  ['a'.repeat(41), 'group_name_too_long'],
  ['a\u0000b', 'group_name_invalid_characters'],
])('the group name %j fails with %s', (name, expectedCode) => {
  expect(groupNameSchema.safeParse(name).error?.issues[0]?.message).toBe(expectedCode);
});

test.each([
  ['ascending', [0, 40, 90, null]],
  ['descending', [90, 40, 0, null]],
] as const)('sortMembers puts null last in %s order', (direction, expectedScores) => {
  const getScore = (member: GroupMember) => member.quizAverages?.bestScore ?? null;
  const members = [
    createMember({}),
    ...[40, 0, 90].map((score) => createMember(summarizeScores(['first-quiz', score]))),
  ];
  expect(sortMembers(members, getScore, direction).map(getScore)).toEqual(expectedScores);
});

test.each([
  [
    [
      [0, 0],
      [100, 50],
      [100, 100],
    ],
    2,
  ],
  [
    [
      [0, 0],
      [100, 50],
    ],
    1,
  ],
])('for the Quest percents %j, the most common Quest is %i', (percents, expectedId) => {
  const twoQuestCourse = { quests: [{ id: 1 }, { id: 2 }] } as Course;
  const members = percents.map((questPercents) => createMember({ questPercents }));
  expect(findMostCommonQuest(twoQuestCourse, members).id).toBe(expectedId);
});

test.each([
  [null, 'none'],
  [59, 'low'],
  [60, 'medium'],
  [80, 'high'],
])('the score %s has the level %s', (score, expectedLevel) => {
  expect(getScoreLevel(score)).toBe(expectedLevel);
});

describe('findCourseCompletionDate', () => {
  const earlierScores: Parameters<typeof createResults> = [
    ['game', 60],
    ['first-quiz', 60],
    ['second-quiz', 59],
  ];

  test('is null while an activity has no passing result', () => {
    expect(findCourseCompletionDate(course, createResults(...earlierScores))).toBeNull();
  });

  test('is not moved by a later replay', () => {
    const results = createResults(...earlierScores, ['second-quiz', 60], ['game', 100]);
    expect(findCourseCompletionDate(course, results)).toBe(results[3]!.localDate);
  });
});
