import { GAME_IDS } from '@money-quests/rules/games';
import { simulateMoves } from '@money-quests/rules/steps';
import { AccessibilityInfo } from 'react-native';
import { ACTIVITIES } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playMoves, playUntilStep } from '../drivers/play-steps';
import { renderAsLearner } from '../support';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const moveFocus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

test.each(GAME_IDS)(
  'each move of %s is announced or moves the focus to new text',
  async (gameId) => {
    const { id, steps } = ACTIVITIES.findLast((activity) => activity.steps[0].gameId === gameId);
    await renderAsLearner(`/activity/${id}`, { nextActivityId: id });
    const seed = await playUntilStep(nativeAdapter, steps, 0);
    const [moves] = simulateMoves(steps, seed, { strategy: 'sensible', randomMovePercent: 25 });

    const unannouncedTestIds: string[] = [];
    const adapter = {
      ...nativeAdapter,
      async pressControl(control) {
        jest.clearAllMocks();
        await nativeAdapter.pressControl(control);
      },
      async waitForTestId(testId: string) {
        await nativeAdapter.waitForTestId(testId);
        const callCount = announce.mock.calls.length + moveFocus.mock.calls.length;
        if (callCount === 0) unannouncedTestIds.push(testId);
      },
    };
    await playMoves(adapter, steps, seed, 0, moves);
    expect(unannouncedTestIds).toEqual([]);
  },
);
