import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a TCP proxy in front of a test database, so that a test can cut the connection without stopping PostgreSQL. */
export const startDatabaseProxy = async (databaseUrl: string) => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const disconnect = () => {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  };

  return {
    url: proxyUrl.href,
    disconnect,
    reconnect: () => {
      isConnected = true;
    },
    stop: async () => {
      disconnect();
      await once(server.close(), 'close');
    }
  };
};
