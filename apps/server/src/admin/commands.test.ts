import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createFrozenClock,
  createGroupWithMember,
  createLearner,
  getOutcome,
  startTestServer,
} from '../../test/index.ts';
import { parseCommand } from './commands.ts';

const clock = createFrozenClock();
const server = await startTestServer({ services: { clock } });
afterAll(() => server.close());
beforeEach(async () => {
  await server.context.db.deleteFrom('users').execute();
});

async function runCommand(...args: string[]) {
  return parseCommand(args)(server.context.db, clock.getCurrentTime());
}

test('the command line renames a learner', async () => {
  const learner = await createLearner(server, 'Rude_Name');
  const args = [path.join(import.meta.dirname, 'main.ts'), 'rename', 'rude_name', 'Calm_Otter'];
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const { stdout } = await promisify(execFile)(process.execPath, args, { env });
  expect(stdout).toBe('Renamed rude_name to Calm_Otter.\n');
  expect((await learner.client.getProfile()).nickname).toBe('Calm_Otter');
});

test('rename rejects a nickname that is taken', async () => {
  const [learner, other] = [await createLearner(server), await createLearner(server)];
  await expect(runCommand('rename', learner.nickname, other.nickname)).rejects.toThrow(
    'nickname belongs to another account',
  );
});

test('a learner that the host deleted is unknown, not deleted by its owner', async () => {
  const learner = await createLearner(server);
  await runCommand('delete', learner.nickname);
  expect(await getOutcome(learner.client.getProfile())).toBe('account_unknown');
});

test('deleting a leader by e-mail address releases the members', async () => {
  const { leader, member } = await createGroupWithMember(server);
  await runCommand('delete', leader.email.toUpperCase());
  expect((await member.client.getProfile()).group).toBeNull();
});

test('delete-idle deletes only accounts that are idle for longer than the given months', async () => {
  const [idle, active] = [await createLearner(server), await createLearner(server)];
  clock.advanceTime({ months: 1 });
  await active.client.getProfile();
  clock.advanceTime({ days: 45 });
  expect(await runCommand('delete-idle', '2')).toBe('Deleted idle accounts: 1.');
  expect(await getOutcome(idle.client.getProfile())).toBe('account_unknown');
  expect(await getOutcome(active.client.getProfile())).toBe('ok');
});

test('count-idle deletes nothing', async () => {
  const learner = await createLearner(server);
  clock.advanceTime({ months: 2 });
  expect(await runCommand('count-idle', '1')).toBe('Idle accounts: 1.');
  expect(await getOutcome(learner.client.getProfile())).toBe('ok');
});

test.each([
  [[], 'Usage:'],
  [['delete'], 'Usage:'],
  [['delete', 'Nobody_Here'], 'no account has'],
  [['delete-idle', '0'], 'months must be an integer'],
  [['delete-idle', '1.5'], 'months must be an integer'],
  [['rename', 'Nobody_Here', 'x'], 'nickname_too_short'],
  [['rename', 'Nobody_Here', 'Calm_Otter'], 'no learner has'],
])('the arguments %j fail with "%s"', async (args, expectedMessage) => {
  await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
});
