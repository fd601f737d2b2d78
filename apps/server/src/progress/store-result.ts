import { setTimeout } from 'node:timers/promises';
import type { AttemptReceipt } from '@money-quests/api';
import { summarizeMember } from '@money-quests/rules/groups';
import {
  applyAttemptResult,
  getTotalPoints,
  type AttemptResult,
} from '@money-quests/rules/progress';
import type { Context } from '../context.ts';
import { createMissingSessionError } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';

const CONFLICT_RETRY_DELAY_MS = 20;

/**
 * Stores `result` once per id, with the progress and summary derived from it. The locking is
 * optimistic: after a conflict with another write to the learner's row, it starts again.
 */
export async function storeResult(
  context: Context,
  caller: Caller,
  result: AttemptResult,
): Promise<AttemptReceipt> {
  const { userId, sessionId } = caller;
  const learner = await context.progressQueries.readProgress({ sessionId, resultId: result.id });
  if (!learner) throw await createMissingSessionError(context, userId);
  if (learner.storedResult) {
    return { result: learner.storedResult, totalPoints: getTotalPoints(learner.progress) };
  }

  const progress = applyAttemptResult(learner.progress, result);
  const summary = summarizeMember(context.course, progress);
  const writtenRow = await context.progressQueries.writeResult({
    userId,
    rowVersion: learner.rowVersion,
    result,
    progress,
    summary,
    receivedAt: context.clock.getCurrentTime(),
  });
  if (writtenRow) return { result, totalPoints: summary.totalPoints };

  await setTimeout(CONFLICT_RETRY_DELAY_MS);
  return storeResult(context, caller, result);
}
