import type { Profile } from '@money-quests/api';
import type { Avatar } from '@money-quests/rules/avatars';
import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { getProfile, updateProfile } from '@/storage/accounts';
import type { SqlExecutor } from '@/storage/database';
import { findQueuedAvatarChange, saveAvatar } from '@/sync/avatar-changes';
import { SYNCED_QUERY_KEY } from '@/sync/query-keys';

/** The total comes from useLearnerProgress, which includes unsent results. */
export type Account = Omit<Profile, 'totalPoints'>;

const ACCOUNT_QUERY_KEY = [SYNCED_QUERY_KEY, 'account'];

/** A queued avatar change overrides the last avatar that the server reported. */
async function loadAccount(executor: SqlExecutor, accountId: string): Promise<Account> {
  const queuedChange = await findQueuedAvatarChange(executor, accountId);
  const { totalPoints, ...account } = await getProfile(executor, accountId);
  return { ...account, avatar: queuedChange?.avatar ?? account.avatar };
}

export function useAccountQueryOptions(): UseSuspenseQueryOptions<Account> {
  const { database } = useServices();
  const { accountId } = useSession();
  return {
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => loadAccount(database, accountId),
    staleTime: Infinity,
  };
}

/** Never suspends under an AccountGate, which loads the account first. */
export function useAccount(): Account {
  return useSuspenseQuery(useAccountQueryOptions()).data;
}

/** The returned function stores a change that the server has confirmed, such as a joined group. */
export function useUpdateAccount(): (changes: Partial<Account>) => Promise<void> {
  const { database } = useServices();
  const { accountId, queryClient, syncEngine } = useSession();
  return async (changes) => {
    await updateProfile(database, accountId, changes);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    // A pull that was already in flight may overwrite `changes` with an earlier profile.
    void syncEngine.synchronize();
  };
}

/** The returned function works offline, and resolves when useAccount returns the new avatar. */
export function useSaveAvatar(): (avatar: Avatar) => Promise<void> {
  const { clock, createId, database } = useServices();
  const { accountId, syncEngine } = useSession();
  return (avatar) => saveAvatar({ accountId, clock, createId, database, syncEngine }, avatar);
}
