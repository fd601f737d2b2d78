import { COURSE } from '@money-quests/course';
import { screen } from '@testing-library/react-native';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps } from '../drivers/play-steps';
import { pressButton, renderAsLearner } from '../support';
import { playQuiz, QUIZ } from '../support/quiz';

const [FIRST_ACTIVITY, , ACTIVITY_AFTER_QUIZ] = COURSE.quests[0].activities;

async function renderQuizResults(score: number, nextActivityId = QUIZ.id) {
  await renderAsLearner(`/activity/${QUIZ.id}`, { nextActivityId });
  await playQuiz(nativeAdapter, score);
  await screen.findByLabelText(`Score ${score} out of 100`);
}

test('Next is disabled until the activity is passed', async () => {
  await renderQuizResults(50);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('Next opens the following activity, also after a failed replay', async () => {
  await renderQuizResults(50, ACTIVITY_AFTER_QUIZ.id);
  await pressButton('Next');
  expect(await screen.findByText(ACTIVITY_AFTER_QUIZ.intro.text)).toBeOnTheScreen();
});

test('a replay does not reveal an earned badge again', async () => {
  await renderQuizResults(100, ACTIVITY_AFTER_QUIZ.id);
  expect(screen.queryByText('New badge')).toBeNull();
});

test("the first activity's Results offer the check-up", async () => {
  await renderAsLearner(`/activity/${FIRST_ACTIVITY.id}`);
  await playSteps(nativeAdapter, FIRST_ACTIVITY.steps);
  expect(await screen.findByRole('button', { name: /^Check-up/ })).toBeOnTheScreen();
});

test('the intro of a replay shows the best score', async () => {
  await renderAsLearner(`/activity/${QUIZ.id}`, { nextActivityId: ACTIVITY_AFTER_QUIZ.id });
  expect(await screen.findByText('Best score 100')).toBeOnTheScreen();
});
