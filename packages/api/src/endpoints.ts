import { attemptSchema, reviewSchema } from '@money-quests/rules/progress';
import { z } from 'zod';
import * as accounts from './schemas/accounts.ts';
import * as groups from './schemas/groups.ts';
import { leaderboardQuerySchema, leaderboardSchema } from './schemas/leaderboard.ts';
import * as progress from './schemas/progress.ts';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** `user` requires an access token; `learner` also requires the learner role. */
  auth: 'public' | 'user' | 'learner';
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

/** Used instead of status 204, because a captive portal can also send an empty response. */
const okSchema = z.object({ ok: z.literal(true) });

export const ENDPOINTS = {
  getHealth: {
    method: 'GET',
    path: '/health',
    auth: 'public',
    summary: 'Check that the server can query its database',
    response: okSchema,
  },
  signUpLearner: {
    method: 'POST',
    path: '/auth/learner/signup',
    auth: 'public',
    summary: 'Create a learner account',
    body: accounts.learnerSignUpSchema,
    response: accounts.sessionWithRecoveryCodeSchema,
  },
  signInLearner: {
    method: 'POST',
    path: '/auth/learner/login',
    auth: 'public',
    summary: 'Sign in with a nickname and PIN',
    body: accounts.learnerSignInSchema,
    response: accounts.sessionSchema,
  },
  recoverLearner: {
    method: 'POST',
    path: '/auth/learner/recover',
    auth: 'public',
    summary: 'Set a new PIN with the recovery code, and revoke all other sessions',
    body: accounts.learnerRecoverySchema,
    response: accounts.sessionWithRecoveryCodeSchema,
  },
  signUpLeader: {
    method: 'POST',
    path: '/auth/leader/signup',
    auth: 'public',
    summary: 'Create a leader account',
    body: accounts.leaderSignUpSchema,
    response: accounts.sessionSchema,
  },
  signInLeader: {
    method: 'POST',
    path: '/auth/leader/login',
    auth: 'public',
    summary: 'Sign in with an e-mail address and password',
    body: accounts.leaderSignInSchema,
    response: accounts.sessionSchema,
  },
  requestLeaderRecovery: {
    method: 'POST',
    path: '/auth/leader/request-recovery',
    auth: 'public',
    summary: 'Send a recovery code by e-mail if the address has an account',
    body: accounts.leaderRecoveryRequestSchema,
    response: okSchema,
  },
  recoverLeader: {
    method: 'POST',
    path: '/auth/leader/recover',
    auth: 'public',
    summary: 'Set a new password with the e-mailed code, and revoke all other sessions',
    body: accounts.leaderRecoverySchema,
    response: accounts.sessionSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    auth: 'public',
    summary: 'Rotate the refresh token and issue an access token',
    body: accounts.refreshCredentialSchema,
    response: accounts.tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    auth: 'public',
    summary: 'Revoke the session of a refresh credential',
    body: accounts.refreshCredentialSchema,
    response: okSchema,
  },
  getProfile: {
    method: 'GET',
    path: '/api/profile',
    auth: 'user',
    summary: "Get the caller's profile",
    response: accounts.profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/api/profile',
    auth: 'learner',
    summary: 'Show or hide the caller on the global leaderboard',
    body: accounts.profileUpdateSchema,
    response: accounts.profileSchema,
  },
  revealRecoveryCode: {
    method: 'POST',
    path: '/api/recovery-code/reveal',
    auth: 'learner',
    summary: 'Get the recovery code after a PIN check',
    body: accounts.pinConfirmationSchema,
    response: accounts.issuedRecoveryCodeSchema,
  },
  renewRecoveryCode: {
    method: 'POST',
    path: '/api/recovery-code/renew',
    auth: 'learner',
    summary: 'Replace the recovery code after a PIN check',
    body: accounts.pinConfirmationSchema,
    response: accounts.issuedRecoveryCodeSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/delete',
    auth: 'user',
    summary: "Delete the caller's account and groups after a PIN or password check",
    body: accounts.accountDeletionSchema,
    response: okSchema,
  },
  pushAvatar: {
    method: 'PUT',
    path: '/api/avatar',
    auth: 'learner',
    summary: 'Submit an avatar change and get the latest one',
    body: progress.avatarChangeSchema,
    response: progress.avatarChangeSchema,
  },
  pushAttempt: {
    method: 'POST',
    path: '/api/attempts',
    auth: 'learner',
    summary: 'Score and store an attempt, once per attempt id',
    body: attemptSchema,
    response: progress.attemptReceiptSchema,
  },
  pushReview: {
    method: 'POST',
    path: '/api/reviews',
    auth: 'learner',
    summary: 'Store a practice round or a check-up, once per review id',
    body: reviewSchema,
    response: progress.attemptReceiptSchema,
  },
  pushActivityStart: {
    method: 'POST',
    path: '/api/activity-starts',
    auth: 'learner',
    summary: 'Record that the caller started an activity',
    body: progress.activityStartSchema,
    response: okSchema,
  },
  pullProgress: {
    method: 'GET',
    path: '/api/progress',
    auth: 'learner',
    summary: "Get the caller's results after a cursor, started activities and avatar",
    query: progress.progressQuerySchema,
    response: progress.progressPageSchema,
  },
  getLeaderboard: {
    method: 'GET',
    path: '/api/leaderboard',
    auth: 'user',
    summary: "Get the top 50 and the caller's exact rank",
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
  },
  previewGroup: {
    method: 'POST',
    path: '/api/groups/preview',
    auth: 'learner',
    summary: 'Get the name of the group that has a join code',
    body: groups.joinRequestSchema,
    response: groups.groupPreviewSchema,
  },
  joinGroup: {
    method: 'POST',
    path: '/api/groups/join',
    auth: 'learner',
    summary: 'Join the group that has a join code',
    body: groups.joinRequestSchema,
    response: groups.joinedGroupSchema,
  },
  leaveGroup: {
    method: 'POST',
    path: '/api/groups/leave',
    auth: 'learner',
    summary: 'Leave the current group, if any',
    response: okSchema,
  },
  listGroups: {
    method: 'GET',
    path: '/api/groups',
    auth: 'user',
    summary: 'List the open groups that the caller owns, newest first',
    response: groups.groupListSchema,
  },
  createGroup: {
    method: 'POST',
    path: '/api/groups',
    auth: 'user',
    summary: 'Create a group that the caller owns',
    body: groups.groupCreationSchema,
    response: groups.groupSchema,
  },
  getGroupMembers: {
    method: 'GET',
    path: '/api/groups/:groupId/members',
    auth: 'user',
    summary: 'Get the dashboard of an owned group',
    params: groups.groupParamsSchema,
    response: groups.groupDashboardSchema,
  },
  getMemberDetail: {
    method: 'GET',
    path: '/api/groups/:groupId/members/:memberId',
    auth: 'user',
    summary: 'Get the per-activity report of a member of an owned group',
    params: groups.memberParamsSchema,
    response: groups.memberDetailSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/api/groups/:groupId/members/:memberId',
    auth: 'user',
    summary: 'Remove a member from an owned group',
    params: groups.memberParamsSchema,
    response: okSchema,
  },
  regenerateJoinCode: {
    method: 'POST',
    path: '/api/groups/:groupId/regenerate-code',
    auth: 'user',
    summary: 'Replace the join code of an owned group',
    params: groups.groupParamsSchema,
    response: groups.groupSchema,
  },
  closeGroup: {
    method: 'POST',
    path: '/api/groups/:groupId/close',
    auth: 'user',
    summary: 'Close an owned group and release its members',
    params: groups.groupParamsSchema,
    response: okSchema,
  },
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;

type RequestPart = 'params' | 'query' | 'body';

/** An object with those of `params`, `query` and `body` that the endpoint declares. */
export type EndpointRequest<Name extends EndpointName> = {
  [Part in keyof Endpoints[Name] & RequestPart]: z.infer<Endpoints[Name][Part]>;
};
export type EndpointResponse<Name extends EndpointName> = z.infer<Endpoints[Name]['response']>;
