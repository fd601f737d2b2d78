import { getOutcome } from '@money-quests/server/test';
import { expect, test } from 'vitest';
import { createLeader, createLearner, PASSWORD } from '../support/accounts';
import { createQuizAttempt, QUIZ } from '../support/quiz';
import { describeContract } from './backends';

describeContract((backend) => {
  async function createGroupWithMember() {
    const [leader, member] = [await createLeader(backend), await createLearner(backend)];
    const group = await leader.store.createGroup({ body: { name: 'Tuesday club' } });
    await member.store.joinGroup({ body: { code: group.joinCode } });
    const params = { groupId: group.id };
    return { leader, member, group, params, memberParams: { ...params, memberId: member.id } };
  }

  async function joinAsNewLearner(code: string): Promise<string> {
    const { store } = await createLearner(backend);
    return getOutcome(store.joinGroup({ body: { code } }));
  }

  test('a preview accepts a code in any case and with spaces', async () => {
    const { member, group } = await createGroupWithMember();
    const code = ` ${group.joinCode.toLowerCase()} `;
    expect(await member.store.previewGroup({ body: { code } })).toEqual({
      name: 'Tuesday club',
      isFull: false,
    });
  });

  test("a member's profile has the group's id and name, but not its code", async () => {
    const { member, group } = await createGroupWithMember();
    expect((await member.store.getProfile()).group).toEqual({ id: group.id, name: group.name });
  });

  test('a learner belongs to at most one group', async () => {
    const { leader, member } = await createGroupWithMember();
    const { joinCode } = await leader.store.createGroup({ body: { name: 'Friday club' } });
    expect(await getOutcome(member.store.joinGroup({ body: { code: joinCode } }))).toBe(
      'already_in_group',
    );
  });

  test('the group list has member counts and average completion, newest first', async () => {
    const { leader } = await createGroupWithMember();
    await leader.store.createGroup({ body: { name: 'Friday club' } });
    expect((await leader.store.listGroups()).groups).toMatchObject([
      { name: 'Friday club', memberCount: 0, averageCompletion: null },
      { name: 'Tuesday club', memberCount: 1, averageCompletion: 0 },
    ]);
  });

  test("the dashboard summarizes each member's progress", async () => {
    const { leader, member, params } = await createGroupWithMember();
    await member.store.pushProgress({ body: createQuizAttempt(40) });
    expect((await leader.store.getGroupMembers({ params })).members).toMatchObject([
      { nickname: member.nickname, totalPoints: 40, quizAverages: { bestScore: 40 } },
    ]);
  });

  test('member detail reports each activity', async () => {
    const { leader, member, memberParams } = await createGroupWithMember();
    await member.store.pushProgress({ body: createQuizAttempt(80) });
    const { activities } = await leader.store.getMemberDetail({ params: memberParams });
    expect(activities).toContainEqual({
      activityId: QUIZ.id,
      status: 'completed',
      bestScore: 80,
      firstTryScore: 80,
      attemptCount: 1,
    });
  });

  test('only the owner reads the dashboard', async () => {
    const { member, params } = await createGroupWithMember();
    const otherLeader = await createLeader(backend);
    expect(await getOutcome(otherLeader.store.getGroupMembers({ params }))).toBe('forbidden');
    expect(await getOutcome(member.store.getGroupMembers({ params }))).toBe('forbidden');
  });

  test('the group leaderboard has only members', async () => {
    const { member } = await createGroupWithMember();
    await createLearner(backend);
    const { entries } = await member.store.getLeaderboard({ query: { scope: 'group' } });
    expect(entries).toMatchObject([{ rank: 1, nickname: member.nickname }]);
  });

  test('regenerating the join code deactivates the previous one', async () => {
    const { leader, group, params } = await createGroupWithMember();
    const { joinCode } = await leader.store.regenerateJoinCode({ params });
    expect(await joinAsNewLearner(group.joinCode)).toBe('join_code_inactive');
    expect(await joinAsNewLearner(joinCode)).toBe('ok');
  });

  test("leaving ends the leader's access to the member", async () => {
    const { leader, member, memberParams } = await createGroupWithMember();
    await member.store.leaveGroup();
    expect(await getOutcome(leader.store.getMemberDetail({ params: memberParams }))).toBe(
      'member_not_found',
    );
  });

  test('a removed member keeps their points', async () => {
    const { leader, member, memberParams } = await createGroupWithMember();
    await member.store.pushProgress({ body: createQuizAttempt(80) });
    await leader.store.removeMember({ params: memberParams });
    expect(await member.store.getProfile()).toMatchObject({ group: null, totalPoints: 80 });
  });

  test("a closed group's code is inactive", async () => {
    const { leader, group, params } = await createGroupWithMember();
    await leader.store.closeGroup({ params });
    expect(await joinAsNewLearner(group.joinCode)).toBe('join_code_inactive');
  });

  test("deleting a leader's account releases the members", async () => {
    const { leader, member } = await createGroupWithMember();
    await leader.store.deleteAccount({ body: { password: PASSWORD } });
    expect((await member.store.getProfile()).group).toBeNull();
  });
});
