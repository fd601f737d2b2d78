import { getItemAt } from '../../collections/index.ts';
import type { Random } from '../../random/index.ts';
import {
  ALL_DAY_INDEXES,
  fitsEvidence,
  getEvidence,
  isSameTransaction,
  listPossibleDays,
} from './evidence.ts';
import type { CaseDefinition, SuspectDefinition } from './level.ts';
import type { Solution, Transaction } from './state.ts';

const MAX_SAMPLE_COUNT = 40;

export interface Statement {
  solutions: Solution[];
  /** Pairwise distinct in day and amount. */
  lines: (Transaction & { isRecurring: boolean })[];
}

function sampleStatement(
  definition: CaseDefinition,
  suspects: SuspectDefinition[],
  random: Random,
): Statement {
  const lines: Statement['lines'] = [];

  function addLine(
    dayIndexes: number[],
    amountsCents: number[],
    isRecurring: boolean,
  ): Transaction {
    const freeLines: Statement['lines'] = [];
    for (const dayIndex of dayIndexes) {
      for (const amountCents of amountsCents) {
        const line = { dayIndex, amountCents, isRecurring };
        if (!lines.some((other) => isSameTransaction(line, other))) freeLines.push(line);
      }
    }
    lines.push(random.pickItem(freeLines));
    return getItemAt(lines, -1);
  }

  const solutions = suspects.map((suspect) => {
    const { dayIndex, amountCents } = addLine(
      listPossibleDays(suspect.clue),
      suspect.amountsCents,
      suspect.kind !== 'oneOff',
    );
    return { id: suspect.id, definition: suspect, dayIndex, amountCents };
  });
  if (definition.hasFraudulentCharge)
    addLine(ALL_DAY_INDEXES, random.pickItem(suspects).amountsCents, true);
  return { solutions, lines };
}

/** 0 means the target ambiguity, with at most two candidates for each clue and each line. */
function getDifficultyError(definition: CaseDefinition, { solutions, lines }: Statement): number {
  const evidence = solutions.map((solution) => getEvidence(solution.definition.clue, solution));
  const lineCounts = evidence.map(
    (item) => lines.filter((line) => fitsEvidence(line, item)).length,
  );
  const clueCounts = lines.map(
    (line) => evidence.filter((item) => fitsEvidence(line, item)).length,
  );
  const ambiguousClueCount = lineCounts.filter((count) => count > 1).length;
  const excessCount = [...lineCounts, ...clueCounts].filter((count) => count > 2).length;
  if (excessCount > 0 || ambiguousClueCount > definition.ambiguousClueCount) return Infinity;
  return definition.ambiguousClueCount - ambiguousClueCount;
}

/** Rejection sampling. Returns the closest sample if none has the target difficulty. */
export function dealStatement(
  definition: CaseDefinition,
  suspects: SuspectDefinition[],
  random: Random,
): Statement {
  let bestStatement = sampleStatement(definition, suspects, random);
  let bestError = getDifficultyError(definition, bestStatement);
  for (let count = 1; count < MAX_SAMPLE_COUNT && bestError > 0; count++) {
    const statement = sampleStatement(definition, suspects, random);
    const error = getDifficultyError(definition, statement);
    if (error < bestError) {
      bestStatement = statement;
      bestError = error;
    }
  }
  return bestStatement;
}
