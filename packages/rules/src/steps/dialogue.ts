import { z } from 'zod';
import { findMaxBy, getItemAt, getItemById } from '../collections/index.ts';
import { idSchema } from '../curriculum/index.ts';
import { clamp, sumBy } from '../math/index.ts';
import { formatDollars } from '../money/index.ts';
import { createRandom, deriveSeed } from '../random/index.ts';
import {
  MAX_METER_LEVEL,
  type DialogueMeter,
  type DialogueNode,
  type DialogueReply,
  type DialogueStep,
} from './dialogue-schema.ts';
import { guessOption } from './guess-option.ts';
import { createStepResult, type StepResult, type StepRules } from './step-rules.ts';

const moveSchema = z.strictObject({ replyId: idSchema });
export type DialogueMove = z.infer<typeof moveSchema>;

export interface MeterState extends DialogueMeter {
  value: number;
}

export interface DialogueState {
  step: DialogueStep;
  seed: number;
  node: DialogueNode;
  meters: MeterState[];
  chosenReplies: DialogueReply[];
}

export function listShuffledReplies(state: DialogueState): DialogueReply[] {
  const random = createRandom(deriveSeed(state.seed, state.chosenReplies.length));
  return random.shuffleItems(state.node.replies);
}

export function formatMeterValue({ unit, value }: MeterState): string {
  return unit === 'cents' ? formatDollars(value) : String(value);
}

export function getNodeText({ node, meters }: DialogueState): string {
  return meters.reduce(
    (text, meter) => text.replaceAll(`{${meter.id}}`, () => formatMeterValue(meter)),
    node.text,
  );
}

function applyReply(state: DialogueState, reply: DialogueReply): DialogueState {
  const meters = state.meters.map((meter) => {
    const maximum = meter.unit === 'level' ? MAX_METER_LEVEL : Infinity;
    return { ...meter, value: clamp(meter.value + (reply.effects[meter.id] ?? 0), 0, maximum) };
  });
  const { branch } = reply;
  const isBranchTaken = branch && getItemById(meters, branch.meterId).value < branch.below;
  return {
    ...state,
    meters,
    node: getItemById(state.step.nodes, isBranchTaken ? branch.nextNodeId : reply.nextNodeId),
    chosenReplies: [...state.chosenReplies, reply],
  };
}

function getResult(state: DialogueState): StepResult {
  const mistakes = state.chosenReplies.flatMap(({ mistake, text }) =>
    mistake ? { ...mistake, subject: text } : [],
  );
  const penalty = sumBy(mistakes, (mistake) => mistake.penalty);
  return createStepResult(Math.max(0, (state.node.endingScore ?? 0) - penalty), mistakes);
}

function getBestReachableScore(state: DialogueState): number {
  if (state.node.replies.length === 0) return getResult(state).score;
  return Math.max(
    ...state.node.replies.map((reply) => getBestReachableScore(applyReply(state, reply))),
  );
}

export const dialogueRules: StepRules<DialogueStep, DialogueState, DialogueMove> = {
  inputMode: 'turns',
  moveSchema,
  createInitialState: (step, seed) => ({
    step,
    seed,
    node: getItemAt(step.nodes, 0),
    meters: step.meters.map((meter) => ({ ...meter, value: meter.initialValue })),
    chosenReplies: [],
  }),
  isLegalMove: ({ node }, move) => node.replies.some((reply) => reply.id === move.replyId),
  applyMove: (state, move) => applyReply(state, getItemById(state.node.replies, move.replyId)),
  isComplete: ({ node }) => node.replies.length === 0,
  getResult,
  chooseMove(state, strategy, random) {
    const replies = listShuffledReplies(state);
    const chosenReply =
      strategy === 'sensible'
        ? findMaxBy(replies, (reply) => getBestReachableScore(applyReply(state, reply)))
        : guessOption(replies, strategy, random);
    return { replyId: chosenReply.id };
  },
  describeTurn: (state) => ({
    texts: [getNodeText(state), ...listShuffledReplies(state).map((reply) => reply.text)],
    decisions: state.node.replies.length > 0 ? ['simple'] : [],
  }),
};
