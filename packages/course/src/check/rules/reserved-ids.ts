import { REVIEW_KINDS } from '@money-quests/rules/progress';
import { createActivityRule } from '../rule.ts';

export const checkReservedIds = createActivityRule(({ id }) =>
  REVIEW_KINDS.some((kind) => kind === id) ? [`id "${id}" is reserved`] : [],
);
