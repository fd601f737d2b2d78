import type { EventDefinition, PaydayLevel } from './level.ts';

export const JAR_IDS = ['needs', 'wants', 'savings'] as const;
export type JarId = (typeof JAR_IDS)[number];
export type JarAmounts = Record<JarId, number>;

export interface PaydayEvent extends EventDefinition {
  jarId: 'needs' | 'wants';
  /** A need that was skipped earlier and has returned at a higher cost. */
  isOverdue: boolean;
}

export type EventMove =
  | { type: 'skip' }
  /** `backupJarId` covers the part of the cost that the event's own jar cannot. */
  | { type: 'pay' | 'swap'; backupJarId: JarId | null };

export type PaydayMove =
  { type: 'work'; shiftCount: number } | { type: 'split'; amountsCents: JarAmounts } | EventMove;

export interface Household {
  jarsCents: JarAmounts;
  mood: number;
  skippedNeedCount: number;
  /** Payments that needed a backup jar. */
  transferCount: number;
}

export interface WeekSummary {
  mood: number;
  savingsCents: number;
  savingsBonusCents: number;
  /** The part of the leftover wants money that went on unplanned snacks. */
  impulseSpendCents: number;
}

export interface PaydayObservation extends Household {
  level: PaydayLevel;
  phase: 'work' | 'split' | 'event' | 'finished';
  weekIndex: number;
  /** The pay to split in the `split` phase. */
  payCents: number;
  /** This week's visible unresolved events. The first is the current one. */
  pendingEvents: PaydayEvent[];
  hasHiddenEvent: boolean;
  /** Skipped needs. They return next week, or stay unpaid when the game ends. */
  overdueEvents: PaydayEvent[];
  weekSummaries: WeekSummary[];
}

export interface DealtWeek {
  events: PaydayEvent[];
  hiddenEvent: PaydayEvent | undefined;
}

export interface PaydayState extends PaydayObservation {
  dealtWeeks: DealtWeek[];
}
