import { createCheckUpReview, simulateAttempt } from '@money-quests/server/test';
import {
  ACTIVITIES,
  findChallenge,
  FIRST_QUIZ,
} from '../../../apps/mobile/test/drivers/course-lookup.ts';
import { playSteps } from '../../../apps/mobile/test/drivers/play-steps.ts';
import { createQuizAttempt, getQuizMoves } from '../../../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from '../../drivers/page-adapter.ts';
import {
  createLearner,
  getButton,
  getVisibleText,
  pressButton,
  signInLearner,
} from '../../support/index.ts';
import { auditState } from '../audit/index.ts';
import {
  auditDialog,
  auditStateWithText,
  exhaustStorageQuota,
  LONG_NICKNAME,
  signInNewLearner,
  type RouteAudits,
} from './route-audit.ts';

/** Ends on Home, as a learner who is at the last activity of Quest 2. */
async function signInMidCourse(page, server) {
  const { id, title } = findChallenge(2);
  await signInNewLearner(page, server, id);
  await getVisibleText(page, title).waitFor();
}

/** Ends on Home, as a learner who has taken the first check-up and completed the course. */
async function signInAfterCourse(page, server) {
  const learner = await createLearner(server, { nickname: LONG_NICKNAME });
  await learner.client.pushReview({ body: createCheckUpReview('before', ['saving']) });
  for (const activity of ACTIVITIES)
    await learner.client.pushAttempt({ body: simulateAttempt(activity) });
  await signInLearner(page, learner);
  await getButton(page, 'Get your certificate').waitFor();
}

/** Selects the first option of every question, and presses `buttonNames` after each. */
async function answerQuestions(page, buttonNames: string[]) {
  await pressButton(page, 'Start');
  const counterText = await getVisibleText(page, /^1 of \d+$/).innerText();
  const questionCount = Number(counterText.replace('1 of ', ''));
  for (let index = 0; index < questionCount; index += 1) {
    await page.getByTestId(`step-${index}-answering-0`).getByRole('radio').first().click();
    for (const name of buttonNames) await pressButton(page, name);
  }
}

export const COURSE_ROUTE_AUDITS: RouteAudits = {
  async '(learner)/(tabs)/home.tsx'(page, server) {
    await signInNewLearner(page, server, FIRST_QUIZ.id);
    await auditStateWithText(page, FIRST_QUIZ.title);
  },
  async '(learner)/quest/[questId].tsx'(page, server) {
    await signInMidCourse(page, server);
    for (const questId of [1, 2]) {
      await pressButton(page, new RegExp(`^Quest ${questId}`));
      await page.getByRole('progressbar', { name: 'Activities completed' }).waitFor();
      await auditState(page, `Quest ${questId}`);
      await pressButton(page, 'Back');
      // The browser goes back asynchronously, which would cancel a navigation started before it.
      await page.waitForURL('/home');
    }
    await page.goto('/quest/3');
    await auditStateWithText(page, 'This Quest is locked');
  },
  async '(learner)/badges.tsx'(page, server) {
    await signInMidCourse(page, server);
    await pressButton(page, /^Badges/);
    await page.getByRole('progressbar', { name: 'Badges earned' }).waitFor();
    await auditState(page, 'earned and locked badges');
  },
  async '(learner)/money-rules.tsx'(page, server) {
    await signInMidCourse(page, server);
    await pressButton(page, /^My money rules/);
    await auditStateWithText(page, FIRST_QUIZ.ruleOfThumb);
  },
  async '(learner)/certificate.tsx'(page, server) {
    await signInAfterCourse(page, server);
    await auditState(page, 'Home after the course');
    await pressButton(page, 'Get your certificate');
    await auditStateWithText(page, 'Print or save as PDF');
  },
  /** step-accessibility.test.ts audits the steps and games that this route plays. */
  async '(learner)/activity/[activityId].tsx'(page, server) {
    const learner = await createLearner(server, { nextActivityId: FIRST_QUIZ.id });
    await learner.client.pushAttempt({ body: createQuizAttempt(30) });
    await signInLearner(page, learner);
    await getVisibleText(page, FIRST_QUIZ.title).waitFor();
    await pressButton(page, 'Continue');
    await playSteps(createPageAdapter(page), FIRST_QUIZ.steps, () => getQuizMoves(30));
    await auditStateWithText(page, 'Not there yet');
    await auditDialog(page, 'Show me a worked example');
    await pressButton(page, 'Try again');
    await playSteps(createPageAdapter(page), FIRST_QUIZ.steps);
    await auditStateWithText(page, 'Perfect!');

    // A reload would start a sync, whose write could meet the full disk before the press does.
    await pressButton(page, 'Play again');
    await getButton(page, 'Start').waitFor();
    await exhaustStorageQuota(page, server);
    await pressButton(page, 'Start');
    await pressButton(page, 'OK');
    await auditStateWithText(page, "That wasn't saved");
  },
  async '(learner)/check-up.tsx'(page, server) {
    await signInAfterCourse(page, server);
    await pressButton(page, /^Check-up/);
    await auditStateWithText(page, 'Start');
    await answerQuestions(page, ['Continue']);
    await auditStateWithText(page, 'Done');
  },
  async '(learner)/practice.tsx'(page, server) {
    await signInMidCourse(page, server);
    await pressButton(page, /^Practice/);
    await auditStateWithText(page, 'Start');
    await answerQuestions(page, ['Check', 'Continue']);
    await auditStateWithText(page, 'Done');
  },
};
