import { nicknameSchema } from '@money-quests/rules/accounts';
import { subMonths } from 'date-fns/subMonths';
import { assertNicknameAllowed } from '../accounts/nickname-blocklist.ts';
import { findLeader, findLearner, rethrowDuplicateName } from '../accounts/users.ts';
import type { Database } from '../db/database.ts';

const USAGE = `Usage:
  npm run admin -- rename <nickname> <new-nickname>
  npm run admin -- delete <nickname-or-email>
  npm run admin -- count-idle <months>
  npm run admin -- delete-idle <months>`;

/** Returns the line to print. */
type Command = (db: Database, now: Date) => Promise<string>;

async function renameLearner(db: Database, nickname: string, newName: string): Promise<string> {
  const parsed = nicknameSchema.safeParse(newName);
  if (!parsed.success) {
    throw new Error(`new-nickname "${newName}" is invalid: ${parsed.error.issues[0]?.message}`);
  }
  assertNicknameAllowed(parsed.data);
  const learner = await findLearner(db, nickname);
  if (!learner) throw new Error(`no learner has nickname "${nickname}"`);
  await db
    .updateTable('users')
    .set({ nickname: parsed.data })
    .where('id', '=', learner.id)
    .execute()
    .catch(rethrowDuplicateName);
  return `Renamed ${nickname} to ${parsed.data}.`;
}

/** Leaves no tombstone, so that the user's devices keep the budget and offer its export. */
async function deleteAccount(db: Database, name: string): Promise<string> {
  const account = (await findLearner(db, name)) ?? (await findLeader(db, name.toLowerCase()));
  if (!account) throw new Error(`no account has nickname or e-mail address "${name}"`);
  await db.deleteFrom('users').where('id', '=', account.id).execute();
  return `Deleted ${name}.`;
}

function getIdleCutoff(months: string, now: Date): Date {
  if (!/^[1-9]\d{0,2}$/.test(months)) {
    throw new Error(`months must be an integer from 1 to 999, received "${months}"`);
  }
  return subMonths(now, Number(months));
}

async function countIdleAccounts(db: Database, cutoff: Date): Promise<string> {
  const { accountCount } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll().as('accountCount'))
    .where('lastActiveAt', '<', cutoff)
    .executeTakeFirstOrThrow();
  return `Idle accounts: ${accountCount}.`;
}

async function deleteIdleAccounts(db: Database, cutoff: Date): Promise<string> {
  const result = await db.deleteFrom('users').where('lastActiveAt', '<', cutoff).executeTakeFirst();
  return `Deleted idle accounts: ${result.numDeletedRows}.`;
}

/** Throws the usage text when `args` name no command or have the wrong number of operands. */
export function parseCommand(args: string[]): Command {
  const [name, first = '', second = ''] = args;
  const operandCount = args.length - 1;
  if (name === 'rename' && operandCount === 2) return (db) => renameLearner(db, first, second);
  if (name === 'delete' && operandCount === 1) return (db) => deleteAccount(db, first);
  if (name === 'count-idle' && operandCount === 1) {
    return (db, now) => countIdleAccounts(db, getIdleCutoff(first, now));
  }
  if (name === 'delete-idle' && operandCount === 1) {
    return (db, now) => deleteIdleAccounts(db, getIdleCutoff(first, now));
  }
  throw new Error(USAGE);
}
