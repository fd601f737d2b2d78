import { randomUUID } from 'node:crypto';
import { ENDPOINTS, sendRequest, type EndpointName, type RequestParts } from '@money-quests/api';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { afterAll, expect, test } from 'vitest';
import {
  createFixtureCourse,
  createGroupWithMember,
  createLeader,
  createLearner,
  createPracticeReview,
  createQuizAttempt,
  generateNickname,
  getOutcome,
  PASSWORD,
  PIN,
  startTestServer,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());

/** Creates a member who left one leader's group for another's, and one caller of each kind. */
async function createScenario() {
  const { member, ...former } = await createGroupWithMember(server);
  const [ownLeader, otherLeader, otherLearner] = await Promise.all([
    createLeader(server),
    createLeader(server),
    createLearner(server),
  ]);
  const group = await ownLeader.client.createGroup({ body: { name: 'Club' } });
  await member.client.leaveGroup();
  await member.client.joinGroup({ body: { code: group.joinCode } });
  await otherLearner.client.joinGroup({ body: { code: group.joinCode } });
  const revoked = await member.client.signInLearner({
    body: { nickname: member.nickname, pin: PIN },
  });
  await member.client.signOut({ body: { refreshToken: revoked.refreshToken } });

  // The own leader calls last, because its calls can remove the member or close the group.
  const accessTokens = {
    nobody: undefined,
    signedOut: revoked.accessToken,
    otherLearner: otherLearner.accessToken,
    otherLeader: otherLeader.accessToken,
    formerLeader: former.leader.accessToken,
    ownLeader: ownLeader.accessToken,
  };
  return { accessTokens, former, groupId: group.id, memberId: member.id, code: group.joinCode };
}
type Scenario = Awaited<ReturnType<typeof createScenario>>;
type Outcomes = Record<keyof Scenario['accessTokens'], string>;

function createOutcomes(otherLearner: string, otherLeader: string, ownLeader: string): Outcomes {
  const signedIn = { otherLearner, otherLeader, formerLeader: otherLeader, ownLeader };
  return { nobody: 'unauthorized', signedOut: 'session_expired', ...signedIn };
}

/** A public endpoint ignores the access token. */
function createPublicOutcomes(outcome: string): Outcomes {
  return { ...createOutcomes(outcome, outcome, outcome), nobody: outcome, signedOut: outcome };
}

const ANY_USER = createOutcomes('ok', 'ok', 'ok');
const LEARNERS_ONLY = createOutcomes('ok', 'forbidden', 'forbidden');
const OWNER_ONLY = createOutcomes('forbidden', 'forbidden', 'ok');

const recoveryCode = 'AAAAAAAAAA';
const generateEmail = () => `${randomUUID()}@example.org`;
const buildLearnerRequest = () => ({ body: { nickname: generateNickname(), pin: PIN } });
const buildLeaderRequest = () => ({ body: { email: generateEmail(), password: PASSWORD } });
const buildGroupRequest = ({ groupId }: Scenario) => ({ params: { groupId } });
const buildMemberRequest = ({ groupId, memberId }: Scenario) => ({ params: { groupId, memberId } });

type Row = [Outcomes, buildRequest?: (scenario: Scenario, callerName: string) => RequestParts];

