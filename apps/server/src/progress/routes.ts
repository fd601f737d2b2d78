import type { Handler } from '../http/handler.ts';
import { recordActivityStart } from './activity-start.ts';
import { applyAvatarChange } from './avatar.ts';
import { loadProgressPage } from './progress-page.ts';
import { convertReceivedReview, requireActivity, scoreReceivedAttempt } from './scoring.ts';
import { storeResult } from './store-result.ts';

export const pushAttempt: Handler<'pushAttempt'> = async (context, { caller, body }) => {
  const result = scoreReceivedAttempt(context.course, body, context.clock.getCurrentTime());
  return storeResult(context, caller, result);
};

export const pushReview: Handler<'pushReview'> = async (context, { caller, body }) => {
  const result = convertReceivedReview(context.course, body, context.clock.getCurrentTime());
  return storeResult(context, caller, result);
};

export const pushActivityStart: Handler<'pushActivityStart'> = async (context, request) => {
  const { id } = requireActivity(context.course, request.body.activityId);
  await recordActivityStart(context, request.caller, id);
  return { ok: true };
};

export const pushAvatar: Handler<'pushAvatar'> = (context, { caller, body }) =>
  applyAvatarChange(context, caller.userId, body);

export const pullProgress: Handler<'pullProgress'> = (context, { caller, query }) =>
  loadProgressPage(context, caller, query.cursor);
