import type { ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { getLearnerStartHref } from '@/features/groups/join/pending-join-code';
import { Redirect } from './redirect';

export function LearnerRedirect(): ReactNode {
  const { avatar } = useAccount();
  return <Redirect href={avatar === null ? '/avatar' : getLearnerStartHref()} />;
}
