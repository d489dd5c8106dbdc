import { SCENARIO_DATE } from '@/dev/scenarios/scenario';

import { startCatalogServer } from './catalog-server';

/** Serves the sample catalog of `SCENARIO_DATE`, unless SAMPLE_API_URL names a running server. */
export default async function startSampleServer() {
  if (process.env.SAMPLE_API_URL) return undefined;
  const { apiUrl, stop } = await startCatalogServer({
    databaseSuffix: 'samples',
    prepareArguments: ['--today', SCENARIO_DATE],
  });
  process.env.SAMPLE_API_URL = apiUrl;
  return stop;
}
