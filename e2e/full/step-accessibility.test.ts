import { GAME_IDS } from '@money-quests/rules/games';
import { deriveSeed } from '@money-quests/rules/random';
import { getStepRules, simulateMoves, simulateStep, type Step } from '@money-quests/rules/steps';
import type { Page } from '@playwright/test';
import {
  ACTIVITIES,
  findChallenge,
  findFirstStep,
  FIRST_GAME,
} from '../../apps/mobile/test/drivers/course-lookup.ts';
import { playMoves, playUntilStep } from '../../apps/mobile/test/drivers/play-steps.ts';
import { listMovePresses } from '../../apps/mobile/test/drivers/step-presses.ts';
import { openActivity } from '../drivers/open-activity.ts';
import { createPageAdapter } from '../drivers/page-adapter.ts';
import { getButton, pressButton, setFixedSeed, test } from '../support/index.ts';
import { auditState } from './audit/index.ts';

const STEPS = ACTIVITIES.flatMap((activity) => activity.steps);
const STEP_KINDS = new Set(STEPS.map((step) => step.kind).filter((kind) => kind !== 'game'));
const EXHIBIT_STYLES = new Set(STEPS.flatMap((step) => step.exhibit?.style ?? []));

/** Matches the buttons that close a report, which some games show between two moves. */
const REPORT_BUTTON_PATTERN = /^(Start day|Next week|On to the next goal)/;

test.beforeEach(({ context }) => setFixedSeed(context));

function getPhaseName(step: Step, state, move): string {
  if (step.kind !== 'game') return 'answering';
  const [firstControl] = listMovePresses(step, state, move);
  if (REPORT_BUTTON_PATTERN.test(String(firstControl.name))) return 'report';
  return state.rules.getObservation(state.currentState).phase ?? move.type;
}

/** Plays a step, and audits each phase, each type of move before its last press, and the feedback. */
async function auditStep(page: Page, steps: Step[], stepIndex: number, randomMovePercent: number) {
  const adapter = createPageAdapter(page);
  const step = steps[stepIndex]!;
  const stepSeed = deriveSeed(await playUntilStep(adapter, steps, stepIndex), stepIndex);
  const { moves, states } = simulateStep(step, stepSeed, {
    strategy: 'sensible',
    randomMovePercent,
  });

  const auditedNames = new Set<string>();
  async function auditStateOnce(stateName: string) {
    if (!auditedNames.has(stateName)) await auditState(page, stateName);
    auditedNames.add(stateName);
  }

  for (const [moveIndex, move] of moves.entries()) {
    const phaseName = getPhaseName(step, states[moveIndex], move);
    const controls = listMovePresses(step, states[moveIndex], move);
    await auditStateOnce(phaseName);
    for (const control of controls.slice(0, -1)) await adapter.pressControl(control);
    if (controls.length > 1) await auditStateOnce(`before ${move.type ?? 'the last press'}`);
    await adapter.pressControl(controls.at(-1)!);
    await adapter.waitForTestId(`step-${stepIndex}-answering-${moveIndex + 1}`);
  }
  await auditState(page, 'complete');

  await pressButton(page, getStepRules(step).inputMode === 'draft' ? 'Check' : 'See how you did');
  await adapter.waitForTestId(`step-${stepIndex}-submitted-${moves.length}`);
  await auditState(page, 'feedback');
}

for (const kind of STEP_KINDS) {
  test(`the ${kind} step kind is accessible`, async ({ page, server }) => {
    const { activity, stepIndex } = findFirstStep(kind);
    await openActivity(page, server, activity);
    await auditStep(page, activity.steps, stepIndex, 100);
  });
}

for (const gameId of GAME_IDS) {
  test(`the last level of ${gameId} is accessible`, async ({ page, server }) => {
    const activity = ACTIVITIES.findLast(({ steps }) => steps[0].gameId === gameId)!;
    await openActivity(page, server, activity);
    await auditStep(page, activity.steps, 0, 25);
    await pressButton(page, /^Rewind to/);
    await page.getByRole('dialog').waitFor();
    await auditState(page, 'rewind');
  });
}

for (const style of EXHIBIT_STYLES) {
  test(`a ${style} exhibit is accessible`, async ({ page, server }) => {
    const hasStyle = (step: Step) => step.exhibit?.style === style;
    const activity = ACTIVITIES.find(({ steps }) => steps.some(hasStyle))!;
    await openActivity(page, server, activity);
    await playUntilStep(
      createPageAdapter(page),
      activity.steps,
      activity.steps.findIndex(hasStyle),
    );
    await auditState(page, style);
  });
}

test('a timed challenge is accessible', async ({ page, server }) => {
  await openActivity(page, server, findChallenge(1));
  await getButton(page, 'Start').waitFor();
  await auditState(page, 'intro');
  await pressButton(page, 'Start');
  await page.getByRole('progressbar', { name: 'Time left' }).waitFor();
  await auditState(page, 'timer');
});

test('the end of a rewind is accessible', async ({ page, server }) => {
  const { steps } = FIRST_GAME;
  const adapter = createPageAdapter(page);
  await openActivity(page, server, FIRST_GAME);
  const seed = await playUntilStep(adapter, steps, 0);
  const [moves] = simulateMoves(steps, seed, { strategy: 'sensible' });
  await playMoves(adapter, steps, seed, 0, moves);
  await pressButton(page, 'See how you did');
  await pressButton(page, 'Rewind to the start');
  // A rewind saves nothing, so its moves apply at once and it has no test id to wait for.
  await playMoves({ ...adapter, waitForTestId: async () => undefined }, steps, seed, 0, moves);
  await getButton(page, 'Back to my run').waitFor();
  await auditState(page, 'comparison');
});
