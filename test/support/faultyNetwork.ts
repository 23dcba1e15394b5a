import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** `cutRequest` drops the connection partway through the body; `dropResponse`, after the server has answered. */
export type NetworkFault = 'cutRequest' | 'dropResponse' | 'hang';

export type FaultyNetwork = Awaited<ReturnType<typeof startFaultyNetwork>>;

/** Starts a loopback proxy to `serverUrl` that stands for a phone's unreliable connection. */
export async function startFaultyNetwork(serverUrl: string) {
  const state = {
    isOffline: false,
    hangingRequestCount: 0,
    chooseFault: (() => undefined) as (route: string) => NetworkFault | undefined,
    /** `METHOD /path` of every request that the server answered. */
    answeredRoutes: [] as string[],
  };

  const proxy = createServer((request: IncomingMessage, response) => {
    const { method, headers, url, socket } = request;
    const route = `${method} ${url}`;
    if (state.isOffline) {
      socket.destroy();
      return;
    }
    const fault = state.chooseFault(route);
    if (fault === 'hang') {
      state.hangingRequestCount += 1;
      return;
    }
    const upstream = sendRequest(serverUrl + url, { method, headers }, (upstreamResponse) => {
      state.answeredRoutes.push(route);
      if (fault === 'dropResponse') {
        upstreamResponse.resume();
        socket.destroy();
        return;
      }
      response.writeHead(upstreamResponse.statusCode as number, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    upstream.on('error', () => socket.destroy());
    if (fault === 'cutRequest') {
      request.once('data', (chunk: Buffer) =>
        upstream.write(chunk.subarray(0, chunk.length / 2), () => upstream.destroy()),
      );
    } else {
      request.pipe(upstream);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    countAnswers: (route: string) => state.answeredRoutes.filter((entry) => entry === route).length,
    stop() {
      proxy.closeAllConnections();
      proxy.close();
    },
  });
}
