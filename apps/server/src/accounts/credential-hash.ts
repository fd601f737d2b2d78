import { ApiError } from '@money-quests/api';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** The library's default algorithm is Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const MAX_QUEUED_HASHES = 2000;

/** Leaves half of libuv's four threads free, so that a burst of sign-ups stalls no other request. */
const hashQueue = pLimit(2);

async function enqueueHash<Result>(computeHash: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) {
    throw new ApiError('service_unavailable', `${MAX_QUEUED_HASHES} hashes are already queued`);
  }
  return hashQueue(computeHash);
}

/** Keyboards differ in how they encode an accented letter, so the text is normalized first. */
export function hashCredential(credential: string): Promise<string> {
  return enqueueHash(() => hash(credential.normalize('NFKC'), ARGON2_OPTIONS));
}

export function verifyCredential(credentialHash: string, credential: string): Promise<boolean> {
  return enqueueHash(() => verify(credentialHash, credential.normalize('NFKC')));
}
