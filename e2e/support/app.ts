import { expect, type CDPSession, type Page } from '@playwright/test';

import { SCENARIO_DATE, type Scenario } from '@/dev/scenarios/scenario';

const cdpSessions = new WeakMap<Page, CDPSession>();

export async function setSafeArea(page: Page, insets: { top: number; bottom: number }) {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The summary file is the last one that a catalog update writes. */
function waitForStoredCatalog(page: Page) {
  const listPaths = async () => {
    const cache = await caches.open('tidemark-files');
    return (await cache.keys()).map(({ url }) => url).join();
  };
  return expect
    .poll(() => page.evaluate(listPaths), { timeout: 60_000 })
    .toContain('catalog/summary');
}

export async function openApp(page: Page, scenario: Omit<Scenario, 'name'>) {
  const { path, now = `${SCENARIO_DATE}T12:00`, network = 'online', prepare, ...setup } = scenario;
  const apiUrl = setup.apiUrl ?? process.env.SAMPLE_API_URL;
  const catalogPattern = `${apiUrl}/catalog*`;

  await page.clock.setSystemTime(`${now}:00-04:00`);
  await setSafeArea(page, { top: 47, bottom: 34 });
  await page.addInitScript((value) => (window.previewSetup = value), { ...setup, apiUrl });
  page.on('dialog', (dialog) => dialog.accept());
  if (network === 'offline') await page.route(catalogPattern, (route) => route.abort());
  if (network === 'stalled') await page.route(catalogPattern, () => {});

  await page.goto(path, { timeout: 100_000 });
  if (network === 'online' || network === 'stale') await waitForStoredCatalog(page);
  if (network === 'stale') {
    await page.route(catalogPattern, (route) => route.abort());
    await page.reload();
  }
  await page.getByRole('heading').first().waitFor({ state: 'attached' });
}
