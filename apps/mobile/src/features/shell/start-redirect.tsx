import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { getLearnerStartHref } from '@/features/groups/join/pending-join-code';
import { useAccessLevel } from '@/session/use-session';
import { AccountGate } from './account-gate';

const START_HREFS = {
  'signed-out': '/welcome',
  'unconfirmed-recovery-code': '/recovery-code',
  'unknown-account': '/unknown-account',
  leader: '/groups',
};

/** expo-router's Redirect misses the focus event of a screen that a guard mounts as its fallback. */
function Redirect({ href }: { href: Href }): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) router.replace(href);
  }, [isFocused, href]);
  return null;
}

function LearnerRedirect(): ReactNode {
  const { avatar } = useAccount();
  return <Redirect href={avatar === null ? '/avatar' : getLearnerStartHref()} />;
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
