import { screen } from '@testing-library/react-native';
import { createEntry, storeBudget, TODAY } from '../budget/fixtures';
import {
  createGroupFixture,
  findMemberRow,
  JOIN_CODE,
  listRowNicknames,
  openMemberDetail,
  submitJoinCode,
} from '../groups/fixtures';
import {
  advanceTime,
  createLearner,
  createTestDevice,
  pressButton,
  renderApp,
  signInDevice,
} from '../support';

describe('acceptance check 8', () => {
  test('a learner who enters the code K7PX2M is on the group dashboard', async () => {
    const { server, renderAs, renderDashboard } = await createGroupFixture();
    const learner = await createLearner(server, { nickname: 'Maple_Fox' });
    const { app } = await renderAs(learner, '/profile');

    await pressButton('Join group');
    await submitJoinCode(JOIN_CODE);
    await pressButton('Join this group');
    await screen.findByText("You're in!");
    await app.unmount();
    await renderDashboard();

    expect((await findMemberRow('Maple_Fox')).getByText('Maple_Fox')).toBeOnTheScreen();
  });

  test('an open dashboard shows a new member within 10 seconds', async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    await renderDashboard();
    await screen.findByText('Nobody has joined yet');

    await addMember('Maple_Fox');
    await advanceTime(10_000);

    expect(listRowNicknames()).toEqual(['Maple_Fox']);
  });
});

test('acceptance check 9: Member detail shows progress and no budget data', async () => {
  const { server, leader, dashboardUrl, addMember } = await createGroupFixture();
  const member = await addMember('Maple_Fox', [80]);
  // The leader uses the learner's device, which is the only place that holds the budget.
  const device = createTestDevice(server);
  await signInDevice(device, member);
  await storeBudget(device, member.id, {
    settings: { currency: 'USD', saverBadgeEarnedOn: TODAY },
    entries: [createEntry({ amountCents: 7319, category: 'Kite string', note: 'Secret gift' })],
  });
  const learnerApp = await renderApp(device, '/badges');
  await screen.findByText(/Earned on .*Mar/);
  await learnerApp.unmount();
  await signInDevice(device, leader);
  await renderApp(device, dashboardUrl);

  await openMemberDetail('Maple_Fox');

  expect(await screen.findByLabelText(/^Help Wanted\. Completed\. Best: 80/)).toBeOnTheScreen();
  expect(screen.queryByText(/73\.?19|Kite string|Secret gift|Saver/)).toBeNull();
});
