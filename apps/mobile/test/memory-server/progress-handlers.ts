import {
  LEADERBOARD_SIZE,
  PROGRESS_PAGE_SIZE,
  type AttemptReceipt,
  type AvatarChange,
  type LeaderboardScope,
} from '@money-quests/api';
import { removeDuplicates } from '@money-quests/rules/collections';
import type { AttemptResult } from '@money-quests/rules/progress';
import { min } from 'date-fns/min';
import {
  convertReceivedReview,
  requireActivity,
  scoreReceivedAttempt,
} from '../../../server/src/progress/scoring.ts';
import {
  convertToProfile,
  getNextPointsSequence,
  listMembers,
  OK,
  type Handlers,
  type ServerState,
  type User,
} from './state';

function isLaterChange(change: AvatarChange, storedChange: AvatarChange | null): boolean {
  if (storedChange === null) return true;
  if (change.id === storedChange.id) return false;
  if (change.changedAt === storedChange.changedAt) return change.id > storedChange.id;
  return change.changedAt > storedChange.changedAt;
}

function listRankedUsers(state: ServerState, scope: LeaderboardScope, caller: User): User[] {
  if (scope === 'global')
    return [...state.users.values()].filter((user) => user.isOnGlobalLeaderboard);
  return caller.membership ? listMembers(state, caller.membership.group.id) : [];
}

function storeResult(state: ServerState, caller: User, result: AttemptResult): AttemptReceipt {
  const previousTotal = convertToProfile(caller).totalPoints;
  const storedResult = caller.results.find(({ id }) => id === result.id);
  if (storedResult) return { result: storedResult, totalPoints: previousTotal };

  caller.results.push(result);
  caller.lastActiveAt = new Date().toISOString();
  const { totalPoints } = convertToProfile(caller);
  if (totalPoints !== previousTotal) caller.pointsSequence = getNextPointsSequence(state);
  return { result, totalPoints };
}

export const progressHandlers = {
  pushAttempt: (state, { body }, caller) =>
    storeResult(state, caller, scoreReceivedAttempt(state.course, body, new Date())),
  pushReview: (state, { body }, caller) =>
    storeResult(state, caller, convertReceivedReview(state.course, body, new Date())),
  pushActivityStart(state, { body }, caller) {
    const { id } = requireActivity(state.course, body.activityId);
    caller.startedActivityIds = removeDuplicates([...caller.startedActivityIds, id]);
    caller.lastActiveAt = new Date().toISOString();
    return OK;
  },
  pushAvatar(_state, { body }, caller) {
    const change = { ...body, changedAt: min([body.changedAt, new Date()]).toISOString() };
    if (isLaterChange(change, caller.avatarChange)) caller.avatarChange = change;
    return caller.avatarChange!;
  },
  pullProgress(_state, { query: { cursor } }, caller) {
    const startIndex = caller.results.findIndex(({ id }) => id === cursor) + 1;
    const results = caller.results.slice(startIndex, startIndex + PROGRESS_PAGE_SIZE);
    return {
      results,
      cursor: caller.results[startIndex + results.length - 1]?.id ?? null,
      isFirstPage: startIndex === 0,
      hasMore: startIndex + results.length < caller.results.length,
      startedActivityIds: caller.startedActivityIds,
      avatarChange: caller.avatarChange,
      totalPoints: convertToProfile(caller).totalPoints,
    };
  },
  getLeaderboard(state, { query }, caller) {
    const entries = listRankedUsers(state, query.scope, caller)
      .map((user) => ({
        ...convertToProfile(user),
        nickname: user.nickname!,
        pointsSequence: user.pointsSequence,
      }))
      .sort(
        (left, right) =>
          right.totalPoints - left.totalPoints || left.pointsSequence - right.pointsSequence,
      )
      .map((entry, index) => ({ ...entry, rank: index + 1 }));
    return {
      entries: entries.slice(0, LEADERBOARD_SIZE),
      ownEntry: entries.find(({ id }) => id === caller.id) ?? null,
    };
  },
} satisfies Partial<Handlers>;
