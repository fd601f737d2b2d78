import { getItemById } from '@money-quests/rules/collections';
import { GAME_IDS } from '@money-quests/rules/games';
import { screen } from '@testing-library/react-native';
import { ACTIVITIES } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps } from '../drivers/play-steps';
import { renderAsLearner } from '../support';

const FIRST_LEVEL_IDS = GAME_IDS.map(
  (gameId) => ACTIVITIES.find(({ steps }) => steps.some((step) => step.gameId === gameId)).id,
);

/** These levels have controls that the first levels never show, such as financing and recovery. */
const LATER_LEVEL_IDS = [
  'the-deal-big-ticket',
  'debt-hydra-last-stand',
  'kitchen-table-saying-no',
  'storm-season-rebuild',
];

test.each([...FIRST_LEVEL_IDS, ...LATER_LEVEL_IDS])(
  '%s can score 100 through its labelled controls',
  async (activityId) => {
    await renderAsLearner(`/activity/${activityId}`, { nextActivityId: activityId });
    await playSteps(nativeAdapter, getItemById(ACTIVITIES, activityId).steps);

    expect(await screen.findByLabelText('Score 100 out of 100')).toBeOnTheScreen();
  },
);
