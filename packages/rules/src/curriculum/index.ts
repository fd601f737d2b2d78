import { z } from 'zod';

export const idSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lower-case letters, digits and hyphens')
  .max(64);
export const textSchema = z.string().trim().min(1);
export const centsSchema = z.int().nonnegative();

export const CONCEPT_IDS = [
  'budgeting',
  'tracking',
  'cash-flow',
  'saving',
  'planning',
  'borrowing',
  'debt',
  'negotiation',
  'risk',
  'resiliency',
  'money-talk',
] as const;
export const conceptIdSchema = z.enum(CONCEPT_IDS);
export type ConceptId = z.infer<typeof conceptIdSchema>;

/** Indicators of the US Consumer Financial Protection Bureau's curriculum review tool. */
export const INDICATOR_IDS = [
  '1.1',
  '1.2',
  '2.1',
  '2.2',
  '2.3',
  '2.4',
  '3.1',
  '3.2',
  '4.1',
  '4.2',
  '4.3',
  '5.1',
  '5.2',
  '5.3',
  '6.1',
  '6.2',
] as const;
export const indicatorIdSchema = z.enum(INDICATOR_IDS);
export type IndicatorId = z.infer<typeof indicatorIdSchema>;

export const CHARACTER_IDS = [
  'nia',
  'theo',
  'rosa',
  'kofi',
  'nana',
  'pip',
  'lin',
  'vic',
  'samira',
  'blaze',
] as const;
export const characterIdSchema = z.enum(CHARACTER_IDS);
export type CharacterId = z.infer<typeof characterIdSchema>;

export const EXPRESSIONS = [
  'neutral',
  'happy',
  'excited',
  'thinking',
  'worried',
  'sad',
  'annoyed',
  'sly',
] as const;
export const expressionSchema = z.enum(EXPRESSIONS);
export type Expression = z.infer<typeof expressionSchema>;

export const activityKindSchema = z.enum(['quiz', 'minigame', 'challenge', 'simulation']);
export type ActivityKind = z.infer<typeof activityKindSchema>;
