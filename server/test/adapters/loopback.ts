import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the test ends, and returns the port. */
export async function listenOnLoopback(netServer) {
  const sockets = [];
  netServer.on('connection', (socket) => sockets.push(socket.on('error', () => undefined)));
  await once(netServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    netServer.close();
  });
  return netServer.address().port;
}

export const FAULTY_SERVERS = {
  'never responds': () => createServer(),
  'closes the connection': () => createServer((socket) => socket.end()),
  'responds with garbage': () => createServer((socket) => socket.write('<html>Bad Gateway</html>\r\n')),
};