const PERMISSIONS: Record<EndpointName, Row> = {
  getHealth: [createPublicOutcomes('ok')],
  signUpLearner: [createPublicOutcomes('ok'), buildLearnerRequest],
  signInLearner: [createPublicOutcomes('invalid_credentials'), buildLearnerRequest],
  recoverLearner: [
    createPublicOutcomes('recovery_code_rejected'),
    () => ({ body: { nickname: generateNickname(), recoveryCode, newPin: PIN } }),
  ],
  signUpLeader: [createPublicOutcomes('ok'), buildLeaderRequest],
  signInLeader: [createPublicOutcomes('invalid_credentials'), buildLeaderRequest],
  requestLeaderRecovery: [createPublicOutcomes('ok'), () => ({ body: { email: generateEmail() } })],
  recoverLeader: [
    createPublicOutcomes('recovery_code_rejected'),
    () => ({ body: { email: generateEmail(), recoveryCode, newPassword: PASSWORD } }),
  ],
  refreshSession: [createPublicOutcomes('session_expired'), () => ({ body: {} })],
  signOut: [createPublicOutcomes('ok'), () => ({ body: {} })],
  getProfile: [ANY_USER],
  updateProfile: [LEARNERS_ONLY, () => ({ body: { isOnGlobalLeaderboard: false } })],
  revealRecoveryCode: [LEARNERS_ONLY, () => ({ body: { pin: PIN } })],
  renewRecoveryCode: [LEARNERS_ONLY, () => ({ body: { pin: PIN } })],
  deleteAccount: [
    ANY_USER,
    (_, callerName) => ({
      body: callerName.endsWith('Leader') ? { password: PASSWORD } : { pin: PIN },
    }),
  ],
  pushAvatar: [
    LEARNERS_ONLY,
    () => ({ body: { id: randomUUID(), avatar: createRandomAvatar(1), changedAt: new Date() } }),
  ],
  pushAttempt: [LEARNERS_ONLY, () => ({ body: createQuizAttempt(80) })],
  pushReview: [LEARNERS_ONLY, () => ({ body: createPracticeReview('2020-01-01') })],
  pushActivityStart: [LEARNERS_ONLY, () => ({ body: { activityId: 'quiz-1' } })],
  pullProgress: [LEARNERS_ONLY],
  getLeaderboard: [ANY_USER, () => ({ query: { scope: 'global' } })],
  previewGroup: [LEARNERS_ONLY, ({ code }) => ({ body: { code } })],
  joinGroup: [LEARNERS_ONLY, ({ code }) => ({ body: { code } })],
  leaveGroup: [LEARNERS_ONLY],
  listGroups: [ANY_USER],
  createGroup: [ANY_USER, () => ({ body: { name: 'Club' } })],
  getGroupMembers: [OWNER_ONLY, buildGroupRequest],
  getMemberDetail: [OWNER_ONLY, buildMemberRequest],
  removeMember: [OWNER_ONLY, buildMemberRequest],
  regenerateJoinCode: [OWNER_ONLY, buildGroupRequest],
  closeGroup: [OWNER_ONLY, buildGroupRequest],
};

test.each(Object.keys(ENDPOINTS) as EndpointName[])(
  '%s has the expected permissions',
  async (name) => {
    expect(PERMISSIONS, 'every endpoint needs a row').toHaveProperty(name);
    const [expectedOutcomes, buildRequest] = PERMISSIONS[name];
    const scenario = await createScenario();
    const outcomes: Record<string, string> = {};
    for (const [callerName, accessToken] of Object.entries(scenario.accessTokens)) {
      const request = buildRequest?.(scenario, callerName) ?? {};
      const response = sendRequest(
        { baseUrl: server.url, fetch },
        ENDPOINTS[name],
        request,
        accessToken,
      );
      outcomes[callerName] = await getOutcome(response);
    }
    expect(outcomes).toEqual(expectedOutcomes);
  },
);

test.each(['getMemberDetail', 'removeMember'] as const)(
  "%s does not reach a former member through the former leader's own group",
  async (name) => {
    const { former } = await createScenario();
    const response = former.leader.client[name]({ params: former.memberParams });
    expect(await getOutcome(response)).toBe('member_not_found');
  },
);

test('a leader cannot read a cached dashboard after closing the group', async () => {
  const { leader, groupParams: params } = await createGroupWithMember(server);
  await leader.client.getGroupMembers({ params });
  await leader.client.closeGroup({ params });
  expect(await getOutcome(leader.client.getGroupMembers({ params }))).toBe('forbidden');
});

test("the group list omits closed groups and other leaders' groups", async () => {
  const { former } = await createScenario();
  await former.leader.client.closeGroup({ params: former.groupParams });
  expect(await former.leader.client.listGroups()).toEqual({ groups: [] });
});
