import { sumBy } from '@money-quests/rules/math';
import { deriveSeed } from '@money-quests/rules/random';
import { scoreStep, simulateStep, type GuessStrategy } from '@money-quests/rules/steps';
import type { Fault } from '../rule.ts';
import { GUESS_DESCRIPTIONS } from '../rules/guessing.ts';
import type { QuestionScope, SampledQuestion } from './question-scope.ts';

/** Reviews have no pass mark, so the limit is on the share of correct answers. Chance is 33%. */
const MAX_CORRECT_PERCENT = 45;
const STRATEGIES: GuessStrategy[] = ['longest', 'median', 'shortest'];

function getCorrectPercent(questions: readonly SampledQuestion[], strategy: GuessStrategy): number {
  const meanScores = questions.map(({ steps }, questionIndex) => {
    // The seed orders the options, and so breaks ties between options of equal length.
    const scores = steps.map((step, sampleIndex) => {
      const seed = deriveSeed(questionIndex, sampleIndex);
      return scoreStep(step, seed, simulateStep(step, seed, { strategy }).moves).score;
    });
    return sumBy(scores, (score) => score) / steps.length;
  });
  return Math.round(sumBy(meanScores, (score) => score) / questions.length);
}

export function checkQuestionGuessing(scope: QuestionScope): Fault[] {
  return [...Map.groupBy(scope.questions, ({ directory }) => directory)].flatMap(
    ([directory, questions]) =>
      STRATEGIES.flatMap((strategy) => {
        const percent = getCorrectPercent(questions, strategy);
        const message = `${GUESS_DESCRIPTIONS[strategy]} is correct in ${percent}% of questions; expected at most ${MAX_CORRECT_PERCENT}%`;
        return percent > MAX_CORRECT_PERCENT ? { source: directory, message } : [];
      }),
  );
}
