import { queryPrepared } from '../db/prepared-statements.ts';
import type { Handler } from './handler.ts';

const HEALTH_SQL = `select is_locked from kysely_migration_lock where id = 'migration_lock'`;

export const getHealth: Handler<'getHealth'> = async ({ pool }) => {
  await queryPrepared(pool, HEALTH_SQL);
  return { ok: true };
};
