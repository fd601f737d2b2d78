import { ApiError } from '@money-quests/api';
import type { Handler } from '../http/handler.ts';
import { clearRefreshCookie, issueTokens, verifyRefreshCredential } from './refresh-credential.ts';
import { rotateSession } from './sessions.ts';

export const refreshSession: Handler<'refreshSession'> = async (context, { body, reply }) => {
  const claims = verifyRefreshCredential(context, reply.request, body);
  if (!claims) throw new ApiError('session_expired', 'refresh credential is missing or invalid');
  return issueTokens(context, reply, await rotateSession(context, claims));
};

/** Succeeds for an invalid credential too, which leaves nothing to revoke. */
export const signOut: Handler<'signOut'> = async (context, { body, reply }) => {
  const claims = verifyRefreshCredential(context, reply.request, body);
  if (claims) await context.db.deleteFrom('sessions').where('id', '=', claims.sessionId).execute();
  if (claims?.isCookie) clearRefreshCookie(reply);
  return { ok: true };
};
