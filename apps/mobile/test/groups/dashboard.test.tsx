import { COURSE } from '@money-quests/course';
import { createRange } from '@money-quests/rules/collections';
import { MAX_GROUP_MEMBERS } from '@money-quests/rules/groups';
import { createCheckUpReview } from '@money-quests/server/test/simulated-group';
import { screen, within } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, setOnline } from '../support';
import { FIRST_GAME } from '../drivers/course-lookup';
import { createGroupFixture, findMemberRow, listRowNicknames, openMemberDetail } from './fixtures';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

async function renderScores(scoresByNickname: Record<string, number[]>) {
  const { addMember, renderDashboard } = await createGroupFixture();
  for (const [nickname, scores] of Object.entries(scoresByNickname))
    await addMember(nickname, scores);
  await renderDashboard();
}

async function findNextMeeting() {
  return within(await screen.findByTestId('next-meeting'));
}

async function sortBy(columnLabel: string) {
  await pressButton(/^Sort by:/);
  await pressControl({ role: 'radio', name: columnLabel });
}

describe('reports', () => {
  test('a score of 40 shows as 40 in the table and in Member detail', async () => {
    await renderScores({ Maple_Fox: [40] });
    expect((await findMemberRow('Maple_Fox')).getByLabelText(/^Quiz best/)).toHaveTextContent('40');

    await openMemberDetail('Maple_Fox');

    expect(await screen.findByLabelText(/^Help Wanted.*Best: 40.*Tries: 1/)).toBeOnTheScreen();
  });

  test('a member who only started an activity has a dash in the table and in Member detail', async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    const member = await addMember('Neon_Lynx');
    await member.store.pushActivityStart({ body: { activityId: FIRST_GAME.id } });
    await renderDashboard();
    expect((await findMemberRow('Neon_Lynx')).getByLabelText(/^Quiz best/)).toHaveTextContent('–');

    await openMemberDetail('Neon_Lynx');

    expect(await screen.findByLabelText(/In progress\. Best: not tried/)).toHaveTextContent(/––0$/);
  });

  test('a member without attempts does not lower the group average', async () => {
    await renderScores({ Maple_Fox: [40], Neon_Lynx: [] });
    const averageRow = within(await screen.findByTestId('average-row'));
    expect(averageRow.getByLabelText(/^Quiz best/)).toHaveTextContent('40');
  });

  test('scores of 30 and then 100 show as completed in two attempts, and not as stuck', async () => {
    await renderScores({ Maple_Fox: [30, 100] });
    expect(await screen.findByText('Nobody is stuck.')).toBeOnTheScreen();

    await openMemberDetail('Maple_Fox');

    const expectedLabel = 'Help Wanted. Completed. Best: 100. First try: 30. Tries: 2';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('Member detail gives the figures of the mastery chart as text', async () => {
    await renderScores({ Maple_Fox: [30, 100] });
    await openMemberDetail('Maple_Fox');
    const expectedLabel = 'Tracking spending. Best: 100. First try: 30';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("offline, Member detail shows the figures in the dashboard's cached copy", async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    await addMember('Maple_Fox', [30, 40]);
    const { device } = await renderDashboard();
    await findMemberRow('Maple_Fox');
    await setOnline(device, false);

    await openMemberDetail('Maple_Fox');

    expect(await screen.findByText(/^Stuck on Help Wanted/)).toBeOnTheScreen();
  });

  test('the heat map switches from best scores to first tries', async () => {
    await renderScores({ Maple_Fox: [30, 100] });
    await openTab('Concepts');
    const row = await findMemberRow('Maple_Fox');
    expect(row.getByLabelText(/^Tracking spending/)).toHaveTextContent('100');

    await pressControl({ role: 'radio', name: 'First tries' });

    expect(row.getByLabelText(/^Tracking spending/)).toHaveTextContent('30');
  });

  test('the check-up counts only the members who took both', async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    const [first, second] = [await addMember(), await addMember()];
    await first.store.pushReview({ body: createCheckUpReview('before', []) });
    await first.store.pushReview({ body: createCheckUpReview('after', ['debt']) });
    await second.store.pushReview({ body: createCheckUpReview('before', ['debt']) });
    await renderDashboard();

    await openTab('Check-up');

    expect(screen.getByText('1 of 2 members took both check-ups.')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Managing debt: 0% right before, 100% right after'),
    ).toBeOnTheScreen();
  });
});

describe('Next meeting', () => {
  test('names a stuck member and the activity', async () => {
    await renderScores({ Maple_Fox: [30, 40] });
    const name = /Maple_Fox.*Help Wanted\s2 tries · best 40/;
    expect((await findNextMeeting()).getByRole('button', { name })).toBeOnTheScreen();
  });

  test('names only the members who have been inactive for a week', async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    jest.useFakeTimers();
    await addMember('Maple_Fox');
    jest.setSystemTime(Date.now() + 7 * MS_PER_DAY);
    await addMember('Neon_Lynx');
    await renderDashboard();

    const nextMeeting = await findNextMeeting();

    expect(nextMeeting.getByRole('button', { name: /Last active/ })).toHaveTextContent(/Maple_Fox/);
  });

  test('explains a misconception and gives a question to discuss', async () => {
    const { addMember, leader, group, renderDashboard } = await createGroupFixture();
    await addMember('Maple_Fox', [90]);
    const { members } = await leader.store.getGroupMembers({ params: { groupId: group.id } });
    const expected = COURSE.misconceptions.find(({ id }) => id === members[0].misconceptionIds[0])!;
    await renderDashboard();

    const nextMeeting = await findNextMeeting();

    expect(nextMeeting.getByText(expected.explanation)).toBeOnTheScreen();
    expect(nextMeeting.getByText(`Ask: ${expected.discussionQuestion}`)).toBeOnTheScreen();
  });
});

describe('the member table', () => {
  const SCORES = { ash: [], Birch: [70], Cedar: [30, 100] };

  test.each([
    ['Points', ['Cedar', 'Birch', 'ash']],
    ['Quiz first try', ['Birch', 'Cedar', 'ash']],
    ['Nickname', ['ash', 'Birch', 'Cedar']],
  ])('sorts by %s', async (columnLabel, expectedNicknames) => {
    await renderScores(SCORES);
    await sortBy(columnLabel);
    expect(listRowNicknames()).toEqual(expectedNicknames);
  });

  test('keeps members without a score last when the order is reversed', async () => {
    await renderScores(SCORES);
    await sortBy('Quiz best');
    await pressButton(/^Reverse the order/);
    expect(listRowNicknames()).toEqual(['Birch', 'Cedar', 'ash']);
  });

  test('mounts only some of the rows of a full group', async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    await Promise.all(createRange(MAX_GROUP_MEMBERS).map(() => addMember()));
    await renderDashboard();

    await screen.findByLabelText(`Members: ${MAX_GROUP_MEMBERS}`);

    expect(screen.getAllByTestId(/^member-row-/).length).toBeLessThan(50);
  });
});
