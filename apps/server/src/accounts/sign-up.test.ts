import { createRange } from '@money-quests/rules/collections';
import { afterAll, expect, test } from 'vitest';
import {
  countOutcomes,
  createLeader,
  createLearner,
  createTestClient,
  getOutcome,
  PASSWORD,
  PIN,
  startTestServer,
} from '../../test/index.ts';
import { loadAccount } from './users.ts';

const server = await startTestServer();
afterAll(() => server.close());
const client = createTestClient(server);

test('a recovery code has 10 characters, none of them confusable', async () => {
  const learner = await createLearner(server);
  expect(learner.recoveryCode).toMatch(/^[A-HJ-NP-Z2-9]{10}$/);
});

test('a new learner has an empty profile', async () => {
  const learner = await createLearner(server);
  expect(await learner.client.getProfile()).toMatchObject({
    role: 'learner',
    email: null,
    totalPoints: 0,
    group: null,
  });
});

test('sign-in ignores the case and outer spaces of a nickname', async () => {
  await createLearner(server, 'Maple_Fox');
  const session = await client.signInLearner({ body: { nickname: 'maple_fox ', pin: PIN } });
  expect(session.profile.nickname).toBe('Maple_Fox');
});

test('a nickname is taken in every case', async () => {
  await createLearner(server, 'Amber_Lynx');
  expect(await getOutcome(createLearner(server, 'AMBER_LYNX'))).toBe('nickname_taken');
});

test('one of several simultaneous sign-ups gets a nickname', async () => {
  const signUps = createRange(5).map(() => createLearner(server, 'Rapid_Orca'));
  expect(await countOutcomes(signUps)).toEqual({ ok: 1, nickname_taken: 4 });
});

test.each([
  ['ab', PIN, 'nickname_too_short'],
  ['Maple Fox', PIN, 'nickname_invalid_characters'],
  ['s_h_1_t', PIN, 'nickname_blocked'],
  ['Neon_Heron', '4821', 'pin_invalid_format'],
  ['Neon_Heron', '123456', 'pin_too_common'],
])('learner sign-up with %s and %s fails with %s', async (nickname, pin, expectedCode) => {
  expect(await getOutcome(client.signUpLearner({ body: { nickname, pin } }))).toBe(expectedCode);
});

test('an unknown nickname fails like a wrong PIN', async () => {
  const signIn = client.signInLearner({ body: { nickname: 'Nobody_Here', pin: PIN } });
  expect(await getOutcome(signIn)).toBe('invalid_credentials');
});

test('a PIN is stored as a salted Argon2id hash', async () => {
  const learners = [await createLearner(server), await createLearner(server)];
  const [first, second] = await Promise.all(
    learners.map(({ id }) => loadAccount(server.context, id)),
  );
  expect(first!.credentialHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(first!.credentialHash).not.toBe(second!.credentialHash);
});

test('a recovery code is not stored as plain text', async () => {
  const learner = await createLearner(server);
  const rows = await server.context.db.selectFrom('users').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(learner.recoveryCode);
});

test('leader sign-in ignores the case and outer spaces of an e-mail address', async () => {
  await createLeader(server, 'amina@example.org');
  const body = { email: ' Amina@Example.org', password: PASSWORD };
  expect((await client.signInLeader({ body })).profile).toMatchObject({
    role: 'leader',
    email: 'amina@example.org',
  });
});

test('leader sign-in rejects a wrong password', async () => {
  const { email } = await createLeader(server);
  const signIn = client.signInLeader({ body: { email, password: 'wrong-password' } });
  expect(await getOutcome(signIn)).toBe('invalid_credentials');
});

test('an e-mail address has at most one account', async () => {
  const { email } = await createLeader(server);
  expect(await getOutcome(createLeader(server, email.toUpperCase()))).toBe('email_taken');
});
