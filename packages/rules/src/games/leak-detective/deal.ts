import { getItemAt } from '../../collections/index.ts';
import { createRandom, type Random } from '../../random/index.ts';
import {
  ALL_DAY_INDEXES,
  fitsEvidence,
  getEvidence,
  getVisibleClue,
  isSameTransaction,
  listPossibleDays,
} from './evidence.ts';
import {
  SUSPECT_KINDS,
  type CaseDefinition,
  type CashPurchase,
  type LeakDetectiveLevel,
  type SuspectDefinition,
} from './level.ts';
import type {
  Charge,
  DealtCase,
  ScheduledPurchase,
  Solution,
  Suspect,
  Transaction,
} from './state.ts';

/** The battery units for which a cash purchase can be noted. */
export const PURCHASE_LIFETIME = 2;
const MAX_SAMPLE_COUNT = 40;

interface Statement {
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
function dealStatement(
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

function createCharges(lines: Statement['lines']): Charge[] {
  return [...lines]
    .sort((left, right) => left.dayIndex - right.dayIndex || left.amountCents - right.amountCents)
    .map((line, index) => ({
      ...line,
      index,
      isLeaking: line.isRecurring,
      status: 'unexplained',
      matchedSuspectId: null,
      excludedSuspectIds: [],
      isDisputeRejected: false,
    }));
}

function createSuspect(solution: Solution): Suspect {
  const { id, name, picture, clue } = solution.definition;
  return {
    id,
    name,
    picture,
    clue: getVisibleClue(clue, solution),
    evidence: getEvidence(clue, solution),
    receipt: null,
    finding: null,
    verdict: null,
    isStarEligible: true,
  };
}

/** The first purchase comes while charges still leak, and no two are pending at once. */
function schedulePurchases(
  purchases: CashPurchase[],
  battery: number,
  random: Random,
): ScheduledPurchase[] {
  const firstStartBattery = battery - random.nextInteger(1, 3);
  return purchases.map((purchase, index) => {
    const startBattery = firstStartBattery - index * 2 * PURCHASE_LIFETIME;
    return { ...purchase, startBattery, expiryBattery: startBattery - PURCHASE_LIFETIME };
  });
}

function dealCase(
  definition: CaseDefinition,
  suspects: SuspectDefinition[],
  purchases: CashPurchase[],
  random: Random,
): DealtCase {
  const { solutions, lines } = dealStatement(definition, suspects, random);
  const duplicates = definition.hasDuplicateCharge
    ? [random.pickItem(lines.filter((line) => !line.isRecurring))]
    : [];
  const charges = createCharges([...lines, ...duplicates]);
  const verdictCount = suspects.filter((suspect) => suspect.kind !== 'oneOff').length;
  const battery = charges.length + verdictCount + purchases.length + definition.spareBattery;
  return {
    battery,
    canDispute: charges.length > suspects.length,
    charges,
    suspects: solutions.map(createSuspect),
    solutions,
    purchases: schedulePurchases(purchases, battery, random),
  };
}

export function dealCases(level: LeakDetectiveLevel, seed: number): DealtCase[] {
  const random = createRandom(seed);
  const purchases = random.shuffleItems(level.cashPurchases);
  const pools = SUSPECT_KINDS.map((kind) => ({
    kind,
    suspects: random.shuffleItems(level.suspects.filter((suspect) => suspect.kind === kind)),
  }));
  return level.cases.map((definition) => {
    const suspects = pools.flatMap((pool) =>
      pool.suspects.splice(0, definition.suspectCounts[pool.kind]),
    );
    return dealCase(
      definition,
      random.shuffleItems(suspects),
      purchases.splice(0, definition.cashPurchaseCount),
      random,
    );
  });
}
