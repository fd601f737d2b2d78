import { createRandom, type Random } from '../../random/index.ts';
import { dealStatement, type Statement } from './deal-statement.ts';
import { getEvidence, getVisibleClue } from './evidence.ts';
import {
  SUSPECT_KINDS,
  type CaseDefinition,
  type CashPurchase,
  type LeakDetectiveLevel,
  type SuspectDefinition,
} from './level.ts';
import type { Charge, DealtCase, ScheduledPurchase, Solution, Suspect } from './state.ts';

/** The battery units for which a cash purchase can be noted. */
const PURCHASE_LIFETIME = 2;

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
