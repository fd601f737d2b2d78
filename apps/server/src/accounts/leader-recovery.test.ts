import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createFrozenClock,
  createLeader,
  createTestClient,
  getOutcome,
  PASSWORD,
  startSmtpInbox,
  startTestServer,
} from '../../test/index.ts';
import { createSmtpMailer } from '../mail/mailer.ts';

const NEW_PASSWORD = 'walnut-lantern-77';

const clock = createFrozenClock();
const inbox = await startSmtpInbox();
const mailer = createSmtpMailer({ SMTP_URL: inbox.url, MAIL_FROM: 'quests@example.org' });
const server = await startTestServer({ services: { clock, mailer } });
afterAll(async () => {
  await server.close();
  await inbox.close();
});
const client = createTestClient(server);

async function receiveRecoveryCode(email: string) {
  const listMails = () => inbox.mails.filter((mail) => mail.recipients.includes(email));
  const mailIndex = listMails().length;
  await client.requestLeaderRecovery({ body: { email } });
  await expect.poll(listMails).toHaveLength(mailIndex + 1);
  return listMails()[mailIndex]!.source.match(/^[A-Z2-9]{10}$/m)![0];
}

function recoverAccount(email: string, recoveryCode: string) {
  return client.recoverLeader({ body: { email, recoveryCode, newPassword: NEW_PASSWORD } });
}

function signIn(email: string, password: string) {
  return getOutcome(client.signInLeader({ body: { email, password } }));
}

test('the code sent by SMTP replaces the password', async () => {
  const { email } = await createLeader(server);
  await recoverAccount(email, await receiveRecoveryCode(email));
  expect(await signIn(email, PASSWORD)).toBe('invalid_credentials');
  expect(await signIn(email, NEW_PASSWORD)).toBe('ok');
});

test('a code works once', async () => {
  const { email } = await createLeader(server);
  const recoveryCode = await receiveRecoveryCode(email);
  await recoverAccount(email, recoveryCode);
  expect(await getOutcome(recoverAccount(email, recoveryCode))).toBe('recovery_code_rejected');
});

test.each([
  [29, 'ok'],
  [30, 'recovery_code_rejected'],
])('a code that is %i minutes old gives %s', async (minutes, expectedOutcome) => {
  const { email } = await createLeader(server);
  const recoveryCode = await receiveRecoveryCode(email);
  clock.advanceTime({ minutes });
  expect(await getOutcome(recoverAccount(email, recoveryCode))).toBe(expectedOutcome);
});

test('a new code invalidates the previous one', async () => {
  const { email } = await createLeader(server);
  const previousCode = await receiveRecoveryCode(email);
  await receiveRecoveryCode(email);
  expect(await getOutcome(recoverAccount(email, previousCode))).toBe('recovery_code_rejected');
});

test('recovery signs other devices out', async () => {
  const leader = await createLeader(server);
  await recoverAccount(leader.email, await receiveRecoveryCode(leader.email));
  expect(await getOutcome(leader.client.listGroups())).toBe('session_expired');
});

test('recovery resets the limit on wrong passwords', async () => {
  const { email } = await createLeader(server);
  await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'wrong-password')));
  await recoverAccount(email, await receiveRecoveryCode(email));
  expect(await signIn(email, NEW_PASSWORD)).toBe('ok');
});

test('an unknown address gets the same response and no mail', async () => {
  const secondServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } });
  const body = { email: 'nobody@example.org' };
  const response = await createTestClient(secondServer).requestLeaderRecovery({ body });
  await secondServer.close();
  expect(response).toEqual({ ok: true });
  expect(secondServer.sentMails).toEqual([]);
});

test('an SMTP failure is logged and does not change the response', async () => {
  const closedInbox = await startSmtpInbox();
  await closedInbox.close();
  const secondServer = await startTestServer({
    environment: { DATABASE_URL: server.databaseUrl },
    services: {
      mailer: createSmtpMailer({ SMTP_URL: closedInbox.url, MAIL_FROM: 'a@example.org' }),
    },
  });
  onTestFinished(() => secondServer.close());
  const { email, client: device } = await createLeader(secondServer);
  expect(await device.requestLeaderRecovery({ body: { email } })).toEqual({ ok: true });
  await expect.poll(() => secondServer.logLines.join('')).toContain('"task":"recovery mail"');
});
