import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpApi } from './httpApi';

const AUTHORIZATION = { token: 'token' };

let server: Server;

async function createApiWithHandler(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('a response whose body stalls fails after 10 seconds', async () => {
  const api = await createApiWithHandler((_, response) => response.write('{"records":['));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const pull = api.pull(AUTHORIZATION, null);
  await once(server, 'request');

  jest.advanceTimersByTime(10_000);

  await expect(pull).rejects.toMatchObject({ code: 'network' });
});

test('a connection that closes in the middle of a response is a network error', async () => {
  const api = await createApiWithHandler((_, response) =>
    response.write('{"records":[', () => response.destroy()),
  );

  await expect(api.pull(AUTHORIZATION, null)).rejects.toMatchObject({ code: 'network' });
});

test("the caller's signal aborts the request", async () => {
  const controller = new AbortController();
  const api = await createApiWithHandler(() => controller.abort());

  const pull = api.pull({ ...AUTHORIZATION, signal: controller.signal }, null);

  await expect(pull).rejects.toMatchObject({ code: 'network' });
});

test("a captive portal's page does not acknowledge a push", async () => {
  const api = await createApiWithHandler((_, response) => response.end('<html>Wi-Fi</html>'));

  await expect(api.push(AUTHORIZATION, [], 1)).rejects.toMatchObject({ code: 'network' });
});

test.each([401, 502])("a proxy's own %i is a server error", async (status) => {
  const api = await createApiWithHandler((_, response) => response.writeHead(status).end('Error'));

  await expect(api.pull(AUTHORIZATION, null)).rejects.toMatchObject({ code: 'server' });
});
