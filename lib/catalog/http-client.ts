import createClient from 'openapi-fetch';

import type { CatalogClient } from '@/lib/services/catalog-client';

import type { paths } from './api-types';

const TIMEOUT_MS = 10_000;

export function createHttpCatalogClient(baseUrl: string): CatalogClient {
  const client = createClient<paths>({ baseUrl });
  return {
    async fetchCatalog(since) {
      const controller = new AbortController();
      // `GET` resolves after it has read the body, so the timeout covers the body too.
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const { data, response } = await client.GET('/catalog', {
          params: { query: { since: since ?? undefined } },
          signal: controller.signal,
        });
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
