import { z } from 'zod';
import { CONCEPT_IDS, conceptIdSchema, type ConceptId } from '../curriculum/index.ts';
import { sumBy } from '../math/index.ts';
import type { CheckUpStage, Progress } from '../progress/index.ts';

/** The concepts answered correctly in each check-up. */
export const checkUpPairSchema = z.object({
  before: z.array(conceptIdSchema),
  after: z.array(conceptIdSchema),
});
type CheckUpPair = z.infer<typeof checkUpPairSchema>;

/** Percent of answers that were correct, at each stage. */
export type CheckUpPercents = Record<CheckUpStage, number>;

export interface CheckUpReport {
  /** The number of learners who took both check-ups. Only they are counted. */
  pairCount: number;
  overall: CheckUpPercents;
  concepts: (CheckUpPercents & { conceptId: ConceptId })[];
}

/** Returns null until the learner has taken both check-ups. */
export function findCheckUpPair({ checkUps: { before, after } }: Progress): CheckUpPair | null {
  return before && after && { before: before.correctConceptIds, after: after.correctConceptIds };
}

function calculatePercents(
  pairs: readonly CheckUpPair[],
  conceptIds: readonly ConceptId[],
): CheckUpPercents {
  function calculatePercent(stage: CheckUpStage): number {
    const correctCount = sumBy(
      pairs,
      (pair) => conceptIds.filter((id) => pair[stage].includes(id)).length,
    );
    return Math.round((100 * correctCount) / (pairs.length * conceptIds.length));
  }
  return { before: calculatePercent('before'), after: calculatePercent('after') };
}

/** Returns null when no member has taken both check-ups. */
export function summarizeCheckUps(
  members: readonly { checkUpPair: CheckUpPair | null }[],
): CheckUpReport | null {
  const pairs = members.flatMap((member) => member.checkUpPair ?? []);
  if (pairs.length === 0) return null;
  return {
    pairCount: pairs.length,
    overall: calculatePercents(pairs, CONCEPT_IDS),
    concepts: CONCEPT_IDS.map((conceptId) => ({
      conceptId,
      ...calculatePercents(pairs, [conceptId]),
    })),
  };
}
