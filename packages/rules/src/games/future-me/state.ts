import type { FutureMeEvent, FutureMeLevel, GoalDefinition, PlanChange } from './level.ts';

export const ACCOUNT_IDS = ['pocket', 'easy', 'locked'] as const;
export type AccountId = (typeof ACCOUNT_IDS)[number];
export type Balances = Record<AccountId, number>;

/** The shares of each pay that are saved automatically. The remainder goes to `pocket`. */
export interface SavingRule {
  easyPercent: number;
  lockedPercent: number;
}

/** `transact` deposits a windfall into `accountId`, or pays an expense from it. */
export type EventMove = { type: 'transact'; accountId: AccountId } | { type: 'skip' };
export type FutureMeMove = { type: 'setRule'; rule: SavingRule } | EventMove;

export interface Goal extends GoalDefinition {
  status: 'pending' | 'met' | 'missed';
  /** The cost minus the balance available on the due date. It is 0 unless the goal was missed. */
  shortfallCents: number;
}

/** The state after one automatic step. The board plays these back in order. */
export interface Snapshot {
  monthIndex: number;
  stage: 'payday' | 'monthEnd';
  balancesCents: Balances;
  presentSmileCount: number;
  goals: Goal[];
}

export interface FutureMeObservation {
  level: FutureMeLevel;
  /** In the `rule` phase the pay of `monthIndex` has not arrived yet. In the `event` phase it has. */
  phase: 'rule' | 'event' | 'finished';
  monthIndex: number;
  payCentsByMonth: number[];
  goals: Goal[];
  rule: SavingRule;
  balancesCents: Balances;
  /** Not null exactly in the `event` phase. */
  pendingEvent: FutureMeEvent | null;
  /** The change that was revealed at the start of the current period. */
  planChange: PlanChange | null;
  /** Smiles from pocket money and events, as opposed to smiles from goals. */
  presentSmileCount: number;
  interestCents: number;
  leakedCents: number;
  feeCents: number;
  snapshots: Snapshot[];
  /** The number of `snapshots` that the last move appended. */
  newSnapshotCount: number;
}

export interface FutureMeState extends FutureMeObservation {
  eventsByMonth: (FutureMeEvent | null)[];
  dealtPlanChanges: PlanChange[];
}
