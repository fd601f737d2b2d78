import { fork, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { getMetroPort } from '../apps/server/src/dev/metro-proxy.ts';
import { parseEnvironment, settingsSchema } from '../apps/server/src/settings.ts';

const SERVER_ENTRY_POINT = path.join(import.meta.dirname, '../apps/server/src/dev.ts');
const APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/');
const POLL_INTERVAL_MS = 250;

/** Ties the two processes together: when either exits, so does the other. */
function superviseProcess(child: ChildProcess): void {
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

async function startApiServer(): Promise<void> {
  const server = fork(SERVER_ENTRY_POINT);
  superviseProcess(server);
  await once(server, 'message');
}

async function isMetroRunning(port: number): Promise<boolean> {
  const response = await fetch(`http://localhost:${port}/status`).catch(() => undefined);
  return (await response?.text()) === 'packager-status:running';
}

async function startMetro(port: number): Promise<void> {
  const expoCli = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const extraArguments = process.argv.slice(2);
  const metro = spawn(
    process.execPath,
    [expoCli, 'start', '--port', `${port}`, ...extraArguments],
    {
      cwd: APP_DIRECTORY,
      // Expo's online services are not used, and its version check fails without a network.
      env: { EXPO_OFFLINE: '1', ...process.env },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  superviseProcess(metro);
  // Metro's own address is hidden, because the app cannot reach the API from that origin.
  createInterface(metro.stdout).on('line', (line) => {
    if (!line.includes(`:${port}`)) console.log(line);
  });
  while (!(await isMetroRunning(port))) await sleep(POLL_INTERVAL_MS);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

await startApiServer();
const { PORT } = parseEnvironment(settingsSchema.pick({ PORT: true }), process.env);
await startMetro(getMetroPort(PORT));
console.log(`\nMoney Quests is running at http://localhost:${PORT} (Ctrl-C stops it)\n`);
