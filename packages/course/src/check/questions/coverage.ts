import type { Course } from '@money-quests/rules/content';
import { CONCEPT_IDS, type ConceptId } from '@money-quests/rules/curriculum';
import type { Fault } from '../rule.ts';
import type { QuestionScope } from './question-scope.ts';

const MIN_TEMPLATE_COUNT = 3;
const MIN_SITUATION_COUNT = 8;
const CHECK_UP_FORM_COUNT = 2;

function countByConcept(
  course: Course,
  questions: readonly { misconception: string }[],
  conceptId: ConceptId,
): number {
  return questions.filter((question) =>
    course.misconceptions.some(
      ({ id, concept }) => id === question.misconception && concept === conceptId,
    ),
  ).length;
}

export function checkPracticeCoverage({ course, bank }: QuestionScope): Fault[] {
  const conceptMessages = CONCEPT_IDS.filter(
    (conceptId) =>
      countByConcept(course, bank.templates, conceptId) < MIN_TEMPLATE_COUNT &&
      countByConcept(course, bank.situations, conceptId) < MIN_SITUATION_COUNT,
  ).map(
    (conceptId) =>
      `concept "${conceptId}" needs ${MIN_TEMPLATE_COUNT} templates or ${MIN_SITUATION_COUNT} situations`,
  );

  // Without a question, a misconception could be neither cleared nor shown in a worked example.
  const testedIds = [...bank.templates, ...bank.situations].map((source) => source.misconception);
  const misconceptionMessages = course.misconceptions
    .filter(({ id }) => !testedIds.includes(id))
    .map(({ id }) => `misconception "${id}" has no practice question`);

  return [...conceptMessages, ...misconceptionMessages].map((message) => ({
    source: 'practice',
    message,
  }));
}

export function checkCheckUpCoverage({ course, bank }: QuestionScope): Fault[] {
  const messages = bank.checkUpForms.flatMap((form, index) =>
    CONCEPT_IDS.filter((conceptId) => countByConcept(course, form, conceptId) !== 1).map(
      (conceptId) => `form ${index + 1} needs exactly one question on concept "${conceptId}"`,
    ),
  );
  if (bank.checkUpForms.length !== CHECK_UP_FORM_COUNT) {
    messages.push(`found ${bank.checkUpForms.length} forms; expected ${CHECK_UP_FORM_COUNT}`);
  }
  return messages.map((message) => ({ source: 'check-up', message }));
}
