import { createServer } from 'node:http';

import { createHttpCatalogClient } from '@/lib/catalog/http-client';

let server;

async function createClient(handleRequest) {
  server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return createHttpCatalogClient(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server?.closeAllConnections();
  server?.close();
});

test.each([
  [null, '/catalog'],
  ['a&b', '/catalog?since=a%26b'],
])('since=%s requests %s', async (since, expectedUrl) => {
  const client = await createClient((request, response) =>
    response.end(JSON.stringify({ url: request.url })),
  );

  expect(await client.fetchCatalog(since)).toEqual({ url: expectedUrl });
});

test.each([204, 304, 500])('status %d rejects', async (status) => {
  const client = await createClient((_request, response) => response.writeHead(status).end());

  await expect(client.fetchCatalog(null)).rejects.toThrow(`status=${status}`);
});

test('a Wi-Fi login page rejects', async () => {
  const client = await createClient((_request, response) => response.end('<html>Log in</html>'));

  await expect(client.fetchCatalog(null)).rejects.toThrow('JSON');
});

test('a body that never ends is aborted and rejects after 10 seconds', async () => {
  jest.useFakeTimers();
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(new ReadableStream()));
  const onRejected = jest.fn();
  createHttpCatalogClient('http://127.0.0.1').fetchCatalog(null).catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected.mock.lastCall[0].message).toBe('GET /catalog timed out: timeoutMs=10000');
  expect(fetch.mock.lastCall[0].signal.aborted).toBe(true);
});
