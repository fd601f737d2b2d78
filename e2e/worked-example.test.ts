import { expect } from '@playwright/test';
import { FIRST_QUIZ } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { createQuizMoves } from '../apps/mobile/test/drivers/quiz-moves.ts';
import { openActivity } from './drivers/open-activity.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import { getButton, pressButton, test } from './support/index.ts';

test('a worked example is offered after the second failed try', async ({ page, server }) => {
  await openActivity(page, server, FIRST_QUIZ);
  const failQuiz = () =>
    playSteps(createPageAdapter(page), FIRST_QUIZ.steps, () =>
      createQuizMoves(FIRST_QUIZ.steps, 3),
    );

  await failQuiz();
  await getButton(page, 'Try again').waitFor();
  await expect(getButton(page, 'Show me a worked example')).toHaveCount(0);

  await pressButton(page, 'Try again');
  await failQuiz();
  await pressButton(page, 'Show me a worked example');
  await expect(page.getByRole('dialog', { name: 'Worked example' })).toContainText('The trap');
});
