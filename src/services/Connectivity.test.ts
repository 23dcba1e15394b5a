import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createEmitter } from '../../test/support/device/emitter';
import { HttpClient } from './api/HttpClient';
import { Connectivity } from './Connectivity';

const answerRequest: RequestListener = (_request, response) => response.end('{}');
const dropConnection: RequestListener = (request) => request.socket.destroy();
const ignoreRequest: RequestListener = () => undefined;

async function startClient(initialListener: RequestListener) {
  const handleRequest = vi.fn(initialListener);
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const network = createEmitter<boolean | null>();
  const connectivity = new Connectivity(network, url);
  onTestFinished(() => {
    vi.useRealTimers();
    connectivity.stop();
    server.close().closeAllConnections();
  });
  return { server, handleRequest, network, connectivity, http: new HttpClient(url, connectivity) };
}

test('unknown connectivity counts as online', async () => {
  const { network, connectivity } = await startClient(answerRequest);

  network.emit(null);

  expect(connectivity.isOnline()).toBe(true);
});

test('is online when the system reports offline but the server answers', async () => {
  const { network, connectivity } = await startClient(answerRequest);

  network.emit(false);

  await expect.poll(() => connectivity.isOnline()).toBe(true);
});

test('is offline when the system reports a connection that carries nothing', async () => {
  const { network, connectivity, http } = await startClient(dropConnection);
  network.emit(true);

  await Promise.allSettled([http.sendRequest({ path: '/payments' })]);

  await expect.poll(() => connectivity.isOnline()).toBe(false);
});

test('returns online by itself once the server answers again', async () => {
  const { handleRequest, connectivity } = await startClient(dropConnection);
  expect(await connectivity.probeServer()).toBe(false);

  handleRequest.mockImplementation(answerRequest);

  await expect.poll(() => connectivity.isOnline()).toBe(true);
});

test('a request that is accepted and never answered is aborted at 15 s', async () => {
  const { server, http } = await startClient(ignoreRequest);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const handleFailure = vi.fn();
  const result = http.sendRequest({ path: '/payments' }).catch(handleFailure);
  const [, response] = await once(server, 'request');
  const connectionClosed = once(response, 'close');

  await vi.advanceTimersByTimeAsync(14_999);
  expect(handleFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);

  await Promise.all([result, connectionClosed]);
  expect(handleFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});
