import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { fillField, pressButton, renderApp, renderAsLearner, setOnline } from '../support';
import { createGroupFixture, JOIN_CODE, openMemberDetail } from './fixtures';

async function closeGroup() {
  await pressButton('Group settings');
  await pressButton(/^Close group/);
  await pressButton('Close for good');
}

test('Leader home lists a group with its member count and average completion', async () => {
  const { leader, addMember, renderAs } = await createGroupFixture();
  await addMember('Maple_Fox', [80]);
  const [{ averageCompletion }] = (await leader.store.listGroups()).groups;

  await renderAs(leader, '/');

  expect(await screen.findByLabelText('Members: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Average done: ${averageCompletion}%`)).toBeOnTheScreen();
});

test('a learner creates a group from Profile and gets its join code', async () => {
  const { server } = await renderAsLearner('/profile');
  server.nextJoinCodes.push(JOIN_CODE);

  await pressButton('Lead a group');
  await pressButton('Create group');
  await fillField('Group name', 'Lunch club');
  await pressButton('Create');

  await screen.findByText('Nobody has joined yet');
  expect(screen.getByLabelText(`Join code: ${JOIN_CODE}`)).toBeOnTheScreen();
});

test('a blank group name gets an inline error', async () => {
  await renderAsLearner('/groups');
  await pressButton('Create group');
  await fillField('Group name', '   ');
  await pressButton('Create');
  expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
});

test('the dashboard shows a regenerated code', async () => {
  const { server, renderDashboard } = await createGroupFixture();
  server.nextJoinCodes.push('ABC234');
  await renderDashboard();

  await pressButton('Group settings');
  await pressButton(/^Regenerate code/);
  await pressButton('Make new code');

  expect(await screen.findByLabelText('Join code: ABC234')).toBeOnTheScreen();
});

test('a removed member is gone from the dashboard', async () => {
  const { addMember, renderDashboard } = await createGroupFixture();
  await addMember('Maple_Fox');
  await renderDashboard();

  await openMemberDetail('Maple_Fox');
  await pressButton('Remove from group');
  await pressButton('Remove');

  expect(await screen.findByText('Nobody has joined yet')).toBeOnTheScreen();
});

test('a closed group is gone from Leader home', async () => {
  const { renderDashboard } = await createGroupFixture();
  await renderDashboard();
  await closeGroup();
  expect(await screen.findByText('Start your first group')).toBeOnTheScreen();
});

test('closing a group deletes the cached copies of its members', async () => {
  const { addMember, dashboardUrl, renderDashboard } = await createGroupFixture();
  const member = await addMember('Maple_Fox');
  const { app, device } = await renderDashboard();
  await openMemberDetail('Maple_Fox');
  await screen.findByText('Concept mastery');
  await pressButton('Back');
  await closeGroup();
  await screen.findByText('Start your first group');
  await app.unmount();
  device.setOnline(false);

  await renderApp(device, `${dashboardUrl}/members/${member.id}`);

  expect(await screen.findByText(/no saved copy/)).toBeOnTheScreen();
});

test('closing a group offline shows an error in the dialog', async () => {
  const { renderDashboard } = await createGroupFixture();
  const { device } = await renderDashboard();
  await screen.findByText('Nobody has joined yet');
  await setOnline(device, false);

  await closeGroup();

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
});

test("a member cannot open the group's dashboard", async () => {
  const { addMember, dashboardUrl, renderAs } = await createGroupFixture();
  await renderAs(await addMember(), dashboardUrl);
  expect(await screen.findByText(/not one of yours/)).toBeOnTheScreen();
});

test('the projector view has a QR code for the invitation link', async () => {
  const { renderDashboard } = await createGroupFixture();
  await renderDashboard();
  await pressButton('Projector view');
  const expectedLabel = `QR code for ${process.env.EXPO_PUBLIC_SERVER_URL}/join/${JOIN_CODE}`;
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('Copy link', () => {
  async function copyLink({ isWritten }: { isWritten: boolean }) {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(isWritten);
    const { renderDashboard } = await createGroupFixture();
    await renderDashboard();
    await pressButton('Copy link');
    return setString;
  }

  test('writes the invitation link to the clipboard', async () => {
    const setString = await copyLink({ isWritten: true });
    await screen.findByText('Copied');
    expect(setString).toHaveBeenCalledWith(
      `${process.env.EXPO_PUBLIC_SERVER_URL}/join/${JOIN_CODE}`,
    );
  });

  test('shows an error when the clipboard refuses the link', async () => {
    await copyLink({ isWritten: false });
    expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  });
});

test('Group settings names the group that its actions apply to', async () => {
  const { leader, dashboardUrl, renderAs } = await createGroupFixture('Lunch club');
  await renderAs(leader, `${dashboardUrl}/settings`);
  expect(await screen.findByText('Lunch club')).toBeOnTheScreen();
});
