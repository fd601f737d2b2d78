import { createRange } from '@money-quests/rules/collections';
import { createLearner } from '@money-quests/server/test';
import type { Page } from '@playwright/test';
import { createLeader, expect, pressButton, signInLeader, test } from './support/index.ts';

/** Several times as many rows as the table keeps mounted, in the default order. */
const NICKNAMES = createRange(80).map((index) => `Otter_${200 + index}`);

function getRows(page: Page) {
  return page.getByTestId(/^member-row-/);
}

function getRow(page: Page, nickname: string) {
  return page.getByTestId(`member-row-${nickname}`);
}

test.beforeEach(async ({ page, server }) => {
  const leader = await createLeader(server);
  const group = await leader.client.createGroup({ body: { name: 'Tuesday club' } });
  const learners = await Promise.all(NICKNAMES.map((nickname) => createLearner(server, nickname)));
  for (const { client } of learners) await client.joinGroup({ body: { code: group.joinCode } });
  await signInLeader(page, leader);
  await pressButton(page, /^Tuesday club/);
  await getRows(page).first().waitFor();
});

test('Tab reaches every member', async ({ page }) => {
  await getRows(page).first().focus();

  for (const nickname of NICKNAMES.slice(1)) {
    await getRow(page, nickname).waitFor();
    await page.keyboard.press('Tab');
  }

  await expect(getRow(page, NICKNAMES.at(-1)!)).toBeFocused();
});

test('a table that is far below the viewport mounts only its first rows', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 320 });
  await page.waitForResponse(/\/members$/);
  expect(await getRows(page).count()).toBeLessThan(20);
});

test.describe('on a laptop', () => {
  test.use({ viewport: { width: 1366, height: 768 } });

  test('a sort also reorders the mounted rows outside the viewport', async ({ page }) => {
    await pressButton(page, /^Sorted by Nickname/);

    const rowIndex = 7;
    await expect(getRows(page).nth(rowIndex)).not.toBeInViewport();
    await expect(getRows(page).nth(rowIndex)).toContainText(NICKNAMES.toReversed()[rowIndex]);
  });

  test('dragging the scroll bar to its end shows the last member', async ({ page }) => {
    await page.getByTestId('member-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getRow(page, NICKNAMES.at(-1)!)).toBeInViewport();
  });
});
