import { COURSE } from '@money-quests/course';
import { QUESTION_BANK } from '@money-quests/course/questions';
import { getItemById } from '@money-quests/rules/collections';
import { deriveSeed } from '@money-quests/rules/random';
import { getLearnerSeed, planPracticeRound } from '@money-quests/rules/review';
import { simulateAttempt, type TestLearner } from '@money-quests/server/test';
import type { Page } from '@playwright/test';
import { FIRST_GAME } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { getQuizMoves, QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  createLearner,
  expect,
  getVisibleText,
  openNewDashboard,
  pressButton,
  signInLearner,
  test,
} from './support/index.ts';

/** A wrong answer to the first question of QUIZ shows this misconception. */
const MISCONCEPTION = getItemById(COURSE.misconceptions, 'headline-pay-is-mine');
const MS_PER_DAY = 24 * 60 * 60 * 1000;
/** In the past, because the server caps a result's time at the time of receipt. */
const START_TIME_MS = Date.now() - 10 * MS_PER_DAY;

test.use({ timezoneId: 'UTC' });

function getDay(dayIndex: number) {
  const finishedAt = new Date(START_TIME_MS + dayIndex * MS_PER_DAY).toISOString();
  return { finishedAt, localDate: finishedAt.slice(0, 10) };
}

function listAmounts(text: string): string[] {
  return [...(text.match(/\$\d+/g) ?? [])].sort();
}

/** Answers a whole round correctly, waits until it is pushed, and returns its first question. */
async function playPracticeRound(page: Page, learner: TestLearner, dayIndex: number) {
  const { finishedAt, localDate } = getDay(dayIndex);
  const { results } = await learner.client.pullProgress({ query: {} });
  const roundIndex = results.filter((result) => result.activityId === 'practice').length;
  const seed = deriveSeed(getLearnerSeed(learner.id), roundIndex);
  const questions = planPracticeRound(COURSE, QUESTION_BANK, { results, localDate, seed });

  await page.clock.setFixedTime(finishedAt);
  await page.goto('/home');
  await pressButton(page, /^Practice/);
  await pressButton(page, 'Start');
  for (const [index, question] of questions.entries()) {
    await expect(getVisibleText(page, question.prompt)).toBeVisible();
    await page.getByRole('radio', { name: question.answer, exact: true }).click();
    await pressButton(page, 'Check');
    await page.getByTestId(`step-${index}-submitted-1`).waitFor();
    await pressButton(page, 'Continue');
  }
  await expect
    .poll(async () => (await learner.client.pullProgress({ query: {} })).results)
    .toHaveLength(results.length + 1);
  return questions[0]!;
}

test('practice', async ({ page, server, openSecondDevice }) => {
  const leaderPage = await openSecondDevice();
  const group = await openNewDashboard(leaderPage, server);
  const nextMeeting = leaderPage.getByTestId('next-meeting');
  const learner = await createLearner(server);
  await learner.client.pushAttempt({ body: { ...simulateAttempt(FIRST_GAME), ...getDay(-1) } });
  await learner.client.joinGroup({ body: { code: group.joinCode } });

  await test.step("day 0: a mistake in a quiz appears in the leader's Next meeting", async () => {
    await page.clock.setFixedTime(getDay(0).finishedAt);
    await signInLearner(page, learner);
    await expect(getVisibleText(page, QUIZ.title)).toBeVisible();
    await expect(nextMeeting).toContainText('None right now');
    await pressButton(page, 'Continue');
    const moves = getQuizMoves(100).with(0, getQuizMoves(0)[0]!);
    await playSteps(createPageAdapter(page), QUIZ.steps, () => moves);

    await expect(nextMeeting).toContainText(MISCONCEPTION.belief);
  });

  await test.step('day 3: Practice asks about it first, with other numbers', async () => {
    const question = await playPracticeRound(page, learner, 3);

    expect(question.misconception).toBe(MISCONCEPTION.id);
    expect(listAmounts(question.prompt)).not.toEqual([]);
    expect(listAmounts(question.prompt)).not.toEqual(
      listAmounts(JSON.stringify(QUIZ.steps[0]!.exhibit)),
    );
    await expect(getVisibleText(page, /Once more on another day/)).toBeVisible();
  });

  await test.step('the results correct the misconception that they quote', async () => {
    await expect(page.getByTestId(`myth-${MISCONCEPTION.id}`)).toContainText(
      MISCONCEPTION.explanation,
    );
  });

  await test.step('one correct day does not clear it for the leader', async () => {
    await leaderPage.waitForResponse('**/members');
    await expect(nextMeeting).toContainText(MISCONCEPTION.belief);
  });

  await test.step('day 6: a second correct day clears it for the learner and the leader', async () => {
    const question = await playPracticeRound(page, learner, 6);

    expect(question.misconception).toBe(MISCONCEPTION.id);
    await expect(getVisibleText(page, 'Cleared')).toBeVisible();
    await expect(nextMeeting).toContainText('None right now');
  });
});
