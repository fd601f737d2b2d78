import { planNextMeeting } from '@money-quests/rules/groups';
import { afterAll, expect, test } from 'vitest';
import {
  createFixtureCourse,
  createFrozenClock,
  createGroupWithMember,
  createLearner,
  createQuizAttempt,
  QUIZ_MISCONCEPTION_ID,
  startTestServer,
} from '../../test/index.ts';

const clock = createFrozenClock();
const course = createFixtureCourse();
const server = await startTestServer({ services: { clock, course } });
afterAll(() => server.close());

async function createReportedGroup() {
  const fixture = await createGroupWithMember(server);
  const { leader, member, groupParams, memberParams } = fixture;
  return {
    ...fixture,
    listMembers: async () => (await leader.client.getGroupMembers({ params: groupParams })).members,
    getDetail: () => leader.client.getMemberDetail({ params: memberParams }),
    pushScore: (...parameters: Parameters<typeof createQuizAttempt>) =>
      member.client.pushAttempt({ body: createQuizAttempt(...parameters) }),
  };
}

test('a score of 40 is the same in the table and the detail', async () => {
  const { pushScore, listMembers, getDetail } = await createReportedGroup();
  await pushScore(40);
  expect(await listMembers()).toMatchObject([{ quizAverages: { bestScore: 40 } }]);
  expect((await getDetail()).activities[0]).toMatchObject({ status: 'in_progress', bestScore: 40 });
});

test('a member who only started has null scores', async () => {
  const { member, listMembers, getDetail } = await createReportedGroup();
  await member.client.pushActivityStart({ body: { activityId: 'quiz-1' } });
  expect(await listMembers()).toMatchObject([{ quizAverages: null }]);
  expect((await getDetail()).activities[0]).toMatchObject({
    status: 'in_progress',
    bestScore: null,
  });
});

test('scores of 30 and 100 are completed in two attempts and not stuck', async () => {
  const { pushScore, getDetail } = await createReportedGroup();
  await pushScore(30);
  await pushScore(100);
  const { activities, stuckActivity } = await getDetail();
  expect(activities[0]).toMatchObject({ status: 'completed', attemptCount: 2 });
  expect(stuckActivity).toBeNull();
});

test('the first try goes by device time and not by arrival', async () => {
  const { pushScore, listMembers } = await createReportedGroup();
  await pushScore(100, { finishedAt: '2020-01-02T00:00:00.000Z' });
  await pushScore(30, { finishedAt: '2020-01-01T00:00:00.000Z' });
  expect(await listMembers()).toMatchObject([
    { quizAverages: { bestScore: 100, firstTryScore: 30 } },
  ]);
});

test('five Nairobi days, synced later, earn the streak badge on the fifth', async () => {
  const { pushScore, getDetail } = await createReportedGroup();
  const streak = course.badges.find(({ rule }) => rule.type === 'activeDays' && rule.count === 5)!;
  const hasStreakByDay = [];
  for (const [index, time] of ['22:00', '01:30', '22:00', '01:30', '22:00'].entries()) {
    const localDate = `2020-03-0${index + 1}`;
    const finishedAt = new Date(`${localDate}T${time}+03:00`).toISOString();
    await pushScore(80, { localDate, finishedAt });
    hasStreakByDay.push((await getDetail()).badgeIds.includes(streak.id));
  }
  expect(hasStreakByDay).toEqual([false, false, false, false, true]);
});

test('the dashboard has the data for the next meeting', async () => {
  const { member, pushScore, listMembers } = await createReportedGroup();
  await pushScore(30);
  await pushScore(45);
  clock.advanceTime({ days: 8 });
  expect(planNextMeeting(course, await listMembers(), clock.getCurrentTime())).toMatchObject({
    stuckMembers: [{ stuckActivity: { activityId: 'quiz-1', attemptCount: 2, bestScore: 45 } }],
    inactiveMembers: [{ id: member.id }],
    commonMisconceptions: [{ misconception: { id: QUIZ_MISCONCEPTION_ID }, memberCount: 1 }],
  });
});

test('opening the app updates the last active time', async () => {
  const { member, listMembers } = await createReportedGroup();
  clock.advanceTime({ days: 8 });
  await member.client.pullProgress({ query: {} });
  expect(await listMembers()).toMatchObject([
    { lastActiveAt: clock.getCurrentTime().toISOString() },
  ]);
});

test('the group list has member counts and average completion, newest first', async () => {
  const { leader, group, pushScore } = await createReportedGroup();
  await pushScore(80);
  await (await createLearner(server)).client.joinGroup({ body: { code: group.joinCode } });
  clock.advanceTime({ seconds: 1 });
  await leader.client.createGroup({ body: { name: 'Empty' } });
  expect((await leader.client.listGroups()).groups).toMatchObject([
    { memberCount: 0, averageCompletion: null },
    { memberCount: 2, averageCompletion: 25 },
  ]);
});

test('a cached dashboard shows a new result', async () => {
  const { pushScore, listMembers } = await createReportedGroup();
  await listMembers();
  await pushScore(80);
  expect(await listMembers()).toMatchObject([{ totalPoints: 80, questPercents: [50] }]);
});

test('a cached dashboard shows a member who replaced another', async () => {
  const { member, group, listMembers } = await createReportedGroup();
  const newcomer = await createLearner(server);
  await listMembers();
  await member.client.leaveGroup();
  await newcomer.client.joinGroup({ body: { code: group.joinCode } });
  expect(await listMembers()).toMatchObject([{ id: newcomer.id }]);
});

test('a cached dashboard shows a regenerated code', async () => {
  const { leader, groupParams: params, listMembers } = await createReportedGroup();
  await listMembers();
  const group = await leader.client.regenerateJoinCode({ params });
  expect((await leader.client.getGroupMembers({ params })).group).toEqual(group);
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
  ['gzip;q=0', null],
])('Accept-Encoding %s gives the dashboard encoding %s', async (accepted, expectedEncoding) => {
  const { leader, group } = await createReportedGroup();
  const response = await fetch(`${server.url}/api/groups/${group.id}/members`, {
    headers: { authorization: `Bearer ${leader.accessToken}`, 'accept-encoding': accepted },
  });
  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
  expect(await response.json()).toMatchObject({ group });
});
