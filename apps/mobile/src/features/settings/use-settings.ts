import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import type { SqlExecutor } from '@/storage/database';

/** Private to the account and the device. No setting is sent to the server. */
export interface Settings {
  hasExtraTime: boolean;
  isReadAloudOn: boolean;
  isMotionReduced: boolean;
}

const SETTINGS_QUERY_KEY = ['settings'];

async function loadSettings(executor: SqlExecutor, accountId: string): Promise<Settings> {
  const rows = await executor.select<{ name: keyof Settings }>(
    'SELECT name FROM settings WHERE account_id = ? AND is_enabled = 1',
    [accountId],
  );
  const enabledNames = new Set(rows.map((row) => row.name));
  return {
    hasExtraTime: enabledNames.has('hasExtraTime'),
    isReadAloudOn: enabledNames.has('isReadAloudOn'),
    isMotionReduced: enabledNames.has('isMotionReduced'),
  };
}

async function saveSettings(
  executor: SqlExecutor,
  accountId: string,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, isEnabled] of Object.entries(changes)) {
    await executor.execute(
      'INSERT OR REPLACE INTO settings (account_id, name, is_enabled) VALUES (?, ?, ?)',
      [accountId, name, Number(isEnabled)],
    );
  }
}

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
