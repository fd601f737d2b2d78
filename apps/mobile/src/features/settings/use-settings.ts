import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { loadSettings, saveSettings, type Settings } from '@/storage/settings';

const SETTINGS_QUERY_KEY = ['settings'];

export function useSettingsQueryOptions(): UseSuspenseQueryOptions<Settings> {
  const { database } = useServices();
  const { accountId } = useSession();
  return {
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => loadSettings(database, accountId),
    staleTime: Infinity,
  };
}

/** Never suspends under an AccountGate, which loads the settings first. */
export function useSettings(): {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
} {
  const { database } = useServices();
  const { accountId } = useSession();
  const { data: settings, refetch } = useSuspenseQuery(useSettingsQueryOptions());

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await database.runTransaction((transaction) => saveSettings(transaction, accountId, changes));
    await refetch();
  }

  return { settings, updateSettings };
}
