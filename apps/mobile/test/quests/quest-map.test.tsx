import { COURSE } from '@money-quests/course';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { getQuestArt } from '@/features/quests/art/quest-art-table';
import { pressButton, renderAsLearner } from '../support';

const [FIRST_QUEST, SECOND_QUEST] = COURSE.quests;
const [FIRST_ACTIVITY, SECOND_ACTIVITY, THIRD_ACTIVITY] = FIRST_QUEST.activities;

async function renderAtSecondActivity() {
  await renderAsLearner('/quest/1', { nextActivityId: SECOND_ACTIVITY.id });
  await screen.findByText('Completed');
}

function createTitlePattern(title: string) {
  return new RegExp(`^${RegExp.escape(title)}`);
}

function getActivityRow({ title }: { title: string }) {
  return screen.getByRole('button', { name: createTitlePattern(title) });
}

test.each(COURSE.quests)('Quest $id has landmarks for its map', ({ id }) => {
  expect(getQuestArt(id).streets).not.toHaveLength(0);
});

test('a completed activity shows its type, minutes, status and best score', async () => {
  await renderAtSecondActivity();
  const row = within(getActivityRow(FIRST_ACTIVITY));
  expect(row.getByText(`Game · ${FIRST_ACTIVITY.estMinutes} min`)).toBeOnTheScreen();
  expect(row.getByText('Completed')).toBeOnTheScreen();
  expect(row.getByText('Best score 100')).toBeOnTheScreen();
});

test('the avatar is at the first activity that is not completed', async () => {
  await renderAtSecondActivity();
  expect(getActivityRow(SECOND_ACTIVITY)).toContainElement(screen.getByLabelText('You are here'));
});

test('the map scrolls the current activity to the middle of the window', async () => {
  await renderAtSecondActivity();
  await fireEvent(getActivityRow(SECOND_ACTIVITY).parent!, 'layout', {
    nativeEvent: { layout: { y: 2000 } },
  });
  const expectedOffset = 2000 - Dimensions.get('window').height / 2;
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: expectedOffset,
    animated: false,
  });
});

test('a locked activity is disabled', async () => {
  await renderAtSecondActivity();
  expect(getActivityRow(THIRD_ACTIVITY)).toBeDisabled();
});

test('pressing an available activity opens the player', async () => {
  await renderAtSecondActivity();
  await pressButton(createTitlePattern(SECOND_ACTIVITY.title));
  expect(await screen.findByText(SECOND_ACTIVITY.intro.text)).toBeOnTheScreen();
});

test('the real task is hidden until the Quest is completed', async () => {
  await renderAtSecondActivity();
  expect(screen.queryByText(FIRST_QUEST.realTask.text)).toBeNull();
});

test('the real task of Quest 1 opens the entry form', async () => {
  await renderAsLearner('/quest/1', { nextActivityId: SECOND_QUEST.activities[0].id });
  await pressButton(FIRST_QUEST.realTask.actionLabel);
  expect(await screen.findByLabelText(/^Amount/)).toBeOnTheScreen();
});

test('a link to a locked Quest shows no activities', async () => {
  await renderAsLearner('/quest/2');
  expect(await screen.findByText('This Quest is locked')).toBeOnTheScreen();
  expect(screen.queryByText(SECOND_QUEST.activities[0].title)).toBeNull();
});

test('a link with an unknown questId shows the not-found screen', async () => {
  await renderAsLearner('/quest/nine');
  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});
