import type { IdeaDefinition, KitchenTableLevel, RelativeId, Worry } from './level.ts';

export const APPROACHES = ['ask', 'share', 'comfort', 'blame'] as const;
export type Approach = (typeof APPROACHES)[number];

export type CommitmentResponse = 'keep' | 'renegotiate' | 'break';

export type KitchenTableMove =
  | { type: 'talk'; relativeId: RelativeId; approach: Approach }
  | { type: 'agree'; ideaId: string }
  | { type: 'contribute'; amountCents: number }
  | { type: 'discloseLimit' }
  | { type: 'answerRequest'; isAccepted: boolean }
  | { type: 'endRound' }
  | { type: 'resolveCommitment'; response: CommitmentResponse };

export interface Idea extends IdeaDefinition {
  id: string;
  relativeId: RelativeId;
}

export interface Commitment {
  relativeId: RelativeId;
  title: string;
  dueText: string;
  afternoonCount: number;
  savingCents: number;
}

/** The visible part of a relative's next worry. The board draws `feeling` as a facial expression. */
export type Cue = Pick<Worry, 'feeling' | 'cueText' | 'isDeep' | 'requestCents'>;

export interface Relative {
  trust: number;
  /** Approaches that failed on the current worry. */
  failedApproaches: Approach[];
}

export interface KitchenTableCounts {
  heardWorries: number;
  /** Worries that were never revealed, or were revealed by blame. */
  missedWorries: number;
  blames: number;
  loans: number;
  keptCommitments: number;
  failedCommitments: number;
}

export interface VisibleState {
  level: KitchenTableLevel;
  phase: 'talk' | 'request' | 'commitment' | 'finished';
  roundIndex: number;
  remainingTurnCount: number;
  gapCents: number;
  /** Loan repayments that are added to the next round's gap. */
  deferredCents: number;
  savingsCents: number;
  relatives: Record<RelativeId, Relative>;
  ideas: Idea[];
  /** Unresolved commitments. In the `commitment` phase the first one is due. */
  commitments: Commitment[];
  freeAfternoonCount: number;
  /** The pay of the shift that competes with each commitment of this round. */
  shiftPayCents: number;
  isLimitDisclosed: boolean;
  areFeelingsLabelled: boolean;
  lastRevealedWorry: Worry | null;
  counts: KitchenTableCounts;
}

export interface KitchenTableObservation extends VisibleState {
  /** One cue for each relative who has an unrevealed worry. */
  cues: Record<RelativeId, Cue | null>;
  worryCounts: Record<RelativeId, number>;
}

export interface DealtRound {
  gapCents: number;
  freeAfternoonCount: number;
  shiftPayCents: number;
  worryQueues: Record<RelativeId, Worry[]>;
}

export interface KitchenTableState extends VisibleState {
  dealtRounds: DealtRound[];
  worryQueues: Record<RelativeId, Worry[]>;
}

export function mapRelatives<Value>(
  getValue: (relativeId: RelativeId) => Value,
): Record<RelativeId, Value> {
  return { nana: getValue('nana'), pip: getValue('pip'), kofi: getValue('kofi') };
}

export function getObservation(state: KitchenTableState): KitchenTableObservation {
  const { dealtRounds, worryQueues, ...visibleState } = state;
  return {
    ...visibleState,
    worryCounts: mapRelatives((relativeId) => worryQueues[relativeId].length),
    cues: mapRelatives((relativeId) => {
      const [worry] = worryQueues[relativeId];
      if (!worry) return null;
      const { feeling, cueText, isDeep, requestCents } = worry;
      return { feeling, cueText, isDeep, requestCents };
    }),
  };
}
