import type { ReactNode } from 'react';
import { createDeferredComponent } from '@/deferred/deferred-component';
import { useAccessLevel } from '@/session/use-session';
import { Redirect } from './redirect';

const AccountGate = createDeferredComponent('AccountGate');
const LearnerRedirect = createDeferredComponent('LearnerRedirect');

const START_HREFS = {
  'signed-out': '/welcome',
  'unconfirmed-recovery-code': '/recovery-code',
  'unknown-account': '/unknown-account',
  leader: '/groups',
};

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
