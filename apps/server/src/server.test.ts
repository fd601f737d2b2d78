import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startTestServer } from '../test/index.ts';

test('close disconnects a connection that has sent no request', async () => {
  const server = await startTestServer();
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  // Connections are accepted in order, so the server has accepted `socket` once this returns.
  await fetch(`${server.url}/health`);

  await Promise.all([server.close(), once(socket, 'close')]);

  expect(socket.closed).toBe(true);
});
