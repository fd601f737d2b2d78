import { screen } from '@testing-library/react-native';
import { ACTIVITIES } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps } from '../drivers/play-steps';
import { renderAsLearner } from '../support';

// Requests, commitments, shifts and recovery have controls that the first levels never show.
test.each(['kitchen-table-saying-no', 'storm-season-rebuild'])(
  '%s can score 100 through its labelled controls',
  async (activityId) => {
    const { steps } = ACTIVITIES.find(({ id }) => id === activityId);
    await renderAsLearner(`/activity/${activityId}`, { nextActivityId: activityId });
    await playSteps(nativeAdapter, steps);
    expect(await screen.findByLabelText('Score 100 out of 100')).toBeOnTheScreen();
  },
);
