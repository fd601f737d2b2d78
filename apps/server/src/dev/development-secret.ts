import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const SECRET_FILE = new URL('../../.dev-secret', import.meta.url);

/** Generates APP_SECRET once per checkout, so that sessions survive a restart. */
export function loadDevelopmentSecret(): string {
  if (!existsSync(SECRET_FILE)) {
    writeFileSync(SECRET_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SECRET_FILE, 'utf8');
}
