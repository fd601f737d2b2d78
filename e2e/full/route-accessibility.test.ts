import { globSync } from 'node:fs';
import path from 'node:path';
import { expect, setFixedSeed, test } from '../support/index.ts';
import { ACCOUNT_ROUTE_AUDITS } from './routes/account-routes.ts';
import { BUDGET_ROUTE_AUDITS } from './routes/budget-routes.ts';
import { COURSE_ROUTE_AUDITS } from './routes/course-routes.ts';
import { GROUP_ROUTE_AUDITS } from './routes/group-routes.ts';

const ROUTES_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/src/app');
/** Made of the widest letters. */
const JOIN_CODE = 'WMWMWM';

const ROUTE_AUDITS = {
  ...ACCOUNT_ROUTE_AUDITS,
  ...COURSE_ROUTE_AUDITS,
  ...BUDGET_ROUTE_AUDITS,
  ...GROUP_ROUTE_AUDITS,
};

test('every route file has an audit', () => {
  const routeFiles = globSync('**/*.tsx', { cwd: ROUTES_DIRECTORY, exclude: ['**/_layout.tsx'] });
  expect(Object.keys(ROUTE_AUDITS).sort()).toEqual(routeFiles.sort());
});

for (const [routeFile, auditRoute] of Object.entries(ROUTE_AUDITS)) {
  test(`${routeFile} is accessible`, async ({ page, context, server }) => {
    await setFixedSeed(context);
    server.nextJoinCodes.push(JOIN_CODE);
    await auditRoute(page, server);
  });
}
