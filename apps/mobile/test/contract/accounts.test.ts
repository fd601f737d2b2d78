import { getOutcome, WRONG_PIN } from '@money-quests/server/test';
import { expect, test } from 'vitest';
import { createDirectStore, createLeader, createLearner, PIN } from '../support/accounts';
import { describeContract } from './backends';

const NEW_PIN = '730914';

describeContract((backend) => {
  function signUp(nickname: string, pin = PIN) {
    return createDirectStore(backend).signUpLearner({ body: { nickname, pin } });
  }

  function signIn(nickname: string, pin = PIN) {
    return createDirectStore(backend).signInLearner({ body: { nickname, pin } });
  }

  function recoverLearner({ nickname, recoveryCode }: { nickname: string; recoveryCode: string }) {
    return createDirectStore(backend).recoverLearner({
      body: { nickname, recoveryCode, newPin: NEW_PIN },
    });
  }

  test('a new learner has no points, avatar or group', async () => {
    const { profile } = await signUp('New_Heron');
    expect(profile).toEqual({
      id: expect.any(String),
      role: 'learner',
      nickname: 'New_Heron',
      email: null,
      avatar: null,
      totalPoints: 0,
      group: null,
      isOnGlobalLeaderboard: true,
      avatarChangedAt: null,
      recoveryCodeExpiresAt: expect.any(String),
      createdAt: expect.any(String),
    });
  });

  test.each([
    ['ab', PIN, 'nickname_too_short'],
    ['s_h_1_t', PIN, 'nickname_blocked'],
    ['Calm_Lynx', '123456', 'pin_too_common'],
  ])('sign-up as %s with PIN %s fails with %s', async (nickname, pin, expectedCode) => {
    expect(await getOutcome(signUp(nickname, pin))).toBe(expectedCode);
  });

  test('nicknames are unique regardless of case', async () => {
    await signUp('Maple_Fox');
    expect(await getOutcome(signUp('MAPLE_FOX'))).toBe('nickname_taken');
  });

  test('sign-in ignores case and outer spaces', async () => {
    await signUp('Amber_Fox');
    expect((await signIn('amber_fox ')).profile.nickname).toBe('Amber_Fox');
  });

  test('five wrong PINs lock sign-in', async () => {
    const { nickname } = await createLearner(backend);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      expect(await getOutcome(signIn(nickname, WRONG_PIN))).toBe('invalid_credentials');
    }
    expect(await getOutcome(signIn(nickname))).toBe('pin_locked');
  });

  test('recovery replaces the PIN', async () => {
    const learner = await createLearner(backend);
    await recoverLearner(learner);
    expect(await getOutcome(signIn(learner.nickname, PIN))).toBe('invalid_credentials');
    expect(await getOutcome(signIn(learner.nickname, NEW_PIN))).toBe('ok');
  });

  test('recovery revokes other sessions', async () => {
    const learner = await createLearner(backend);
    await recoverLearner(learner);
    expect(await getOutcome(learner.store.getProfile())).toBe('session_expired');
  });

  test('a recovery code works once', async () => {
    const learner = await createLearner(backend);
    await recoverLearner(learner);
    expect(await getOutcome(recoverLearner(learner))).toBe('recovery_code_rejected');
  });

  test('the recovery code is revealed only for the correct PIN', async () => {
    const { store, recoveryCode } = await createLearner(backend);
    expect(await getOutcome(store.revealRecoveryCode({ body: { pin: WRONG_PIN } }))).toBe(
      'invalid_credentials',
    );
    expect(await store.revealRecoveryCode({ body: { pin: PIN } })).toMatchObject({ recoveryCode });
  });

  test('renewal invalidates the previous recovery code', async () => {
    const learner = await createLearner(backend);
    await learner.store.renewRecoveryCode({ body: { pin: PIN } });
    expect(await getOutcome(recoverLearner(learner))).toBe('recovery_code_rejected');
  });

  test('sign-out revokes the session', async () => {
    const session = await signUp('Swift_Otter');
    const store = createDirectStore(backend, session);
    await store.signOut({ body: { refreshToken: session.refreshToken } });
    expect(await getOutcome(store.getProfile())).toBe('session_expired');
  });

  test('another session of a deleted account gets account_deleted', async () => {
    const learner = await createLearner(backend);
    const otherStore = createDirectStore(backend, await learner.createSession());
    await learner.store.deleteAccount({ body: { pin: PIN } });
    expect(await getOutcome(otherStore.getProfile())).toBe('account_deleted');
  });

  test('an e-mail address has at most one account', async () => {
    const { email } = await createLeader(backend);
    expect(await getOutcome(createLeader(backend, email.toUpperCase()))).toBe('email_taken');
  });

  test('a leader sets a new password with the mailed code', async () => {
    const { email, store } = await createLeader(backend);
    await store.requestLeaderRecovery({ body: { email } });
    await expect.poll(() => backend.sentMails.at(-1)?.to).toBe(email);
    const [recoveryCode] = backend.sentMails.at(-1)!.text.match(/[A-Z2-9]{5}-?[A-Z2-9]{5}/)!;
    const newPassword = 'harbour-lantern-77';

    await store.recoverLeader({ body: { email, recoveryCode, newPassword } });

    expect(await getOutcome(store.signInLeader({ body: { email, password: newPassword } }))).toBe(
      'ok',
    );
  });
});
