import { openAsync } from '@op-engineering/op-sqlite';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { SqliteConnection } from '@/storage/sql';

const DATABASE_NAME = 'money-quests.sqlite';

/** Implemented in modules/no-backup-directory. */
interface NoBackupDirectoryModule {
  createDirectory(name: string): Promise<string>;
}

/** The budget must stay out of cloud backups. On Android, `allowBackup: false` ensures that. */
export async function connectToSqlite(): Promise<SqliteConnection> {
  if (Platform.OS !== 'ios') return openAsync({ name: DATABASE_NAME });
  const noBackupDirectory = requireNativeModule<NoBackupDirectoryModule>('NoBackupDirectory');
  return openAsync({
    name: DATABASE_NAME,
    location: await noBackupDirectory.createDirectory('database'),
  });
}
