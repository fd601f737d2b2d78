import { GAME_IDS } from '@money-quests/rules/games';
import { screen } from '@testing-library/react-native';
import { ACTIVITIES } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps } from '../drivers/play-steps';
import { renderAsLearner } from '../support';

test.each(GAME_IDS)(
  'the first level of %s can score 100 through its labelled controls',
  async (gameId) => {
    const { id, steps } = ACTIVITIES.find((activity) =>
      activity.steps.some((step) => step.gameId === gameId),
    );
    await renderAsLearner(`/activity/${id}`, { nextActivityId: id });
    await playSteps(nativeAdapter, steps);
    expect(await screen.findByLabelText('Score 100 out of 100')).toBeOnTheScreen();
  },
);
