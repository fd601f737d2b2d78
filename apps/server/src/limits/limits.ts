import { getNetworkId } from './network-id.ts';

/** A fixed-window limit for one subject. docs/hosting.md explains each value. */
export interface RateLimit {
  name: string;
  /** A network id, user id or e-mail address. Only its HMAC is stored. */
  subject: string;
  maxHits: number;
  windowMinutes: number;
}

function createHourlyAddressLimit(name: string, address: string, maxHits: number): RateLimit {
  return { name, subject: getNetworkId(address), maxHits, windowMinutes: 60 };
}

function createAccountGuessLimit(name: string, subject: string): RateLimit {
  return { name, subject, maxHits: 10, windowMinutes: 15 };
}

export function getSignUpLimits(address: string): RateLimit[] {
  return [createHourlyAddressLimit('sign-up', address, 2000)];
}

/** The PIN lock is the per-account limit. */
export function getPinGuessLimits(address: string): RateLimit[] {
  return [createHourlyAddressLimit('pin', address, 1200)];
}

export function getPasswordGuessLimits(address: string, email: string): RateLimit[] {
  return [
    createAccountGuessLimit('password', email),
    createHourlyAddressLimit('password', address, 100),
  ];
}

/** The per-account limit includes the address, so that an outsider cannot block a recovery. */
export function getRecoveryCodeGuessLimits(address: string, accountName: string): RateLimit[] {
  return [
    createAccountGuessLimit('recovery-code', `${getNetworkId(address)} ${accountName}`),
    createHourlyAddressLimit('recovery-code', address, 1000),
  ];
}

export function getJoinCodeGuessLimits(address: string, userId: string): RateLimit[] {
  return [
    createAccountGuessLimit('join-code', userId),
    createHourlyAddressLimit('join-code', address, 1000),
  ];
}

export function getRecoveryMailLimits(address: string, email: string): RateLimit[] {
  return [
    { name: 'recovery-mail', subject: email, maxHits: 3, windowMinutes: 60 },
    createHourlyAddressLimit('recovery-mail', address, 20),
  ];
}
