import { BROWSER_APP_DIRECTORY, startTestServer, type TestServer } from '@money-quests/server/test';
import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test';

interface Fixtures {
  browserAppDirectory: string;
  /**
   * The real server with the built app, on a free port and a database of its own. When
   * E2E_SERVER_URL names a running server, such as `npm run dev`, only `url` is defined.
   */
  server: TestServer;
  /** Opens a page with its own cookies and storage. */
  openSecondDevice: () => Promise<Page>;
  /** Fails the test on an uncaught error in a page. */
  uncaughtErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  browserAppDirectory: BROWSER_APP_DIRECTORY,
  server: async ({ browserAppDirectory }, use) => {
    if (process.env.E2E_SERVER_URL) return use({ url: process.env.E2E_SERVER_URL } as TestServer);
    const server = await startTestServer({ browserAppDirectory });
    // A test may close the server itself.
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= server.close());
    await use({ ...server, close });
    await close();
  },
  baseURL: ({ server }, use) => use(server.url),
  uncaughtErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  openSecondDevice: async ({ browser, uncaughtErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
