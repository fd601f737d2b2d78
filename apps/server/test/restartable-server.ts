import type { FetchInit, Session } from '@money-quests/api';
import type { Course } from '@money-quests/rules/content';
import type { InjectOptions } from 'fastify';
import { insertUser } from '../src/accounts/users.ts';
import { createContext } from '../src/context.ts';
import { connectDatabase, type DatabaseClients } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { insertGroup } from '../src/groups/groups.ts';
import { buildApp } from '../src/http/app.ts';
import { createLogger } from '../src/logger.ts';
import { rebuildStaleSummaries } from '../src/progress/summaries.ts';
import { randomCodeGenerator, type Clock } from '../src/services.ts';
import { startSession } from '../src/sessions/sessions.ts';
import { parseEnvironment, settingsSchema, type Settings } from '../src/settings.ts';
import { generateNickname } from './accounts.ts';
import { createTestDatabase } from './database.ts';
import { TEST_ENVIRONMENT } from './services.ts';

const logger = createLogger('error');

function createSettings(databaseUrl: string): Settings {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '--synchronous_commit=off');
  return parseEnvironment(settingsSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: url.href,
    DATABASE_POOL_SIZE: '2',
    // The clock may go back, which would keep one rate limit window open.
    REQUESTS_PER_MINUTE: '1000000000',
  });
}

async function createInstance(
  settings: Settings,
  clients: DatabaseClients,
  course: Course,
  clock: Clock,
) {
  const mailer = { sendMail: () => Promise.reject(new Error('unexpected mail')) };
  const services = { clock, course, codeGenerator: randomCodeGenerator, logger, mailer };
  const context = createContext(settings, services, clients);
  const app = await buildApp(context);
  // A sign-in without the PIN check, whose hash costs more than hundreds of other requests.
  app.post<{ Params: { userId: string } }>('/test/sessions/:userId', (request, reply) =>
    startSession(context, reply, request.params.userId),
  );
  return { context, app };
}

/**
 * The real server without a socket. Building it is slow, so it has two instances per course on one
 * database, and a restart switches to another instance.
 */
export async function startRestartableServer(courses: Course[], clock: Clock) {
  const database = await createTestDatabase();
  const settings = createSettings(database.url);
  const clients = connectDatabase(settings, logger);
  const instances = await Promise.all(
    [...courses, ...courses].map((course) => createInstance(settings, clients, course, clock)),
  );
  let activeInstance = instances[0]!;
  const { db } = clients;
  await migrateDatabase(db);
  const credentialHash = 'unused';
  const leader = { role: 'leader', email: 'leader@example.org', credentialHash } as const;
  const leaderId = await insertUser(activeInstance.context, leader);
  const group = await insertGroup(activeInstance.context, leaderId, 'Tuesday club');

  return {
    db,
    getCourse: () => activeInstance.context.course,
    async restart(course: Course) {
      activeInstance = instances.find(
        (instance) => instance !== activeInstance && instance.context.course === course,
      )!;
      await rebuildStaleSummaries(activeInstance.context);
    },
    async handleRequest(url: string, { method, headers, body }: FetchInit) {
      const request = { url, method, headers, body } as InjectOptions;
      const response = await activeInstance.app.inject(request);
      return { status: response.statusCode, body: response.body };
    },
    /** The learner is a group member, so the server keeps their report up to date. */
    async insertLearner() {
      const nickname = generateNickname();
      const id = await insertUser(activeInstance.context, {
        role: 'learner',
        nickname,
        credentialHash,
      });
      const membership = { groupId: group.id, joinedAt: clock.getCurrentTime() };
      await db.updateTable('users').set(membership).where('id', '=', id).execute();
      return id;
    },
    async createSession(userId: string): Promise<Session> {
      const response = await activeInstance.app.inject({
        method: 'POST',
        url: `/test/sessions/${userId}`,
      });
      return response.json();
    },
    async deleteLearners() {
      await db.deleteFrom('users').where('groupId', '=', group.id).execute();
    },
    async close() {
      for (const { app } of instances) await app.close();
      await db.destroy();
      await database.drop();
    },
  };
}
export type RestartableServer = Awaited<ReturnType<typeof startRestartableServer>>;
