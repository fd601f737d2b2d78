import { COURSE } from '@money-quests/course';
import { createBrowserAppPlugin } from '../src/http/browser-app.ts';
import { createLogger } from '../src/logger.ts';
import type { Mail } from '../src/mail/mailer.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { systemClock, type Services } from '../src/services.ts';
import { parseEnvironment, settingsSchema } from '../src/settings.ts';
import { createTestDatabase } from './database.ts';
import { createCodeGenerator, TEST_ENVIRONMENT } from './services.ts';

export { BROWSER_APP_DIRECTORY } from '../src/http/browser-app.ts';

interface TestServerOptions {
  /** Settings. Without DATABASE_URL, the server gets a new database that `close` drops. */
  environment?: Record<string, string>;
  services?: Partial<Services>;
  browserAppDirectory?: string;
}

export interface TestServer extends RunningServer {
  databaseUrl: string;
  /** Push a code here to give it to the next group. */
  nextJoinCodes: string[];
  sentMails: Mail[];
  logLines: string[];
}

/** Starts the real server in this process, on a free port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { environment, browserAppDirectory } = options;
  const ownDatabase = environment?.DATABASE_URL ? undefined : await createTestDatabase();
  const settings = parseEnvironment(settingsSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: ownDatabase?.url,
    ...environment,
  });

  const nextJoinCodes: string[] = [];
  const sentMails: Mail[] = [];
  const logLines: string[] = [];
  const services: Services = {
    clock: systemClock,
    codeGenerator: createCodeGenerator(nextJoinCodes),
    course: COURSE,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    ...options.services,
  };
  const browserApp = browserAppDirectory ? createBrowserAppPlugin(browserAppDirectory) : undefined;
  const server = await startServer(settings, services, browserApp);

  return {
    ...server,
    databaseUrl: settings.DATABASE_URL,
    nextJoinCodes,
    sentMails,
    logLines,
    async close() {
      await server.close();
      await ownDatabase?.drop();
    },
  };
}
