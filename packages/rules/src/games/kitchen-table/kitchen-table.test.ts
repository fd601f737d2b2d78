import { describe, expect, test } from 'vitest';
import { createRange } from '../../collections/index.ts';
import {
  kitchenTableRules as rules,
  type KitchenTableMove,
  type KitchenTableState,
} from './index.ts';
import { findBestPlan } from './planning.ts';

const ASK_NANA = { type: 'talk', relativeId: 'nana', approach: 'ask' } as const;
const ASK_KOFI = { ...ASK_NANA, relativeId: 'kofi' } as const;
const ASK_PIP = { ...ASK_NANA, relativeId: 'pip' } as const;
const HEAR_EVERYONE = [ASK_NANA, ASK_NANA, ASK_KOFI, ASK_PIP];
const AGREE = { type: 'agree', ideaId: 'first' } as const;
const END_ROUND = { type: 'endRound' } as const;

/** One round with a $50 gap and $10 spare. The first two arguments change Nana's first worry. */
function createState(ideaFields = {}, worryFields = {}, seed = 1) {
  const openingLines = { ask: 'Ask', share: 'Share', comfort: 'Comfort', blame: 'Blame' };
  const worry = { feeling: 'puzzled', openingLines, cueText: 'Cue', text: 'Hidden text' };
  const idea = { title: 'Idea', savingCents: 5000, ...ideaFields };
  const level = rules.levelSchema.parse({
    number: 2,
    scoreRange: 10_000,
    initialTrust: 2,
    goalCents: 10_000,
    incomePerRoundCents: 1000,
    freeAfternoonOptions: [2],
    shiftPayOptionsCents: [1500],
    rounds: [{ text: 'Bills', paidText: 'Paid', turnCount: 6, gapOptionsCents: [5000] }],
    worries: [
      { ...worry, id: 'first', relativeId: 'nana', idea, ...worryFields },
      { ...worry, id: 'deep', relativeId: 'nana', isDeep: true },
      { ...worry, id: 'kofi', relativeId: 'kofi' },
      { ...worry, id: 'pip', relativeId: 'pip' },
    ],
  });
  return rules.createInitialState(level, seed);
}

function playMoves(initialState: KitchenTableState, moves: KitchenTableMove[]) {
  return moves.reduce((state, move) => {
    expect(rules.listLegalMoves(state)).toContainEqual(move);
    return rules.applyMove(state, move);
  }, initialState);
}

