import type { QuestionTemplate } from '@money-quests/rules/review';
import { BORROWING_TEMPLATES } from './borrowing.ts';
import { BUDGETING_TEMPLATES } from './budgeting.ts';
import { CASH_FLOW_TEMPLATES } from './cash-flow.ts';
import { DEBT_TEMPLATES } from './debt.ts';
import { PLANNING_TEMPLATES } from './planning.ts';
import { SAVING_TEMPLATES } from './saving.ts';
import { TRACKING_TEMPLATES } from './tracking.ts';

/** Every amount in a template is in cents. */
export const QUESTION_TEMPLATES: QuestionTemplate[] = [
  ...BUDGETING_TEMPLATES,
  ...TRACKING_TEMPLATES,
  ...CASH_FLOW_TEMPLATES,
  ...SAVING_TEMPLATES,
  ...PLANNING_TEMPLATES,
  ...BORROWING_TEMPLATES,
  ...DEBT_TEMPLATES,
];
