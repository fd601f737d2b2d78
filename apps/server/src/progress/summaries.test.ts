import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createFixtureCourse,
  createGroupWithMember,
  createQuizAttempt,
  createTestClient,
  startTestServer,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse(2) } });
afterAll(() => server.close());

async function startServerWithLongerCourse() {
  const upgradedServer = await startTestServer({
    environment: { DATABASE_URL: server.databaseUrl },
    services: { course: createFixtureCourse(4) },
  });
  onTestFinished(() => upgradedServer.close());
  return upgradedServer;
}

test("a course update rebuilds the members' summaries", async () => {
  const { leader, member } = await createGroupWithMember(server);
  await member.client.pushAttempt({ body: createQuizAttempt(80) });
  await startServerWithLongerCourse();
  await expect
    .poll(() => leader.client.listGroups())
    .toMatchObject({ groups: [{ averageCompletion: 25 }] });
});

test('joining a group rebuilds a summary from an earlier course', async () => {
  const { leader, member, group } = await createGroupWithMember(server);
  await member.client.pushAttempt({ body: createQuizAttempt(80) });
  await member.client.leaveGroup();
  const client = createTestClient(await startServerWithLongerCourse(), member.accessToken);
  await client.joinGroup({ body: { code: group.joinCode } });
  expect(await leader.client.listGroups()).toMatchObject({ groups: [{ averageCompletion: 25 }] });
});
