import type { CashPurchase, SuspectDefinition } from './level.ts';

export interface Transaction {
  dayIndex: number;
  amountCents: number;
}

/** A line of the statement. */
export interface Charge extends Transaction {
  index: number;
  isRecurring: boolean;
  /** True while the charge loses money with each unit of battery used. */
  isLeaking: boolean;
  status: 'unexplained' | 'matched' | 'refunded';
  matchedSuspectId: string | null;
  /** The suspects that failed matches have ruled out. */
  excludedSuspectIds: string[];
  isDisputeRejected: boolean;
}

/** What a suspect's visible clue and receipt imply about its charge. */
export interface Evidence {
  dayIndexes: number[];
  amountCents: number | null;
}

export type Verdict = 'cancel' | 'keep';

export interface Suspect extends Pick<SuspectDefinition, 'id' | 'name' | 'picture'> {
  /** `dayIndex` and `amountCents` are the values for `{day}` and `{amount}` in `text`. */
  clue: { text: string } & Partial<Transaction>;
  evidence: Evidence;
  receipt: (Transaction & { title: string }) | null;
  /** Revealed by a correct match. */
  finding:
    (Pick<SuspectDefinition, 'kind' | 'matchText' | 'cancelText'> & { chargeIndex: number }) | null;
  verdict: Verdict | null;
  /** A correct match earns a star, unless a wrong match or a paid inspection came first. */
  isStarEligible: boolean;
}

/** It can be noted while `battery` is at most `startBattery` and above `expiryBattery`. */
export interface ScheduledPurchase extends CashPurchase {
  startBattery: number;
  expiryBattery: number;
}

export type LeakDetectiveMove =
  | { type: 'match'; suspectId: string; chargeIndex: number }
  | { type: 'inspect'; suspectId: string }
  | { type: Verdict; suspectId: string }
  | { type: 'dispute'; chargeIndex: number }
  | { type: 'note' }
  | { type: 'wait' }
  | { type: 'nextCase' };

/** Sums over all cases so far. */
export interface Totals {
  spentCents: number;
  explainedCents: number;
  lostCents: number;
  /** The monthly amount of the unused and fraudulent charges that were stopped. */
  stoppedCents: number;
  starCount: number;
  wrongGuessCount: number;
  forgottenPurchaseCount: number;
  misconceptionIds: string[];
}

export interface LeakDetectiveObservation extends Totals {
  levelNumber: number;
  phase: 'investigation' | 'review' | 'finished';
  caseIndex: number;
  caseCount: number;
  canDispute: boolean;
  battery: number;
  maxBattery: number;
  /** Each note makes one later inspection free. */
  freeInspectionCount: number;
  charges: Charge[];
  suspects: Suspect[];
  pendingPurchase: ScheduledPurchase | null;
}

export interface Solution extends Transaction {
  id: string;
  definition: SuspectDefinition;
}

export interface DealtCase {
  battery: number;
  canDispute: boolean;
  charges: Charge[];
  suspects: Suspect[];
  /** One per suspect, with the suspect's id. */
  solutions: Solution[];
  purchases: ScheduledPurchase[];
}

export interface LeakDetectiveState extends LeakDetectiveObservation {
  dealtCases: DealtCase[];
}
