import { QUESTION_BANK } from '@money-quests/course/questions';
import { getCheckUpForm } from '@money-quests/rules/review';
import { simulateAttempt } from '@money-quests/server/test';
import { expect } from '@playwright/test';
import { ACTIVITIES, FIRST_QUIZ } from '../apps/mobile/test/drivers/course-lookup.ts';
import {
  createLearner,
  getButton,
  getVisibleText,
  pressButton,
  signInLearner,
  test,
} from './support/index.ts';

/** Answers the first `correctCount` questions correctly, and the rest with "I don't know". */
async function takeCheckUp(page, learner, stage, correctCount: number) {
  await pressButton(page, /^Check-up/);
  await pressButton(page, 'Start');
  for (const [index, question] of getCheckUpForm(QUESTION_BANK, learner.id, stage).entries()) {
    await page.getByTestId(`step-${index}-answering-0`).waitFor();
    const name = index < correctCount ? question.answer : "I don't know";
    await page.getByRole('radio', { name, exact: true }).click();
    await pressButton(page, 'Continue');
  }
}

test('the learner sees before and after only once the second check-up is done', async ({
  page,
  server,
}) => {
  const learner = await createLearner(server, { nextActivityId: FIRST_QUIZ.id });
  await signInLearner(page, learner);
  await takeCheckUp(page, learner, 'before', 3);
  await expect(getVisibleText(page, /sealed your answers/)).toBeVisible();
  await expect(getVisibleText(page, '3 of 11')).toHaveCount(0);

  for (const activity of ACTIVITIES)
    await learner.client.pushAttempt({ body: simulateAttempt(activity) });
  await page.goto('/home');
  await takeCheckUp(page, learner, 'after', 9);
  await expect(getVisibleText(page, '3 of 11')).toBeVisible();
  await expect(getVisibleText(page, '9 of 11')).toBeVisible();
  await expect(page.getByTestId('check-up-saving')).toContainText(/Before: not yet.*After: right/);
});

test('a skipped check-up is not offered again', async ({ page, server }) => {
  await signInLearner(page, await createLearner(server, { nextActivityId: FIRST_QUIZ.id }));
  await pressButton(page, 'Skip');
  await expect(getButton(page, /^Check-up/)).toHaveCount(0);

  await page.reload();
  await getButton(page, /^Practice/).waitFor();
  await expect(getButton(page, /^Check-up/)).toHaveCount(0);
});
