import { COURSE } from '@money-quests/course';
import { QUESTION_BANK } from '@money-quests/course/questions';
import { getItemById } from '@money-quests/rules/collections';
import { deriveSeed } from '@money-quests/rules/random';
import { getLearnerSeed, planPracticeRound } from '@money-quests/rules/review';
import { simulateAttempt, type ClientTarget, type TestLearner } from '@money-quests/server/test';
import type { Page } from '@playwright/test';
import { FIRST_GAME } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { createQuizAttempt, getQuizMoves, QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  createLeader,
  createLearner,
  expect,
  getVisibleText,
  pressButton,
  signInLeader,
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

function getMovesWithMistake(): unknown[][] {
  return getQuizMoves(100).with(0, getQuizMoves(0)[0]!);
}

async function createLearnerAtQuiz(server: ClientTarget): Promise<TestLearner> {
  const learner = await createLearner(server);
  await learner.client.pushAttempt({ body: { ...simulateAttempt(FIRST_GAME), ...getDay(-1) } });
  return learner;
}

/** The learner showed MISCONCEPTION on day 0. */
async function createLearnerWithMistake(server: ClientTarget): Promise<TestLearner> {
  const learner = await createLearnerAtQuiz(server);
  await learner.client.pushAttempt({
    body: { ...createQuizAttempt(90), moves: getMovesWithMistake(), ...getDay(0) },
  });
  return learner;
}

/** Adds `learner` to a new group, and returns the Next meeting panel of its dashboard. */
async function openNextMeeting(leaderPage: Page, server: ClientTarget, learner: TestLearner) {
  const leader = await createLeader(server);
  const { name, joinCode } = await leader.client.createGroup({ body: { name: 'Tuesday club' } });
  await learner.client.joinGroup({ body: { code: joinCode } });
  await signInLeader(leaderPage, leader);
  await leaderPage.getByRole('button', { name }).click();
  return leaderPage.getByTestId('next-meeting');
}

async function signInOnDay(page: Page, learner: TestLearner, dayIndex: number): Promise<void> {
  await page.clock.setFixedTime(getDay(dayIndex).finishedAt);
  await signInLearner(page, learner);
}

/** Starts on Home, and returns the questions that the round is expected to ask. */
async function startPracticeRound(page: Page, learner: TestLearner, dayIndex: number) {
  const { localDate } = getDay(dayIndex);
  const { results } = await learner.client.pullProgress({ query: {} });
  const roundIndex = results.filter((result) => result.activityId === 'practice').length;
  const seed = deriveSeed(getLearnerSeed(learner.id), roundIndex);
  await pressButton(page, /^Practice/);
  await pressButton(page, 'Start');
  return planPracticeRound(COURSE, QUESTION_BANK, { results, localDate, seed });
}

/** Starts on Home, answers a whole round correctly and waits until it is pushed. */
async function playPracticeRound(page: Page, learner: TestLearner, dayIndex: number) {
  const countResults = async () =>
    (await learner.client.pullProgress({ query: {} })).results.length;
  const initialCount = await countResults();
  const questions = await startPracticeRound(page, learner, dayIndex);
  expect(questions[0]!.misconception).toBe(MISCONCEPTION.id);
  for (const [index, question] of questions.entries()) {
    await expect(getVisibleText(page, question.prompt)).toBeVisible();
    await page.getByRole('radio', { name: question.answer, exact: true }).click();
    await pressButton(page, 'Check');
    await page.getByTestId(`step-${index}-submitted-1`).waitFor();
    await pressButton(page, 'Continue');
  }
  await expect.poll(countResults).toBe(initialCount + 1);
}

test("a mistake in a quiz appears in the leader's Next meeting", async ({
  page,
  server,
  openSecondDevice,
}) => {
  const learner = await createLearnerAtQuiz(server);
  const nextMeeting = await openNextMeeting(await openSecondDevice(), server, learner);
  await signInOnDay(page, learner, 0);
  await expect(getVisibleText(page, QUIZ.title)).toBeVisible();
  await expect(nextMeeting).toContainText('None right now');

  await pressButton(page, 'Continue');
  await playSteps(createPageAdapter(page), QUIZ.steps, getMovesWithMistake);

  await expect(nextMeeting).toContainText(MISCONCEPTION.belief);
});

test('Practice asks about a mistake first, with other numbers', async ({ page, server }) => {
  const learner = await createLearnerWithMistake(server);
  await signInOnDay(page, learner, 3);

  const [{ prompt, misconception }] = await startPracticeRound(page, learner, 3);

  await expect(getVisibleText(page, prompt)).toBeVisible();
  expect(misconception).toBe(MISCONCEPTION.id);
  expect(listAmounts(prompt)).not.toEqual([]);
  expect(listAmounts(prompt)).not.toEqual(listAmounts(JSON.stringify(QUIZ.steps[0]!.exhibit)));
});

test('the results of a round correct the misconception that they quote', async ({
  page,
  server,
}) => {
  const learner = await createLearnerWithMistake(server);
  await signInOnDay(page, learner, 3);

  await playPracticeRound(page, learner, 3);

  await expect(page.getByTestId(`myth-${MISCONCEPTION.id}`)).toContainText(
    MISCONCEPTION.explanation,
  );
});

test('a misconception is cleared only by a second day of correct practice', async ({
  page,
  server,
  openSecondDevice,
}) => {
  const learner = await createLearnerWithMistake(server);
  const leaderPage = await openSecondDevice();
  const nextMeeting = await openNextMeeting(leaderPage, server, learner);
  await signInOnDay(page, learner, 3);
  await playPracticeRound(page, learner, 3);
  await expect(getVisibleText(page, /Once more on another day/)).toBeVisible();
  await leaderPage.waitForResponse('**/members');
  await expect(nextMeeting).toContainText(MISCONCEPTION.belief);

  await page.clock.setFixedTime(getDay(6).finishedAt);
  await page.goto('/home');
  await playPracticeRound(page, learner, 6);

  await expect(getVisibleText(page, 'Cleared')).toBeVisible();
  await expect(nextMeeting).toContainText('None right now');
});
