import { COURSE } from '@money-quests/course';
import { loadDevelopmentSecret } from './dev/development-secret.ts';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './dev/local-database.ts';
import { createMetroProxyPlugin, getMetroPort } from './dev/metro-proxy.ts';
import { printingMailer } from './dev/printing-mailer.ts';
import { exitWithError } from './exit-with-error.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';
import { randomCodeGenerator, systemClock } from './services.ts';
import { parseEnvironment, settingsSchema } from './settings.ts';

try {
  const settings = parseEnvironment(settingsSchema, {
    ...process.env,
    APP_SECRET: process.env.APP_SECRET || loadDevelopmentSecret(),
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const services = {
    clock: systemClock,
    codeGenerator: randomCodeGenerator,
    course: COURSE,
    logger: createLogger('error'),
    mailer: printingMailer,
  };
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const browserApp = createMetroProxyPlugin(getMetroPort(settings.PORT));
  await startServer(settings, services, browserApp);
  process.send?.('listening');
} catch (error) {
  exitWithError(error);
}
