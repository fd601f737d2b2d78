import { z } from 'zod';
import { characterIdSchema, expressionSchema, idSchema, textSchema } from '../curriculum/index.ts';
import { baseStepSchema, mistakeSchema } from './step-rules.ts';

export const MAX_METER_LEVEL = 5;

const meterSchema = z.strictObject({
  id: idSchema,
  text: textSchema.max(16),
  /** A `level` ranges from 0 to MAX_METER_LEVEL. */
  unit: z.enum(['cents', 'level']),
  initialValue: z.int().nonnegative(),
});
export type DialogueMeter = z.infer<typeof meterSchema>;

const replySchema = z.strictObject({
  id: idSchema,
  text: textSchema,
  /** The change to each meter, by meter id. */
  effects: z.record(idSchema, z.int()).default({}),
  nextNodeId: idSchema,
  /** Overrides `nextNodeId` when, after the effects, the meter is under `below`. */
  branch: z.strictObject({ meterId: idSchema, below: z.int(), nextNodeId: idSchema }).optional(),
  /** `penalty` is subtracted from the score of the ending that the learner reaches. */
  mistake: mistakeSchema.extend({ penalty: z.int().min(0).max(100) }).optional(),
});
export type DialogueReply = z.infer<typeof replySchema>;

const nodeSchema = z
  .strictObject({
    id: idSchema,
    speaker: characterIdSchema,
    expression: expressionSchema,
    /** `{meter-id}` is replaced by the meter's value. */
    text: textSchema,
    replies: z.array(replySchema).max(4).default([]),
    endingScore: z.int().min(0).max(100).optional(),
  })
  .refine(
    (node) =>
      node.endingScore === undefined ? node.replies.length >= 2 : node.replies.length === 0,
    {
      message: 'a node needs either 2 to 4 replies or an endingScore',
    },
  );
export type DialogueNode = z.infer<typeof nodeSchema>;

export const dialogueStepSchema = baseStepSchema.extend({
  kind: z.literal('dialogue'),
  meters: z.array(meterSchema).min(1).max(3),
  /** The conversation starts at the first node. */
  nodes: z.array(nodeSchema).min(2),
});
export type DialogueStep = z.infer<typeof dialogueStepSchema>;
