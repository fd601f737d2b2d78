import type { KeyObject } from 'node:crypto';
import type { Role } from '@money-quests/rules/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Keys } from '../keys.ts';
import type { Clock } from '../services.ts';

export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const MAX_CACHED_ACCESS_TOKENS = 20_000;
const ALGORITHM = 'HS256';

/** The claims of an access token. */
export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
}

export interface RefreshClaims extends Caller {
  generation: number;
  /** When true, the token is valid only together with the session's refresh secret. */
  isCookie: boolean;
}

/** The verify methods return null for an invalid or expired token. */
export interface TokenService {
  signAccessToken(caller: Caller): Promise<string>;
  verifyAccessToken(token: string): Promise<Caller | null>;
  /** The session row holds the expiry, so that an old token still identifies a deleted account. */
  signRefreshToken(claims: RefreshClaims): Promise<string>;
  verifyRefreshToken(token: string): Promise<RefreshClaims | null>;
}

type AccessClaims = Caller & { exp: number };

export function createTokenService(keys: Keys, clock: Clock): TokenService {
  // Verifying through Web Crypto costs about as much as a database round trip.
  const verifiedTokens = new LRUCache<string, AccessClaims>({ max: MAX_CACHED_ACCESS_TOKENS });

  async function verifyToken<Claims>(token: string, key: KeyObject): Promise<Claims | null> {
    const options = { algorithms: [ALGORITHM], currentDate: clock.getCurrentTime() };
    try {
      return (await jwtVerify<Claims>(token, key, options)).payload;
    } catch {
      return null;
    }
  }

  return {
    signAccessToken: ({ userId, sessionId, role }) =>
      new SignJWT({ userId, sessionId, role })
        .setProtectedHeader({ alg: ALGORITHM })
        .setExpirationTime(addMinutes(clock.getCurrentTime(), ACCESS_TOKEN_LIFETIME_MINUTES))
        .sign(keys.accessToken),
    async verifyAccessToken(token) {
      const claims =
        verifiedTokens.get(token) ?? (await verifyToken<AccessClaims>(token, keys.accessToken));
      if (!claims || claims.exp * 1000 <= clock.getCurrentTime().getTime()) return null;
      verifiedTokens.set(token, claims);
      return claims;
    },
    signRefreshToken: (claims) =>
      new SignJWT({ ...claims }).setProtectedHeader({ alg: ALGORITHM }).sign(keys.refreshToken),
    verifyRefreshToken: (token) => verifyToken<RefreshClaims>(token, keys.refreshToken),
  };
}
