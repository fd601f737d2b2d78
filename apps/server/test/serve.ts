/*
 * Runs a test server with the built browser app until it is terminated:
 *   node apps/server/test/serve.ts [--set NAME=VALUE]... [--join-code CODE]...
 * `--set` gives a setting. Without DATABASE_URL, the server creates a database and drops it on exit.
 */
import { parseArgs, parseEnv } from 'node:util';
import { closeOnTermination } from '../src/server.ts';
import { BROWSER_APP_DIRECTORY, startTestServer } from './server.ts';

const { values } = parseArgs({
  options: {
    set: { type: 'string', multiple: true, default: [] },
    'join-code': { type: 'string', multiple: true, default: [] },
  },
});

const server = await startTestServer({
  environment: parseEnv(values.set.join('\n')) as Record<string, string>,
  browserAppDirectory: BROWSER_APP_DIRECTORY,
});
server.nextJoinCodes.push(...values['join-code']);
closeOnTermination(server);
console.log(`Server listening at ${server.url}`);
