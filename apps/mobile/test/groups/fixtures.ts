import { screen, within } from '@testing-library/react-native';
import {
  createLeader,
  createLearner,
  createMemoryServer,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  signInDevice,
} from '../support';
import { createQuizAttempt } from '../support/quiz';

export const JOIN_CODE = 'K7PX2M';
export const POLL_INTERVAL_MS = 5000;

/** Creates a leader and an empty group on a new in-memory server. */
export async function createGroupFixture(name = 'Tuesday club') {
  const server = createMemoryServer();
  const leader = await createLeader(server);
  server.nextJoinCodes.push(JOIN_CODE);
  const group = await leader.store.createGroup({ body: { name } });

  /** The member finishes one attempt at the same quiz for each of `quizScores`, in order. */
  async function addMember(nickname?: string, quizScores: number[] = []) {
    const member = await createLearner(server, { nickname });
    await member.store.joinGroup({ body: { code: JOIN_CODE } });
    for (const [index, score] of quizScores.entries()) {
      const finishedAt = new Date(Date.now() - (quizScores.length - index) * 60_000).toISOString();
      await member.store.pushProgress({ body: { ...createQuizAttempt(score), finishedAt } });
    }
    return member;
  }

  async function renderAs(account: Parameters<typeof signInDevice>[1], initialUrl: string) {
    const device = createTestDevice(server);
    await signInDevice(device, account);
    return { device, app: await renderApp(device, initialUrl) };
  }

  async function listMemberNicknames() {
    const { members } = await leader.store.getGroupMembers({ params: { groupId: group.id } });
    return members.map((member) => member.nickname);
  }

  const dashboardUrl = `/groups/${group.id}`;
  const renderDashboard = () => renderAs(leader, dashboardUrl);
  return {
    server,
    leader,
    group,
    dashboardUrl,
    addMember,
    renderAs,
    renderDashboard,
    listMemberNicknames,
  };
}

export async function findMemberRow(nickname: string) {
  return within(await screen.findByTestId(`member-row-${nickname}`));
}

export function listRowNicknames(): string[] {
  return screen
    .queryAllByTestId(/^member-row-/)
    .map((row) => row.props.testID.replace('member-row-', ''));
}

export function openMemberDetail(nickname: string): Promise<void> {
  return pressButton(new RegExp(`^${nickname}.*Quest 1`));
}

/** Starts on the join screen. */
export async function submitJoinCode(code: string): Promise<void> {
  await fillField('Join code', code);
  await pressButton('Find group');
}
