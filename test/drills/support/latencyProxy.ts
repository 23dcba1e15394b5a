import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';

/** Starts a TCP proxy to the loopback `targetUrl` that delays each chunk by up to `maxDelayMs`. */
export async function startLatencyProxy(targetUrl: string, maxDelayMs: number) {
  async function* delayChunks(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      await delay(randomInt(maxDelayMs));
      yield chunk;
    }
  }

  const server = createServer((client) => {
    const target = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    const closeSockets = () => [client, target].forEach((socket) => socket.destroy());
    Promise.race([
      pipeline(client, delayChunks, target),
      pipeline(target, delayChunks, client),
    ]).then(closeSockets, closeSockets);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => once(server.close(), 'close'),
  };
}
