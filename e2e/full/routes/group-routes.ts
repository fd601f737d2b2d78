import { randomUUID } from 'node:crypto';
import { createSimulatedGroup } from '@money-quests/server/test';
import {
  createLeader,
  fillField,
  openNewDashboard,
  openTab,
  PASSWORD,
  pressButton,
  signInLeader,
} from '../../support/index.ts';
import { auditState } from '../audit/index.ts';
import {
  auditDialog,
  auditOfflineBanner,
  auditStateWithText,
  blockApiRequests,
  signInNewLearner,
  type RouteAudits,
} from './route-audit.ts';

const MEMBER_COUNT = 6;

/** Ends on Leader home, as the leader of a group whose members have varied progress. */
async function signInGroupLeader(page, server) {
  const simulation = await createSimulatedGroup(server, MEMBER_COUNT);
  await signInLeader(page, simulation.leader);
  return simulation;
}

async function createEmptyGroup(server) {
  const leader = await createLeader(server);
  return leader.client.createGroup({ body: { name: 'Tuesday club' } });
}

export const GROUP_ROUTE_AUDITS: RouteAudits = {
  async 'join/[code].tsx'(page, server) {
    const { joinCode } = await createEmptyGroup(server);
    await page.goto(`/join/${joinCode}`);
    await auditStateWithText(page, "I'm new here");
  },
  async '(learner)/join.tsx'(page, server) {
    const { joinCode } = await createEmptyGroup(server);
    await signInNewLearner(page, server);
    await openTab(page, 'Profile');
    await pressButton(page, 'Join group');
    await fillField(page, 'Join code', joinCode);
    await auditState(page, 'code form');
    await pressButton(page, 'Find group');
    await auditStateWithText(page, 'Its leader will see');
    await pressButton(page, 'Join this group');
    await auditStateWithText(page, "You're in!");
    await pressButton(page, 'Done');
    await auditDialog(page, /^Leave group/);
  },
  async '(learner)/(tabs)/leaderboard.tsx'(page, server) {
    await createSimulatedGroup(server, MEMBER_COUNT);
    await signInNewLearner(page, server);
    await openTab(page, 'Leaderboard');
    await page.getByLabel(/^Place 1:/).waitFor();
    await auditState(page, 'global ranking');
    await openTab(page, 'My group');
    await auditStateWithText(page, 'Join a group');
    await auditOfflineBanner(page);
  },
  async '(leader)/account.tsx'(page, server) {
    await signInLeader(page, await createLeader(server, 'ana@example.org'));
    await auditStateWithText(page, 'Start your first group');
    await pressButton(page, 'Account');
    await auditStateWithText(page, 'Sign out');
    await auditDialog(page, 'Delete account');
    await pressButton(page, 'Delete account');
    await fillField(page, 'Password', PASSWORD);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Delete/ })
      .click();
    await auditStateWithText(page, 'Your account has been deleted');
  },
  async '(leader)/groups/index.tsx'(page, server) {
    const { group } = await signInGroupLeader(page, server);
    await auditStateWithText(page, group.name);
    await auditDialog(page, 'Create group');
    await auditOfflineBanner(page);
  },
  async '(leader)/groups/[groupId]/index.tsx'(page, server) {
    const { group } = await signInGroupLeader(page, server);
    await page.goto(`/groups/${randomUUID()}`);
    await auditStateWithText(page, 'Not available');
    await pressButton(page, 'See my groups');
    await page.getByRole('button', { name: group.name }).click();
    await auditStateWithText(page, 'Next meeting');
    await pressButton(page, 'Hide');
    for (const tabName of ['Check-up', 'Concepts', 'Members']) {
      await openTab(page, tabName);
      await auditState(page, `${tabName} tab`);
    }
    await auditDialog(page, /^Sort by: /);
    await auditOfflineBanner(page);
  },
  async '(leader)/groups/[groupId]/members/[memberId].tsx'(page, server) {
    const { group, members } = await signInGroupLeader(page, server);
    await page.getByRole('button', { name: group.name }).click();
    await page.getByTestId(`member-row-${members[0].nickname}`).click();
    await page
      .getByLabel(/^Bar chart/)
      .locator('svg')
      .first()
      .waitFor();
    await auditState(page, 'member detail');
    await auditDialog(page, 'Remove from group');
    await auditOfflineBanner(page);
    await page.goto(`/groups/${group.id}/members/${members[1].id}`);
    await auditStateWithText(page, 'Concept mastery');
    await page.goto(`/groups/${group.id}/members/${randomUUID()}`);
    await auditStateWithText(page, /no saved copy/);
  },
  async '(leader)/groups/[groupId]/projector.tsx'(page, server) {
    await openNewDashboard(page, server);
    await auditStateWithText(page, 'Nobody has joined yet');
    await pressButton(page, 'Projector view');
    await page.getByLabel(/^QR code/).waitFor();
    await auditState(page, 'projector view');
    await auditOfflineBanner(page);
  },
  async '(leader)/groups/[groupId]/settings.tsx'(page, server) {
    await openNewDashboard(page, server);
    await pressButton(page, 'Group settings');
    await auditStateWithText(page, 'Regenerate code');
    await auditDialog(page, /^Regenerate code/);
    await auditDialog(page, /^Close group/);
    await blockApiRequests(page);
    await pressButton(page, /^Close group/);
    await pressButton(page, 'Close for good');
    await auditStateWithText(page, "Can't reach the server, try again");
  },
  async '(leader)/guides/[questId].tsx'(page, server) {
    await signInLeader(page, await createLeader(server));
    await page.goto('/guides/3');
    await auditStateWithText(page, '45-minute plan');
  },
};
