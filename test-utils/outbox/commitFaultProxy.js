import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Starts a proxy to Firestore on a loopback port, which can fail the outbox's next commits.
 * A fault is `{ stage, isSilent, onFault }`. At stage 'request' the commit never arrives; at 'reply'
 * it is applied and its answer is lost. A silent fault leaves the connection hanging.
 */
export async function startCommitFaultProxy(targetPort) {
  const faults = [];

  const server = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    let isCommit = false;
    let fault = null;

    async function applyFault() {
      target.destroy();
      await fault.onFault?.();
      if (!fault.isSilent) client.destroy();
    }

    client.on('data', (chunk) => {
      const text = chunk.toString('latin1');
      if (text.startsWith('POST ')) isCommit = /^POST \S+:commit/.test(text);
      if (isCommit && text.includes('/idempotencyKeys/')) fault ??= faults.shift();
      if (target.destroyed) return;
      if (fault?.stage === 'request') applyFault();
      else target.write(chunk);
    });
    target.on('data', (chunk) => (fault ? applyFault() : client.write(chunk)));
    client.on('close', () => target.destroy());
    target.on('end', () => client.end());
    client.on('error', () => target.destroy());
    target.on('error', () => client.destroy());
    [client, target].forEach((socket) => socket.setNoDelay(true));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    failNextCommit: (fault) => faults.push(fault),
    close: () => server.close(),
  };
}
