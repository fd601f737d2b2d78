import { COURSE } from '@money-quests/course';
import { exitWithError } from './exit-with-error.ts';
import { BROWSER_APP_DIRECTORY, createBrowserAppPlugin } from './http/browser-app.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { closeOnTermination, startServer } from './server.ts';
import { randomCodeGenerator, systemClock } from './services.ts';
import { parseEnvironment, settingsSchema } from './settings.ts';

try {
  const settings = parseEnvironment(settingsSchema, process.env);
  const services = {
    clock: systemClock,
    codeGenerator: randomCodeGenerator,
    course: COURSE,
    logger: createLogger('info'),
    mailer: createSmtpMailer(settings),
  };
  const browserApp = createBrowserAppPlugin(BROWSER_APP_DIRECTORY);
  closeOnTermination(await startServer(settings, services, browserApp));
} catch (error) {
  exitWithError(error);
}
