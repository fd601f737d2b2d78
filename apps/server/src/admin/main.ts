import { connectDatabase } from '../db/database.ts';
import { exitWithError } from '../exit-with-error.ts';
import { createLogger } from '../logger.ts';
import { parseEnvironment, settingsSchema } from '../settings.ts';
import { parseCommand } from './commands.ts';

const adminSettingsSchema = settingsSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true });

try {
  const runCommand = parseCommand(process.argv.slice(2));
  const settings = parseEnvironment(adminSettingsSchema, process.env);
  const { db } = connectDatabase(settings, createLogger('warn'));
  console.log(await runCommand(db, new Date()));
  await db.destroy();
} catch (error) {
  exitWithError(error);
}
