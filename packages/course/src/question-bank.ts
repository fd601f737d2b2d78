import type { QuestionBank } from '@money-quests/rules/review';
import { QUESTION_FILES } from '../dist/questions.ts';
import { QUESTION_TEMPLATES } from './practice/templates.ts';

export const QUESTION_BANK: QuestionBank = { ...QUESTION_FILES, templates: QUESTION_TEMPLATES };