describe('talking', () => {
  test('reveals an idea and adds trust when the approach matches the feeling', () => {
    expect(playMoves(createState(), [ASK_NANA])).toMatchObject({
      ideas: [{ id: 'first' }],
      relatives: { nana: { trust: 3 } },
    });
  });

  test('consumes a turn and reveals nothing when the approach does not match', () => {
    const state = playMoves(createState(), [{ ...ASK_NANA, approach: 'comfort' }]);
    expect(state).toMatchObject({ remainingTurnCount: 5, ideas: [] });
  });

  test('locks the deep worry after blame', () => {
    const state = playMoves(createState(), [{ ...ASK_NANA, approach: 'blame' }]);
    expect(rules.listLegalMoves(state)).not.toContainEqual(ASK_NANA);
  });

  test('lists the matching approach at every index across seeds', () => {
    const indexes = createRange(40).map((seed) =>
      rules
        .listLegalMoves(createState({}, {}, seed))
        .findIndex((move) => move.type === 'talk' && move.approach === 'ask'),
    );
    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('hides the next idea until Pip has been heard', () => {
    expect(rules.getObservation(createState()).cues.nana?.previewedIdea).toBeNull();
  });

  test('previews the next idea once Pip has been heard', () => {
    const { cues } = rules.getObservation(playMoves(createState(), [ASK_PIP]));
    expect(cues.nana?.previewedIdea).toMatchObject({ savingCents: 5000 });
  });

  test('costs no trust to leave a deep worry unrevealed', () => {
    expect(playMoves(createState(), [ASK_NANA, AGREE, END_ROUND]).relatives.nana.trust).toBe(3);
  });

  test('omits the text of an unrevealed worry from its cue', () => {
    expect(JSON.stringify(rules.getObservation(createState()).cues)).not.toContain('Hidden text');
  });

  test('lowers the trust of a relative who was not heard by the end of the round', () => {
    expect(playMoves(createState(), [ASK_NANA, AGREE, END_ROUND]).relatives.kofi.trust).toBe(1);
  });
});

describe('findBestPlan', () => {
  const FREE_IDEA = {
    id: 'free',
    relativeId: 'nana',
    title: 'Idea',
    savingCents: 2000,
    trustCost: 0,
    feeBasisPoints: 0,
  } as const;
  const SECOND_FREE_IDEA = { ...FREE_IDEA, id: 'second' };
  const LARGE_IDEA = { ...FREE_IDEA, id: 'large', savingCents: 5000, trustCost: 2 };
  const IDEAS = [LARGE_IDEA, FREE_IDEA, SECOND_FREE_IDEA];

  test('spends turns instead of trust when turnCount allows', () => {
    expect(findBestPlan(createState(), IDEAS, 2)).toEqual([FREE_IDEA, SECOND_FREE_IDEA]);
  });

  test('spends trust when turnCount is too low for the free ideas', () => {
    expect(findBestPlan(createState(), IDEAS, 1)).toEqual([LARGE_IDEA]);
  });

  test('excludes a commitment that exceeds the free afternoons', () => {
    const idea = { ...FREE_IDEA, commitment: { afternoonCount: 3, dueText: 'Due' } };
    expect(findBestPlan(createState(), [idea], 2)).toEqual([]);
  });
});

describe('the gap', () => {
  test('grows by the late fee when a round ends with it open', () => {
    expect(playMoves(createState(), [...HEAR_EVERYONE, END_ROUND]).gapCents).toBe(5500);
  });

  test('is deferred with a fee by a loan', () => {
    const state = playMoves(createState({ feeBasisPoints: 5000 }), [ASK_NANA, AGREE]);
    expect(state).toMatchObject({ gapCents: 0, deferredCents: 7500 });
  });

  test("gives the same outcome whether or not the player's goal money reduces it", () => {
    const state = playMoves(createState(), [
      ...HEAR_EVERYONE,
      { type: 'contribute', amountCents: 1000 },
    ]);
    const withGoal = playMoves(state, [END_ROUND]);
    const withoutGoal = playMoves(state, [{ type: 'contribute', amountCents: 3000 }, END_ROUND]);
    expect(rules.getOutcome(withoutGoal)).toBe(rules.getOutcome(withGoal));
  });
});

describe('a due commitment', () => {
  const KEEP = { type: 'resolveCommitment', response: 'keep' } as const;
  const RENEGOTIATE = { ...KEEP, response: 'renegotiate' } as const;

  function createDueState(afternoonCount: number) {
    const state = createState({ commitment: { afternoonCount, dueText: 'Due' } });
    return playMoves(state, [...HEAR_EVERYONE, AGREE, END_ROUND]);
  }

  test('cannot be kept without enough free afternoons', () => {
    expect(rules.listLegalMoves(createDueState(3))).not.toContainEqual(KEEP);
  });

  test('reopens the gap when it was overbooked', () => {
    expect(playMoves(createDueState(3), [RENEGOTIATE]).gapCents).toBe(5000);
  });

  test('trades trust for the shift pay when renegotiated with time available', () => {
    expect(playMoves(createDueState(2), [RENEGOTIATE])).toMatchObject({
      gapCents: 0,
      savingsCents: 12_500,
      relatives: { nana: { trust: 3 } },
    });
  });

  test('earns the achievement when kept after hearing everyone', () => {
    expect(rules.listAchievementIds(playMoves(createDueState(2), [KEEP]))).toEqual([
      'kitchen-table-all-heard',
    ]);
  });

  test('reports a misconception when it was overbooked', () => {
    expect(rules.listMisconceptionIds(playMoves(createDueState(3), [RENEGOTIATE]))).toEqual([
      'saying-no-is-selfish',
    ]);
  });
});

describe('refusing a request', () => {
  const REFUSE = { type: 'answerRequest', isAccepted: false } as const;
  const initialState = createState({}, { requestCents: 4000 });

  test('costs the trust gained by listening', () => {
    expect(playMoves(initialState, [ASK_NANA, REFUSE]).relatives.nana.trust).toBe(2);
  });

  test('costs no trust after the limit was disclosed', () => {
    const state = playMoves(initialState, [{ type: 'discloseLimit' }, ASK_NANA, REFUSE]);
    expect(state.relatives.nana.trust).toBe(3);
  });
});
