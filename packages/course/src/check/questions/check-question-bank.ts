import type { Course } from '@money-quests/rules/content';
import type { QuestionBank } from '@money-quests/rules/review';
import type { Fault, Rule } from '../rule.ts';
import { checkCollectionIds } from '../rules/unique-ids.ts';
import { checkCheckUpCoverage, checkPracticeCoverage } from './coverage.ts';
import { checkQuestionCueBalance } from './cue-balance.ts';
import { checkQuestionGuessing } from './guessing.ts';
import { checkQuestionOriginality } from './originality.ts';
import { createQuestionScope, type QuestionScope } from './question-scope.ts';
import { checkQuestionReadability } from './readability.ts';
import { checkQuestionReferences } from './references.ts';
import { checkQuestionWordCount } from './word-count.ts';

const QUESTION_RULES: Rule<QuestionScope>[] = [
  ({ questions }) => checkCollectionIds('practice', questions),
  checkQuestionReferences,
  checkPracticeCoverage,
  checkCheckUpCoverage,
  checkQuestionOriginality,
  checkQuestionGuessing,
  checkQuestionCueBalance,
  checkQuestionWordCount,
  checkQuestionReadability,
];

export function checkQuestionBank(course: Course, bank: QuestionBank): Fault[] {
  const scope = createQuestionScope(course, bank);
  return QUESTION_RULES.flatMap((checkRule) => checkRule(scope));
}
