import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards TCP connections to PostgreSQL, so that a test can cut them as an outage does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer(client => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket.on('error', () => socket.destroy()));
    }
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Keeps the open connections, but forwards nothing on them. */
    pauseConnections() {
      sockets.forEach(socket => socket.unpipe());
    },
    stopListening() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
    resumeListening: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
