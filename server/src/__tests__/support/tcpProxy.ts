import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/**
 * Forwards connections to `targetUrl`, so that a test can simulate an outage. It listens during the
 * outage too, because another process could take a released port.
 */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer(client => {
    if (!isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket.on('error', () => socket.destroy()));
    }
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Keeps the open connections, but forwards nothing on them. */
    pauseConnections() {
      sockets.forEach(socket => socket.unpipe());
    },
    startOutage() {
      isAvailable = false;
      sockets.forEach(socket => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
