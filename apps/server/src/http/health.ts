import type { Handler } from './handler.ts';

const HEALTH_STATEMENT = {
  name: 'health',
  text: `select is_locked from kysely_migration_lock where id = 'migration_lock'`,
};

export const getHealth: Handler<'getHealth'> = async ({ pool }) => {
  await pool.query({ ...HEALTH_STATEMENT });
  return { ok: true };
};
