import createClient from 'openapi-fetch';

import type { CatalogClient } from '@/lib/services/catalog-client';

import type { paths } from './api-types';

const TIMEOUT_MS = 10_000;

/** On Android, Expo's `response.text()` never settles after an abort, so the timeout has to. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => {
      reject(new Error(`GET /catalog timed out: timeoutMs=${TIMEOUT_MS}`));
    });
  });
}

export function createHttpCatalogClient(baseUrl: string): CatalogClient {
  const client = createClient<paths>({ baseUrl });
  return {
    async fetchCatalog(since) {
      const controller = new AbortController();
      const { signal } = controller;
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        // `GET` resolves after it has read the body, so the timeout covers the body too.
        const { data, response } = await Promise.race([
          rejectOnAbort(signal),
          client.GET('/catalog', { params: { query: { since: since ?? undefined } }, signal }),
        ]);
        if (response.status !== 200) {
          throw new Error(`GET /catalog failed: status=${response.status}`);
        }
        return data;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
