import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { playMoves, readSeed } from '../apps/mobile/test/drivers/play-steps.ts';
import { getQuizMoves, QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { generateServiceWorker } from '../scripts/generate-service-worker.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  createLearner,
  expect,
  pressButton,
  signInLearner,
  test,
  waitForPrecache,
} from './support/index.ts';

const UPDATE_ATTRIBUTE = 'data-updated';

test.use({
  serviceWorkers: 'allow',
  browserAppDirectory: async ({ browserAppDirectory }, use) => {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'money-quests-update-'));
    const filter = (filePath: string) => !/\.(br|gz)$/.test(filePath);
    await cp(browserAppDirectory, temporaryDirectory, { recursive: true, filter });
    await use(temporaryDirectory);
    await rm(temporaryDirectory, { recursive: true });
  },
});

async function deployUpdate(directory: string): Promise<void> {
  const indexPath = path.join(directory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('<html', `<html ${UPDATE_ATTRIBUTE}`));
  await generateServiceWorker(directory);
}

test('an update activates at the next start, and the run in progress resumes', async ({
  page,
  server,
  browserAppDirectory,
}) => {
  await signInLearner(page, await createLearner(server, { nextActivityId: QUIZ.id }));
  await waitForPrecache(page);
  await pressButton(page, 'Continue');
  const screen = createPageAdapter(page);
  const seed = await readSeed(screen);
  await pressButton(page, 'Start');

  await deployUpdate(browserAppDirectory);
  const checkForUpdate = async () =>
    (await (await navigator.serviceWorker.ready).update()).waiting?.state;
  await expect.poll(() => page.evaluate(checkForUpdate)).toBe('installed');
  await playMoves(screen, QUIZ.steps, seed, 0, getQuizMoves(100)[0]!);
  await pressButton(page, 'Check');
  await pressButton(page, 'Continue');
  await playMoves(screen, QUIZ.steps, seed, 1, getQuizMoves(100)[1]!);
  await pressButton(page, 'Check');
  await screen.waitForTestId('step-1-submitted-1');
  await expect(page.locator('html')).not.toHaveAttribute(UPDATE_ATTRIBUTE);

  await page.reload();

  await expect(page.locator('html')).toHaveAttribute(UPDATE_ATTRIBUTE);
  await pressButton(page, 'Resume');
  await expect(page.getByTestId('step-1-submitted-1')).toBeVisible();
});
