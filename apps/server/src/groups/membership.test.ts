import { createRange } from '@money-quests/rules/collections';
import { afterAll, expect, test } from 'vitest';
import {
  countOutcomes,
  createFixtureCourse,
  createGroupWithMember,
  createLeader,
  createLearner,
  createQuizAttempt,
  getOutcome,
  startTestServer,
  type TestLearner,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());
const owner = await createLeader(server);

function createGroup(name = 'Club') {
  return owner.client.createGroup({ body: { name } });
}

function joinGroup({ client }: TestLearner, code: string) {
  return client.joinGroup({ body: { code } });
}

function createLearners(learnerCount: number) {
  return Promise.all(createRange(learnerCount).map(() => createLearner(server)));
}

test('a code is accepted in lower case with spaces', async () => {
  server.nextJoinCodes.push('K7PX2M');
  const { id } = await createGroup();
  expect(await joinGroup(await createLearner(server), ' k7p x2m')).toEqual({ id, name: 'Club' });
});

test('a generated code that is in use is replaced', async () => {
  server.nextJoinCodes.push((await createGroup()).joinCode, 'FRESH2');
  expect((await createGroup()).joinCode).toBe('FRESH2');
});

test('a preview returns the name unchanged', async () => {
  const name = `<b>Año 9</b> '); --`;
  const { joinCode: code } = await createGroup(name);
  const { client } = await createLearner(server);
  expect(await client.previewGroup({ body: { code } })).toEqual({ name, isFull: false });
});

test('a preview does not join the group', async () => {
  const { joinCode: code } = await createGroup();
  const { client } = await createLearner(server);
  await client.previewGroup({ body: { code } });
  expect((await client.getProfile()).group).toBeNull();
});

test.each(['ZZZZZZ', 'O0I1'])('the code %s is inactive', async (code) => {
  expect(await getOutcome(joinGroup(await createLearner(server), code))).toBe('join_code_inactive');
});

test('joining the current group again succeeds', async () => {
  const { member, group } = await createGroupWithMember(server);
  expect(await getOutcome(joinGroup(member, group.joinCode))).toBe('ok');
});

test('simultaneous joins put a learner in one group', async () => {
  const learner = await createLearner(server);
  const groups = await Promise.all(createRange(6).map(() => createGroup()));
  const joins = groups.map((group) => joinGroup(learner, group.joinCode));
  expect(await countOutcomes(joins)).toEqual({ ok: 1, already_in_group: 5 });
});

test('simultaneous joins stop at 200 members', async () => {
  const { joinCode } = await createGroup();
  const joins = (await createLearners(205)).map((learner) => joinGroup(learner, joinCode));
  expect(await countOutcomes(joins)).toEqual({ ok: 200, group_full: 5 });
});

test('regenerating replaces the code', async () => {
  const group = await createGroup();
  const { joinCode } = await owner.client.regenerateJoinCode({ params: { groupId: group.id } });
  const learner = await createLearner(server);
  expect(await getOutcome(joinGroup(learner, group.joinCode))).toBe('join_code_inactive');
  expect(await getOutcome(joinGroup(learner, joinCode))).toBe('ok');
});

test("a closed group's code is inactive", async () => {
  const { id: groupId, joinCode } = await createGroup();
  await owner.client.closeGroup({ params: { groupId } });
  const learner = await createLearner(server);
  expect(await getOutcome(joinGroup(learner, joinCode))).toBe('join_code_inactive');
});

test('closing during simultaneous joins leaves no member', async () => {
  const { id: groupId, joinCode } = await createGroup();
  const learners = await createLearners(12);
  const joins = learners.map((learner) => getOutcome(joinGroup(learner, joinCode)));
  await Promise.all([...joins, owner.client.closeGroup({ params: { groupId } })]);
  const profiles = await Promise.all(learners.map(({ client }) => client.getProfile()));
  expect(profiles.filter((profile) => profile.group !== null)).toEqual([]);
});

test.each(['leave', 'remove', 'close'] as const)(
  '%s releases a member with their progress',
  async (action) => {
    const { leader, member, groupParams, memberParams } = await createGroupWithMember(server);
    await member.client.pushAttempt({ body: createQuizAttempt(80) });
    const actions = {
      leave: () => member.client.leaveGroup(),
      remove: () => leader.client.removeMember({ params: memberParams }),
      close: () => leader.client.closeGroup({ params: groupParams }),
    };
    await actions[action]();
    expect(await member.client.getProfile()).toMatchObject({ group: null, totalPoints: 80 });
  },
);

test('a learner can lead a group', async () => {
  const peerLeader = await createLearner(server);
  const group = await peerLeader.client.createGroup({ body: { name: 'Peers' } });
  const member = await createLearner(server);
  await joinGroup(member, group.joinCode);
  const dashboard = await peerLeader.client.getGroupMembers({ params: { groupId: group.id } });
  expect(dashboard.members).toMatchObject([{ id: member.id }]);
});

test('a leader cannot open a 51st group', async () => {
  const { client } = await createLeader(server);
  const body = { name: 'Club' };
  await Promise.all(createRange(50).map(() => client.createGroup({ body })));
  expect(await getOutcome(client.createGroup({ body }))).toBe('too_many_groups');
});

test('simultaneous requests open at most 50 groups', async () => {
  const { client } = await createLeader(server);
  const requests = createRange(60).map(() => client.createGroup({ body: { name: 'Club' } }));
  expect(await countOutcomes(requests)).toEqual({ ok: 50, too_many_groups: 10 });
});
