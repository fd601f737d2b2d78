import type { Course, Quest } from '@money-quests/rules/content';
import { isQuestCompleted, isQuestUnlocked, type Progress } from '@money-quests/rules/progress';
import { assign, setup, type StateValueFrom } from 'xstate';

interface QuestContext {
  course: Course;
  quest: Quest;
  progress: Progress;
}

export const questMachine = setup({
  types: {
    input: {} as QuestContext,
    context: {} as QuestContext,
    events: {} as { type: 'PROGRESS_CHANGED'; progress: Progress },
  },
  guards: {
    isUnlocked: ({ context }) => isQuestUnlocked(context.course, context.progress, context.quest),
    isCompleted: ({ context }) => isQuestCompleted(context.progress, context.quest),
  },
}).createMachine({
  id: 'quest',
  context: ({ input }) => input,
  initial: 'locked',
  on: {
    // Restarts from `locked`, because progress decreases when the server lowers a device's score.
    PROGRESS_CHANGED: {
      target: '.locked',
      actions: assign({ progress: ({ event }) => event.progress }),
    },
  },
  states: {
    locked: { always: { guard: 'isUnlocked', target: 'available' } },
    available: { always: { guard: 'isCompleted', target: 'completed' } },
    completed: {},
  },
});

export type QuestStatus = StateValueFrom<typeof questMachine>;
