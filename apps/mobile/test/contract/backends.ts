import { startTestServer } from '@money-quests/server/test';
import { afterAll, beforeAll, describe } from 'vitest';
import { createMemoryServer } from '../memory-server';
import type { Backend } from '../support/device';
import { createRestBackend } from '../support/headless-app';

interface ContractBackend extends Backend {
  sentMails: { to: string; text: string }[];
  close?: () => Promise<void>;
}

async function startRealBackend(): Promise<ContractBackend> {
  const server = await startTestServer();
  return { ...server, ...createRestBackend(server) };
}

/** Declares the same tests for the in-memory SharedStore and for the REST one on the real server. */
export function describeContract(declareTests: (backend: ContractBackend) => void): void {
  describe.each([
    { name: 'in-memory', startBackend: async () => createMemoryServer() },
    { name: 'REST', startBackend: startRealBackend },
  ])('$name SharedStore', ({ startBackend }) => {
    const backend = {} as ContractBackend;
    beforeAll(async () => void Object.assign(backend, await startBackend()));
    afterAll(() => backend.close?.());
    declareTests(backend);
  });
}
