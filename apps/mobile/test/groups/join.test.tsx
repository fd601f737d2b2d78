import { screen } from '@testing-library/react-native';
import {
  confirmRecoveryCode,
  createLearner,
  createTestDevice,
  fillField,
  PIN,
  pressButton,
  renderApp,
} from '../support';
import { createGroupFixture, JOIN_CODE, submitJoinCode } from './fixtures';

const INVITATION_URL = `/join/${JOIN_CODE}`;

async function renderAsNonMember(initialUrl: string) {
  const fixture = await createGroupFixture();
  await fixture.renderAs(await createLearner(fixture.server), initialUrl);
  return fixture;
}

test('a code is accepted in any case and with spaces', async () => {
  await renderAsNonMember('/join');
  await submitJoinCode(' k7p x2M ');
  expect(await screen.findByText('Tuesday club')).toBeOnTheScreen();
});

test('the learner sees what the leader will see before becoming a member', async () => {
  const { listMemberNicknames } = await renderAsNonMember('/join');
  await submitJoinCode(JOIN_CODE);
  expect(await screen.findByText('Its leader will see')).toBeOnTheScreen();
  expect(await listMemberNicknames()).toEqual([]);
});

test.each(['ZZZZZZ', 'K7P'])('the code %s is not active', async (code) => {
  await renderAsNonMember('/join');
  await submitJoinCode(code);
  expect(await screen.findByText("That code isn't active")).toBeOnTheScreen();
});

test('a group that is closed after the preview cannot be joined', async () => {
  const { leader, group } = await renderAsNonMember('/join');
  await submitJoinCode(JOIN_CODE);
  await screen.findByText('Tuesday club');
  await leader.store.closeGroup({ params: { groupId: group.id } });

  await pressButton('Join this group');

  expect(await screen.findByText("That code isn't active")).toBeOnTheScreen();
});

test('a member leaves from Profile', async () => {
  const { addMember, renderAs, listMemberNicknames } = await createGroupFixture();
  await renderAs(await addMember(), '/profile');

  await pressButton(/^Leave group/);
  await pressButton('Leave');

  await screen.findByRole('button', { name: 'Join group' });
  expect(await listMemberNicknames()).toEqual([]);
});

describe('the invitation link', () => {
  test('carries the code through sign-up', async () => {
    const { server } = await createGroupFixture();
    await renderApp(createTestDevice(server), INVITATION_URL);

    await pressButton("I'm new here");
    await fillField('Nickname', 'Maple_Fox');
    await fillField('PIN', PIN);
    await pressButton('Create account');
    await confirmRecoveryCode();
    await pressButton('Save');

    expect(await screen.findByText('Tuesday club')).toBeOnTheScreen();
  });

  test('carries the code through sign-in', async () => {
    const { server } = await createGroupFixture();
    const learner = await createLearner(server);
    await renderApp(createTestDevice(server), INVITATION_URL);

    await pressButton('I already have a nickname');
    await fillField('Nickname', learner.nickname);
    await fillField('PIN', PIN);
    await pressButton('Sign in');

    expect(await screen.findByText('Tuesday club')).toBeOnTheScreen();
  });

  test('opens the preview for a learner who is signed in', async () => {
    await renderAsNonMember(INVITATION_URL);
    expect(await screen.findByText('Tuesday club')).toBeOnTheScreen();
  });

  test('tells a member that they already have a group', async () => {
    const { addMember, renderAs } = await createGroupFixture();
    await renderAs(await addMember(), INVITATION_URL);
    expect(await screen.findByText("You're already in Tuesday club")).toBeOnTheScreen();
  });
});
