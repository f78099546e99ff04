import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a TCP proxy to a loopback port. While disconnected it resets every connection. */
export async function startLoopbackProxy(targetPort) {
  const sockets = new Set();
  let isConnected = true;

  const server = createServer((client) => {
    if (!isConnected) return client.resetAndDestroy();
    const target = connect(targetPort, '127.0.0.1');
    for (const [source, destination] of [
      [client, target],
      [target, client],
    ]) {
      sockets.add(source);
      source.setNoDelay(true);
      source.on('error', () => destination.destroy());
      source.on('close', () => sockets.delete(source));
      source.pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(value) {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  function close() {
    setConnected(false);
    server.close();
  }

  return { port: server.address().port, setConnected, close };
}
