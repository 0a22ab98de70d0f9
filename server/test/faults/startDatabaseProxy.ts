import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../adapters/loopback.ts';

/**
 * A TCP proxy to the database of `server`. A connection that sends the text `cutsAt` is dropped, and one that sends
 * `stallsAt` stays open without a response. While `isDown`, new connections are refused.
 */
export async function startDatabaseProxy(server) {
  const url = new URL(server.dependencies.config.databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const proxy = {
    isDown: false,
    cutsAt: null,
    stallsAt: null,
    stalledConnectionCount: 0,
    cutConnections: () => sockets.forEach((socket) => socket.destroy()),
  };
  const netServer = createServer((socket) => {
    if (proxy.isDown) return socket.destroy();
    sockets.add(socket);
    const databaseSocket = connect(target).on('error', () => socket.destroy());
    databaseSocket.pipe(socket);
    socket.on('close', () => databaseSocket.destroy());
    socket.on('data', (chunk) => {
      if (proxy.cutsAt && chunk.includes(proxy.cutsAt)) socket.destroy();
      else if (proxy.stallsAt && chunk.includes(proxy.stallsAt)) proxy.stalledConnectionCount += 1;
      else databaseSocket.write(chunk);
    });
  });
  url.host = `127.0.0.1:${await listenOnLoopback(netServer)}`;
  return Object.assign(proxy, { url: url.href });
}
