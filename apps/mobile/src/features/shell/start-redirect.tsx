import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { useAccessLevel } from '@/session/use-session';
import { AccountGate } from './account-gate';

const START_HREFS = {
  'signed-out': '/welcome',
  'unconfirmed-recovery-code': '/recovery-code',
  'unknown-account': '/unknown-account',
  leader: '/groups',
};

function LearnerRedirect(): ReactNode {
  const { avatar } = useAccount();
  return <Redirect href={avatar === null ? '/avatar' : '/home'} />;
}

/** The route guards fall back to this screen, which opens the first screen of the access level. */
export function StartRedirect(): ReactNode {
  const accessLevel = useAccessLevel();
  if (accessLevel !== 'learner') return <Redirect href={START_HREFS[accessLevel]} />;
  return (
    <AccountGate>
      <LearnerRedirect />
    </AccountGate>
  );
}
