import type { Approach, IdeaDefinition, KitchenTableLevel, RelativeId, Worry } from './level.ts';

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

interface Commitment {
  relativeId: RelativeId;
  title: string;
  dueText: string;
  afternoonCount: number;
  savingCents: number;
}

interface DealtWorry extends Worry {
  /** The display order of `openingLines`, shuffled by the seed. */
  approachOrder: Approach[];
}

/** The visible part of a relative's next worry. The board draws `feeling` as a facial expression. */
export interface Cue extends Pick<
  DealtWorry,
  'feeling' | 'cueText' | 'openingLines' | 'approachOrder' | 'isDeep' | 'requestCents'
> {
  /** The idea that the worry would reveal. It is null until Pip has been heard in this round. */
  previewedIdea: Idea | null;
}

export interface Relative {
  trust: number;
  /** Approaches that failed on the current worry. */
  failedApproaches: Approach[];
}

export interface KitchenTableCounts {
  heardWorries: number;
  /** First worries that were never revealed, and any worry that was revealed by blame. */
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
  areIdeasPreviewed: boolean;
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
  worryQueues: Record<RelativeId, DealtWorry[]>;
}

export interface KitchenTableState extends VisibleState {
  dealtRounds: DealtRound[];
  worryQueues: Record<RelativeId, DealtWorry[]>;
}

export function mapRelatives<Value>(
  getValue: (relativeId: RelativeId) => Value,
): Record<RelativeId, Value> {
  return { nana: getValue('nana'), pip: getValue('pip'), kofi: getValue('kofi') };
}

export function getWorryIdea({ id, relativeId, idea }: Worry): Idea | null {
  return idea ? { ...idea, id, relativeId } : null;
}

export function getObservation(state: KitchenTableState): KitchenTableObservation {
  const { dealtRounds, worryQueues, ...visibleState } = state;
  return {
    ...visibleState,
    worryCounts: mapRelatives((relativeId) => worryQueues[relativeId].length),
    cues: mapRelatives((relativeId) => {
      const [worry] = worryQueues[relativeId];
      if (!worry) return null;
      const { feeling, cueText, openingLines, approachOrder, isDeep, requestCents } = worry;
      const previewedIdea = state.areIdeasPreviewed ? getWorryIdea(worry) : null;
      return { feeling, cueText, openingLines, approachOrder, isDeep, requestCents, previewedIdea };
    }),
  };
}
