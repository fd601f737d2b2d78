import { summarizeMember } from '@money-quests/rules/groups';
import type { Context } from '../context.ts';

/** Recomputes a stored summary for the current course, whose activities or badges have changed. */
export async function rebuildSummary(context: Context, userId: string): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    const learner = await transaction
      .selectFrom('users')
      .select('progress')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!learner) return;
    const summary = summarizeMember(context.course, learner.progress);
    await transaction
      .updateTable('users')
      .set({ summary: JSON.stringify(summary), summaryCourseHash: context.courseHash })
      .where('id', '=', userId)
      .execute();
  });
}

/** Covers group members only. Another learner's summary is rebuilt when they join a group. */
export async function rebuildStaleSummaries(context: Context): Promise<void> {
  const members = await context.db
    .selectFrom('users')
    .select('id')
    .where('groupId', 'is not', null)
    .where('summaryCourseHash', '!=', context.courseHash)
    .orderBy('lastActiveAt', 'desc')
    .execute();
  for (const member of members) {
    if (context.backgroundTasks.isDraining()) return;
    await rebuildSummary(context, member.id);
  }
}
