import { getItemAt } from '@money-quests/rules/collections';
import type { Step } from '@money-quests/rules/steps';
import { assign, fromPromise, setup } from 'xstate';
import { addMove, addTimeUsed, advanceRun, getStepTimeUsedMs, type Run } from './run';

/** The timer is saved at this interval, so killing the app returns at most this much time. */
const TIMER_TICK_MS = 1000;

export interface PlayerInput {
  steps: readonly Step[];
  stepTimeLimitsMs: readonly number[] | null;
  showsFeedback: boolean;
  run: Run;
  saveRun(run: Run): Promise<void>;
  /** Called when the intro card is left, on a resume too. */
  markStarted?(): Promise<void>;
  finishRun(run: Run): Promise<void>;
}

interface PlayerContext extends PlayerInput {
  /** Replaces `run` once it is saved, so that nothing is revealed before it is stored. */
  unsavedRun: Run;
  timerStartedAtMs: number;
  isForeground: boolean;
}

type PlayerEvent =
  | { type: 'start' | 'submit' | 'continue' | 'retry' }
  | { type: 'editDraft' | 'playTurn'; move: unknown }
  | { type: 'setForeground'; isForeground: boolean };

export function getRemainingTimeMs({ stepTimeLimitsMs, run }: PlayerInput): number {
  if (stepTimeLimitsMs === null) return Infinity;
  return Math.max(0, getItemAt(stepTimeLimitsMs, run.stepIndex) - getStepTimeUsedMs(run));
}

function getRunWithMove({ run, steps }: PlayerContext, move: unknown): Run {
  return addMove(run, getItemAt(steps, run.stepIndex), move);
}

export const playerMachine = setup({
  types: { input: {} as PlayerInput, context: {} as PlayerContext, events: {} as PlayerEvent },
  actors: {
    saveRun: fromPromise(({ input }: { input: PlayerContext }) => input.saveRun(input.unsavedRun)),
    finishRun: fromPromise(({ input }: { input: PlayerContext }) => input.finishRun(input.run)),
  },
  actions: {
    startTimer: assign({ timerStartedAtMs: () => performance.now() }),
    stopTimer: assign(({ context }) => {
      const elapsedMs = Math.round(performance.now() - context.timerStartedAtMs);
      return { run: addTimeUsed(context.run, Math.min(elapsedMs, getRemainingTimeMs(context))) };
    }),
    markStarted: ({ context }) => {
      // After a failure, the next resume or the finished attempt sets the activity's status.
      context.markStarted?.().catch(() => undefined);
    },
    saveCheckpoint: ({ context }) => {
      // The next submit or turn saves the same data and reports a failure to the learner.
      context.saveRun(context.run).catch(() => undefined);
    },
  },
  guards: {
    isAnswering: ({ context }) => context.run.stepStatus === 'answering',
    showsFeedback: ({ context }) => context.showsFeedback,
    isLastStep: ({ context }) => context.run.stepIndex === context.steps.length - 1,
    isTimerActive: ({ context }) => context.stepTimeLimitsMs !== null && context.isForeground,
    isBackground: ({ context }) => !context.isForeground,
    isTimedOut: ({ context }) => getRemainingTimeMs(context) === 0,
  },
  delays: { timerTick: ({ context }) => Math.min(TIMER_TICK_MS, getRemainingTimeMs(context)) },
}).createMachine({
  context: ({ input }) => ({
    ...input,
    unsavedRun: input.run,
    timerStartedAtMs: 0,
    isForeground: true,
  }),
  on: { setForeground: { actions: assign({ isForeground: ({ event }) => event.isForeground }) } },
  initial: 'intro',
  states: {
    intro: { tags: 'intro', on: { start: 'starting' } },
    starting: {
      tags: 'intro',
      invoke: {
        src: 'saveRun',
        input: ({ context }) => context,
        onDone: { target: 'routing', actions: 'markStarted' },
        onError: 'saveFailed',
      },
    },
    routing: {
      always: [
        { guard: 'isAnswering', target: 'answering' },
        { guard: 'showsFeedback', target: 'feedback' },
        { target: 'advancing' },
      ],
    },
    answering: {
      always: {
        guard: 'isTimedOut',
        target: 'saving',
        actions: assign({
          unsavedRun: ({ context }) => ({ ...context.run, stepStatus: 'timedOut' }),
        }),
      },
      on: {
        editDraft: {
          actions: [
            assign({ run: ({ context, event }) => getRunWithMove(context, event.move) }),
            'saveCheckpoint',
          ],
        },
        playTurn: {
          target: 'saving',
          actions: assign({
            unsavedRun: ({ context, event }) => getRunWithMove(context, event.move),
          }),
        },
        submit: {
          target: 'saving',
          actions: assign({
            unsavedRun: ({ context }) => ({ ...context.run, stepStatus: 'submitted' }),
          }),
        },
      },
      initial: 'timerStopped',
      states: {
        timerStopped: { always: { guard: 'isTimerActive', target: 'timerRunning' } },
        timerRunning: {
          entry: 'startTimer',
          exit: ['stopTimer', 'saveCheckpoint'],
          always: { guard: 'isBackground', target: 'timerStopped' },
          after: { timerTick: { target: 'timerRunning', reenter: true } },
        },
      },
    },
    saving: {
      invoke: {
        src: 'saveRun',
        input: ({ context }) => context,
        onDone: {
          target: 'routing',
          actions: assign({ run: ({ context }) => context.unsavedRun }),
        },
        onError: 'saveFailed',
      },
    },
    saveFailed: { tags: 'failed', on: { retry: 'saving' } },
    feedback: { on: { continue: 'advancing' } },
    advancing: {
      always: [
        { guard: 'isLastStep', target: 'finishing' },
        // Opening a step reveals no outcome, so it does not wait for the save.
        {
          target: 'answering',
          actions: [assign({ run: ({ context }) => advanceRun(context.run) }), 'saveCheckpoint'],
        },
      ],
    },
    finishing: {
      invoke: {
        src: 'finishRun',
        input: ({ context }) => context,
        onDone: 'finished',
        onError: 'finishFailed',
      },
    },
    finishFailed: { tags: 'failed', on: { retry: 'finishing' } },
    finished: {},
  },
});
