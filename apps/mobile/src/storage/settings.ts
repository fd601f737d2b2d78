import type { SqlExecutor } from './database';

/** Private to the account and the device. No setting is sent to the server. */
export interface Settings {
  hasExtraTime: boolean;
  isReadAloudOn: boolean;
  isMotionReduced: boolean;
}

export async function loadSettings(executor: SqlExecutor, accountId: string): Promise<Settings> {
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

export async function saveSettings(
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
