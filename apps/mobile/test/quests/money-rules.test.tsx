import { COURSE } from '@money-quests/course';
import { screen } from '@testing-library/react-native';
import { pressButton, renderAsLearner } from '../support';

const [FIRST_ACTIVITY, SECOND_ACTIVITY] = COURSE.quests[0].activities;

test('the empty state opens the first activity', async () => {
  await renderAsLearner('/money-rules');
  await pressButton('Earn your first rule');
  expect(await screen.findByText(FIRST_ACTIVITY.intro.text)).toBeOnTheScreen();
});

test('lists the rules of completed activities only', async () => {
  await renderAsLearner('/money-rules', { nextActivityId: SECOND_ACTIVITY.id });
  expect(await screen.findByText(FIRST_ACTIVITY.ruleOfThumb)).toBeOnTheScreen();
  expect(screen.queryByText(SECOND_ACTIVITY.ruleOfThumb)).toBeNull();
});
