import { stepSchema } from '@money-quests/rules/steps';

export function createMistake(explanation = 'That costs more.') {
  return { misconception: 'myth', explanation };
}

export function createStep(fields: object) {
  return stepSchema.parse({
    id: 'step',
    prompt: 'What do you do now?',
    feedback: 'That is the best way.',
    ...fields,
  });
}

export function createChoiceStep(overrides = {}) {
  return createStep({
    kind: 'choice',
    options: [
      { id: 'right', text: 'Save a part of it' },
      { id: 'wrong', text: 'Spend it', mistake: createMistake() },
    ],
    answer: ['right'],
    ...overrides,
  });
}

/** Reply "good" leads to an ending of 100, and reply "bad" to an ending of 0. */
export function createDialogueStep({ goodReply = {}, badReply = {}, startText = 'Hello' } = {}) {
  const node = { speaker: 'rosa', expression: 'neutral', text: 'Bye' };
  const replies = [
    { id: 'good', text: 'Yes', nextNodeId: 'win', ...goodReply },
    {
      id: 'bad',
      text: 'No',
      nextNodeId: 'lose',
      mistake: { ...createMistake(), penalty: 0 },
      ...badReply,
    },
  ];
  return createStep({
    kind: 'dialogue',
    meters: [{ id: 'trust', text: 'Trust', unit: 'level', initialValue: 3 }],
    nodes: [
      { ...node, id: 'start', text: startText, replies },
      { ...node, id: 'win', endingScore: 100 },
      { ...node, id: 'lose', endingScore: 0 },
    ],
  });
}

/** $10 in $1 increments, where $5 in each of two buckets is correct. */
export function createAllocateStep(overrides = {}, firstBucketOverrides = {}) {
  const bucket = {
    text: 'Jar',
    answer: { minCents: 500, maxCents: 500 },
    consequences: [
      { fromCents: 0, text: 'Empty' },
      { fromCents: 500, text: 'Full' },
    ],
    mistake: createMistake(),
  };
  return createStep({
    kind: 'allocate',
    totalCents: 1000,
    incrementCents: 100,
    buckets: [
      { ...bucket, id: 'first', ...firstBucketOverrides },
      { ...bucket, id: 'second' },
    ],
    ...overrides,
  });
}

export function createActivity(overrides = {}) {
  return {
    id: 'activity',
    revision: 1,
    questId: 1,
    order: 1,
    title: 'Title',
    kind: 'quiz',
    concepts: ['budgeting'],
    indicators: [],
    estMinutes: 1,
    timeLimitSec: null,
    maxPoints: 100,
    intro: { speaker: 'rosa', text: 'Here is your first pay.' },
    ruleOfThumb: 'Save a bit of it first.',
    steps: [createChoiceStep()],
    ...overrides,
  };
}

/** The scope of a course that has one Quest. */
export function createScope(activities, questOverrides = {}, badges = []) {
  const quests = [
    {
      id: 1,
      order: 1,
      timed: true,
      unlockAfterQuestId: null,
      guide: { plan: [{ minutes: 45 }] },
      activities,
      ...questOverrides,
    },
  ];
  return {
    course: { quests, badges, misconceptions: [{ id: 'myth' }] },
    quests,
    isWholeCourse: true,
  };
}

export function joinMessages(faults) {
  return faults.map((fault) => fault.message).join('\n');
}
