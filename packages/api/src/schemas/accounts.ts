import {
  emailSchema,
  newPasswordSchema,
  newPinSchema,
  nicknameSchema,
  passwordSchema,
  pinSchema,
  recoveryCodeSchema,
  roleSchema,
} from '@money-quests/rules/accounts';
import { avatarSchema } from '@money-quests/rules/avatars';
import { z } from 'zod';
import { joinedGroupSchema } from './groups.ts';

export const learnerSignUpSchema = z.strictObject({ nickname: nicknameSchema, pin: newPinSchema });
export const learnerSignInSchema = z.strictObject({ nickname: nicknameSchema, pin: pinSchema });
export const learnerRecoverySchema = z.strictObject({
  nickname: nicknameSchema,
  recoveryCode: recoveryCodeSchema,
  newPin: newPinSchema,
});

export const leaderSignUpSchema = z.strictObject({
  email: emailSchema,
  password: newPasswordSchema,
});
export const leaderSignInSchema = z.strictObject({ email: emailSchema, password: passwordSchema });
export const leaderRecoveryRequestSchema = z.strictObject({ email: emailSchema });
export const leaderRecoverySchema = z.strictObject({
  email: emailSchema,
  recoveryCode: recoveryCodeSchema,
  newPassword: newPasswordSchema,
});

export const pinConfirmationSchema = z.strictObject({ pin: pinSchema });
export const passwordConfirmationSchema = z.strictObject({ password: passwordSchema });
export const accountDeletionSchema = z.union([pinConfirmationSchema, passwordConfirmationSchema]);

export const profileSchema = z.object({
  id: z.uuid(),
  role: roleSchema,
  /** Null for a leader. */
  nickname: z.string().nullable(),
  /** Null for a learner. */
  email: z.string().nullable(),
  avatar: avatarSchema.nullable(),
  /** An avatar change must have a later `changedAt` to replace `avatar`. */
  avatarChangedAt: z.iso.datetime().nullable(),
  totalPoints: z.int(),
  group: joinedGroupSchema.nullable(),
  isOnGlobalLeaderboard: z.boolean(),
  /** Null for a leader. */
  recoveryCodeExpiresAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z.strictObject({ isOnGlobalLeaderboard: z.boolean() });

/** Exactly one field is set. The device persists it and sends it back unchanged. */
export const refreshCredentialSchema = z.strictObject({
  /** Absent in cookie mode, where the refresh token is an HttpOnly cookie. */
  refreshToken: z.string().max(1024).optional(),
  /** Present in cookie mode. The cookie is unusable without it, so deleting it signs out offline. */
  refreshSecret: z.string().max(1024).optional(),
});
export type RefreshCredential = z.infer<typeof refreshCredentialSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), ...refreshCredentialSchema.shape });
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({ profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

export const sessionWithRecoveryCodeSchema = sessionSchema.extend({ recoveryCode: z.string() });

export const issuedRecoveryCodeSchema = z.object({
  recoveryCode: z.string(),
  expiresAt: z.iso.datetime(),
});
export type IssuedRecoveryCode = z.infer<typeof issuedRecoveryCodeSchema>;
