import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createActor } from 'xstate';
import { getRemainingTimeMs, playerMachine } from './player-machine';
import { createRun } from './run';

const steps = [{ kind: 'truefalse' }, { kind: 'dialogue' }];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startPlayer(overrides = {}) {
  const input = {
    steps,
    stepTimeLimitsMs: [40_000, 60_000],
    showsFeedback: true,
    run: createRun(steps, 1),
    saveRun: vi.fn().mockResolvedValue(undefined),
    finishRun: vi.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  const actor = createActor(playerMachine, { input }).start();
  async function sendEvent(type, fields = {}) {
    actor.send({ type, ...fields });
    await vi.advanceTimersByTimeAsync(0);
  }
  await sendEvent('start');
  return { ...input, sendEvent, getSnapshot: () => actor.getSnapshot() };
}

test('feedback waits until the submitted answer is saved', async () => {
  const player = await startPlayer();
  player.saveRun.mockReturnValue(new Promise(() => undefined));
  await player.sendEvent('submit');
  expect(player.getSnapshot().context.run.stepStatus).toBe('answering');
});

test('a failed save keeps the answer for a retry', async () => {
  const player = await startPlayer({ stepTimeLimitsMs: null });
  await player.sendEvent('editDraft', { move: { value: true } });
  player.saveRun.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await player.sendEvent('submit');
  expect(player.getSnapshot().value).toBe('saveFailed');

  await player.sendEvent('retry');
  expect(player.getSnapshot().context.run).toMatchObject({
    stepStatus: 'submitted',
    moves: [[{ value: true }], []],
  });
});

test('a timeout submits the draft', async () => {
  const player = await startPlayer();
  await player.sendEvent('editDraft', { move: { value: true } });
  await vi.advanceTimersByTimeAsync(40_000);
  expect(player.getSnapshot().value).toBe('feedback');
  expect(player.getSnapshot().context.run).toMatchObject({
    stepStatus: 'timedOut',
    moves: [[{ value: true }], []],
  });
});

test('the timer stops in the background', async () => {
  const player = await startPlayer();
  await vi.advanceTimersByTimeAsync(15_000);
  await player.sendEvent('setForeground', { isForeground: false });
  await vi.advanceTimersByTimeAsync(600_000);
  await player.sendEvent('setForeground', { isForeground: true });
  await vi.advanceTimersByTimeAsync(1000);
  expect(getRemainingTimeMs(player.getSnapshot().context)).toBe(24_000);
});

test('the timer stops during feedback', async () => {
  const player = await startPlayer();
  await vi.advanceTimersByTimeAsync(2500);
  await player.sendEvent('submit');
  await vi.advanceTimersByTimeAsync(600_000);
  expect(player.getSnapshot().context.run.stepTimesUsedMs).toEqual([2500, 0]);
});

test('a run saved during feedback resumes in feedback', async () => {
  const player = await startPlayer({ run: { ...createRun(steps, 1), stepStatus: 'submitted' } });
  expect(player.getSnapshot().value).toBe('feedback');
});

test('without feedback, a submit starts the next step', async () => {
  const player = await startPlayer({ showsFeedback: false });
  await player.sendEvent('submit');
  expect(player.getSnapshot().context.run).toMatchObject({ stepIndex: 1, stepStatus: 'answering' });
});

test('a repeated continue finishes the run once', async () => {
  const player = await startPlayer({
    run: { ...createRun(steps, 1), stepIndex: 1, stepStatus: 'submitted' },
  });
  await Promise.all([player.sendEvent('continue'), player.sendEvent('continue')]);
  expect(player.finishRun).toHaveBeenCalledOnce();
});

test('the first step opens although marking the activity as started fails', async () => {
  const player = await startPlayer({
    markStarted: vi.fn().mockRejectedValue(new Error('SQLITE_BUSY')),
  });
  expect(player.markStarted).toHaveBeenCalledOnce();
  expect(player.getSnapshot().matches('answering')).toBe(true);
});

test('continuing saves the next step index', async () => {
  const player = await startPlayer();
  await player.sendEvent('submit');
  await player.sendEvent('continue');
  expect(player.saveRun).toHaveBeenLastCalledWith(expect.objectContaining({ stepIndex: 1 }));
});
