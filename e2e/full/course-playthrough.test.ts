import { COURSE } from '@money-quests/course';
import type { Quest } from '@money-quests/rules/content';
import { createTestClient, createTestDatabase, startTestServer } from '@money-quests/server/test';
import type { Page } from '@playwright/test';
import { playSteps } from '../../apps/mobile/test/drivers/play-steps.ts';
import { createPageAdapter, focusByKeyboard, pressByKeyboard } from '../drivers/page-adapter.ts';
import {
  expect,
  getButton,
  getVisibleText,
  PIN,
  setFixedSeed,
  test as baseTest,
  waitForHome,
  waitForPrecache,
} from '../support/index.ts';

const NICKNAME = 'Maple_Fox';

interface RestartableServer {
  url: string;
  stop(): Promise<void>;
  /** Starts the stopped server on the same port and database. */
  restart(): Promise<void>;
}

const test = baseTest.extend<{ restartableServer: RestartableServer }>({
  restartableServer: async ({ browserAppDirectory }, use) => {
    const database = await createTestDatabase();
    const startServer = (port: string) =>
      startTestServer({
        browserAppDirectory,
        environment: { DATABASE_URL: database.url, PORT: port },
      });
    let server = await startServer('0');
    const { url } = server;
    async function stop() {
      await server?.close();
      server = undefined;
    }
    async function restart() {
      server = await startServer(new URL(url).port);
    }
    await use({ url, stop, restart });
    await stop();
    await database.drop();
  },
  baseURL: ({ restartableServer }, use) => use(restartableServer.url),
});

test.use({ serviceWorkers: 'allow' });

async function typeByKeyboard(page: Page, label: string, text: string) {
  await focusByKeyboard(page.getByRole('textbox', { name: label, exact: true }));
  await page.keyboard.type(text);
}

function openTabByKeyboard(page: Page, name: string) {
  return pressByKeyboard(page.getByRole('tab', { name, exact: true }));
}

async function signUpByKeyboard(page: Page) {
  await page.goto('/');
  await pressByKeyboard(getButton(page, "I'm a learner"));
  await typeByKeyboard(page, 'Nickname', NICKNAME);
  await typeByKeyboard(page, 'PIN', PIN);
  await pressByKeyboard(getButton(page, 'Create account'));
  await pressByKeyboard(page.getByRole('checkbox', { name: 'I have saved my code' }));
  await pressByKeyboard(getButton(page, 'Continue'));
  await pressByKeyboard(getButton(page, 'Save'));
  await waitForHome(page);
}

/** Starts and ends on Home. */
async function playQuestByKeyboard(page: Page, quest: Quest) {
  await pressByKeyboard(getButton(page, 'Continue'));
  for (const activity of quest.activities) {
    await test.step(activity.id, async () => {
      await page.getByRole('heading', { name: activity.title, level: 1 }).waitFor();
      await playSteps(createPageAdapter(page, pressByKeyboard), activity.steps);
      await pressByKeyboard(getButton(page, 'Next'));
    });
  }
  await waitForHome(page);
}

test('a new learner finishes the course by keyboard with the server stopped, and it syncs', async ({
  page,
  context,
  restartableServer: server,
}) => {
  await setFixedSeed(context);
  await signUpByKeyboard(page);
  await waitForPrecache(page);
  await server.stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();

  for (const quest of COURSE.quests) await playQuestByKeyboard(page, quest);
  await expect(getButton(page, 'Get your certificate')).toBeVisible();
  const appTotal = Number((await page.getByTestId('total-points').innerText()).replace(/\D/g, ''));

  await server.restart();
  await page.reload();
  await openTabByKeyboard(page, 'Profile');
  await expect(getVisibleText(page, 'All your work is sent')).toBeVisible();
  const { accessToken } = await createTestClient(server).signInLearner({
    body: { nickname: NICKNAME, pin: PIN },
  });
  const profile = await createTestClient(server, accessToken).getProfile();
  expect(appTotal).toBeGreaterThan(0);
  expect(profile.totalPoints).toBe(appTotal);
});
