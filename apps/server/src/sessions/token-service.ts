import type { KeyObject } from 'node:crypto';
import type { Role } from '@money-quests/rules/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { Keys } from '../keys.ts';
import type { Clock } from '../services.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';
const MAX_CACHED_ACCESS_TOKENS = 10_000;

/** The account and session that a token identifies. */
export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
}

interface AccessClaims extends Caller {
  /** The expiry, in Unix seconds. */
  exp: number;
}

export interface RefreshClaims extends Caller {
  generation: number;
  /** When true, the token is valid only together with the session's refresh secret. */
  isCookie: boolean;
}

/** The verify methods return null for an invalid or expired token. */
export interface TokenService {
  signAccessToken(caller: Caller): string;
  verifyAccessToken(token: string): Caller | null;
  /** The session row holds the expiry, so that an old token still identifies a deleted account. */
  signRefreshToken(claims: RefreshClaims): string;
  verifyRefreshToken(token: string): RefreshClaims | null;
}

interface TokenCodec<Claims> {
  signToken(claims: Claims): string;
  /** Checks the signature but not the expiry, because the library reads only the system clock. */
  verifyToken(token: string): Claims | null;
}

function createTokenCodec<Claims>(keyObject: KeyObject): TokenCodec<Claims> {
  const key = keyObject.export();
  const verifySignature = createVerifier({ key, algorithms: [ALGORITHM], ignoreExpiration: true });
  return {
    signToken: createSigner<Claims>({ key, algorithm: ALGORITHM, noTimestamp: true }),
    verifyToken(token) {
      try {
        return verifySignature(token) as Claims;
      } catch {
        return null;
      }
    },
  };
}

export function createTokenService(keys: Keys, clock: Clock): TokenService {
  const accessCodec = createTokenCodec<AccessClaims>(keys.accessToken);
  // A device sends one token many times. Only its signature check is cached, not its expiry.
  const accessClaimsCache = new LRUCache<string, AccessClaims>({ max: MAX_CACHED_ACCESS_TOKENS });
  const refreshCodec = createTokenCodec<RefreshClaims>(keys.refreshToken);
  return {
    signAccessToken({ userId, sessionId, role }) {
      const exp = getUnixTime(addMinutes(clock.getCurrentTime(), ACCESS_TOKEN_LIFETIME_MINUTES));
      return accessCodec.signToken({ userId, sessionId, role, exp });
    },
    verifyAccessToken(token) {
      const claims = accessClaimsCache.get(token) ?? accessCodec.verifyToken(token);
      if (!claims || claims.exp <= getUnixTime(clock.getCurrentTime())) return null;
      accessClaimsCache.set(token, claims);
      return claims;
    },
    signRefreshToken: refreshCodec.signToken,
    verifyRefreshToken: refreshCodec.verifyToken,
  };
}
