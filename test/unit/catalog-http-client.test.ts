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
  server.closeAllConnections();
  server.close();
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

test('a body that stalls rejects after 10 seconds', async () => {
  const client = await createClient((_request, response) => {
    response.write('{"version":', () => jest.advanceTimersByTime(10_000));
  });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  await expect(client.fetchCatalog(null)).rejects.toMatchObject({ name: 'AbortError' });
});
