import { PROGRESS_PAGE_SIZE, type ProgressPage } from '@money-quests/api';
import type { AttemptResult } from '@money-quests/rules/progress';
import type { Context } from '../context.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';
import { convertToAvatarChange, type AvatarColumns } from './avatar.ts';

interface PageRow extends AvatarColumns {
  receipts: { receiptId: string; result: AttemptResult }[];
  isFirstPage: boolean;
  startedActivityIds: string[];
  totalPoints: number;
}

/**
 * The cursor ($2) is the receipt id of the last result that the device has pulled. An unknown id
 * starts from the first result. The extra row shows that more pages exist.
 */
const PAGE_SQL = `
    select
      avatar, avatar_change_id as "avatarChangeId", avatar_changed_at as "avatarChangedAt",
      started_activity_ids as "startedActivityIds", total_points as "totalPoints",
      cursor_sequence is null as "isFirstPage",
      (
        select coalesce(json_agg(receipt), '[]') from (
          select receipt_id as "receiptId", result from attempts
          where user_id = users.id and receipt_sequence > coalesce(cursor_sequence, 0)
          order by receipt_sequence
          limit ${PROGRESS_PAGE_SIZE + 1}
        ) as receipt
      ) as receipts
    from sessions
    join users on users.id = sessions.user_id
    left join lateral (
      select receipt_sequence as cursor_sequence from attempts
      where user_id = users.id and receipt_id = $2
      order by receipt_sequence desc
      limit 1
    ) as cursor_attempt on true
    where sessions.id = $1`;

export async function loadProgressPage(
  context: Context,
  caller: Caller,
  cursor: string | null = null,
): Promise<ProgressPage> {
  const row = await querySessionRow<PageRow>(context, caller, PAGE_SQL, [cursor]);
  const receipts = row.receipts.slice(0, PROGRESS_PAGE_SIZE);
  return {
    results: receipts.map((receipt) => receipt.result),
    cursor: receipts.at(-1)?.receiptId ?? (row.isFirstPage ? null : cursor),
    isFirstPage: row.isFirstPage,
    hasMore: row.receipts.length > PROGRESS_PAGE_SIZE,
    startedActivityIds: row.startedActivityIds,
    avatarChange: convertToAvatarChange(row),
    totalPoints: row.totalPoints,
  };
}
