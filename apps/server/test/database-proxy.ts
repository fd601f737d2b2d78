import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { createClientConfig } from '../src/db/database.ts';

/** Starts a TCP proxy to the test database, so that a test can cut and restore the network. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host = 'localhost', port = 5432 } = createClientConfig(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    disconnect() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    reconnect: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
