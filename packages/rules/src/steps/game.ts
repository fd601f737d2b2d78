import { dequal } from 'dequal';
import { z } from 'zod';
import { GAME_IDS, GAME_RULES, scoreGame, type UnknownGameRules } from '../games/index.ts';
import { baseStepSchema, type StepRules } from './step-rules.ts';

export const gameStepSchema = baseStepSchema
  .extend({ kind: z.literal('game'), gameId: z.enum(GAME_IDS), level: z.unknown() })
  .transform((step, context) => {
    const parsed = GAME_RULES[step.gameId].levelSchema.safeParse(step.level);
    if (parsed.success) return { ...step, level: parsed.data };
    for (const { message, path } of parsed.error.issues) {
      context.addIssue({ code: 'custom', message, path: ['level', ...path] });
    }
    return z.NEVER;
  });
export type GameStep = z.infer<typeof gameStepSchema>;

export interface GameStepState {
  step: GameStep;
  rules: UnknownGameRules;
  initialState: unknown;
  currentState: unknown;
}

export const gameStepRules: StepRules<GameStep, GameStepState, unknown> = {
  inputMode: 'turns',
  // isLegalMove validates the move's shape too, by comparing it with each legal move.
  moveSchema: z.unknown(),
  createInitialState(step, seed) {
    const rules = GAME_RULES[step.gameId];
    const initialState = rules.createInitialState(step.level, seed);
    return { step, rules, initialState, currentState: initialState };
  },
  isLegalMove: ({ rules, currentState }, move) =>
    rules.listLegalMoves(currentState).some((legalMove) => dequal(legalMove, move)),
  applyMove: (state, move) => ({
    ...state,
    currentState: state.rules.applyMove(state.currentState, move),
  }),
  isComplete: ({ rules, currentState }) => rules.isFinished(currentState),
  getResult({ step, rules, initialState, currentState }) {
    // After a timeout, the remaining turns are played as idle moves.
    let finalState = currentState;
    while (!rules.isFinished(finalState)) {
      finalState = rules.applyMove(
        finalState,
        rules.chooseIdleMove(rules.getObservation(finalState)),
      );
    }
    const score = scoreGame(rules, step.level, initialState, finalState);
    const wasPlayedToEnd = finalState === currentState;
    return {
      score,
      mistakes: [],
      misconceptionIds: wasPlayedToEnd && score < 100 ? rules.listMisconceptionIds(finalState) : [],
      achievementIds: wasPlayedToEnd ? rules.listAchievementIds(finalState) : [],
    };
  },
  chooseMove({ rules, currentState }, strategy, random) {
    const observation = rules.getObservation(currentState);
    if (strategy === 'sensible') return rules.chooseSensibleMove(observation);
    if (strategy === 'idle') return rules.chooseIdleMove(observation);
    if (strategy === 'badHabit') return rules.chooseBadHabitMove(observation);
    return random.pickItem(rules.listLegalMoves(currentState));
  },
  describeTurn: ({ rules, currentState }) => rules.describeTurn(rules.getObservation(currentState)),
};
