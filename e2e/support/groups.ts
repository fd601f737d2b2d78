import { createLeader, type ClientTarget } from '@money-quests/server/test';
import type { Page } from '@playwright/test';
import { signInLeader } from './accounts.ts';
import { getButton } from './controls.ts';

/** Creates a leader and an empty group through the API, and ends on the group's dashboard. */
export async function openNewDashboard(page: Page, server: ClientTarget, name = 'Tuesday club') {
  const leader = await createLeader(server);
  const group = await leader.client.createGroup({ body: { name } });
  await signInLeader(page, leader);
  await page.getByRole('button', { name }).click();
  await getButton(page, 'Group settings').waitFor();
  return group;
}
