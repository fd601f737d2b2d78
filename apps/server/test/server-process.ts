import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import rootManifest from '../../../package.json' with { type: 'json' };
import { TEST_ENVIRONMENT } from './services.ts';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

interface ServerProcess {
  url: string;
  pid: number;
  /** The lines of stdout and stderr so far. */
  outputLines: string[];
  /** Returns the exit code, or null if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the command of `npm start`. `environment` must include DATABASE_URL. */
export async function startProductionProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const env = { ...process.env, ...TEST_ENVIRONMENT, ...environment };
  const child = spawn(rootManifest.scripts.start, { cwd: ROOT_DIRECTORY, env, shell: true });
  const exit = once(child, 'close');
  const outputLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (line) => {
        outputLines.push(line);
        const listeningUrl = line.match(/Server listening at (http:[^"]+)/)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    child.on('close', (exitCode) => {
      reject(new Error(`server exited with code ${exitCode}: ${outputLines.join('\n')}`));
    });
  });
  return {
    url,
    pid: child.pid!,
    outputLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
