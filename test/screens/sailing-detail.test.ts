import { screen } from '@testing-library/react-native';

import {
  buildCertificate,
  buildCruise,
  buildPointEntry,
  buildTiers,
} from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { press, renderApp } from '@/test/support/render-app';

const RECORDS = { cruises: [buildCruise()], pointEntries: [buildPointEntry({ balance: 2600 })] };

async function openSailing(offers, { chart = {}, ...options } = {}) {
  const app = await renderApp({
    path: '/sailings',
    records: RECORDS,
    catalog: buildCatalogReply({ charts: [{ sailings: [{ offers }], ...chart }] }),
    ...options,
  });
  await press('Oasis of the Seas');
  return app;
}

test('acceptance 5: 4,500 points short of a Junior Suite reads "+4,500 pts → Junior Suite"', async () => {
  const tiers = buildTiers([
    ['05', 2000],
    ['03', 6500],
  ]);
  const app = await openSailing(['balcony', 'junior_suite'], {
    chart: { tiers },
    records: { ...RECORDS, pointEntries: [buildPointEntry({ balance: 2000 })] },
  });

  expect(app.getPathname()).toBe('/sailings/2607C:oasis:2026-11-14');
  expect(screen.getByText('+4,500 pts → Junior Suite')).toBeOnTheScreen();
});

test('acceptance 6: one cabin at all tiers reads "No tier improves this sailing"', async () => {
  await openSailing(['balcony', 'balcony', 'balcony', 'balcony']);

  expect(screen.getByRole('heading', { name: 'Reward chart' })).toBeOnTheScreen();
  expect(screen.getByText('No tier improves this sailing')).toBeOnTheScreen();
});

test('the chart tells a tier that omits the sailing from one whose list is unknown', async () => {
  const tiers = buildTiers().map((tier) => ({ ...tier, hasFlyer: tier.id !== '03' }));
  await openSailing([null, 'balcony', 'balcony', null], { chart: { tiers } });

  expect(screen.getAllByText('Not offered')).toHaveLength(1);
  expect(screen.getAllByText('No list yet')).toHaveLength(1);
  expect(screen.getByText('Some higher tiers’ lists are not available yet')).toBeOnTheScreen();
});

test('FreePlay and onboard credit are shown with the deposit they need', async () => {
  const tiers = buildTiers().map((tier) => ({ ...tier, freePlayUsd: 250 }));
  await openSailing([null, { onboardCreditUsd: 50 }, null, null], { chart: { tiers } });

  expect(
    screen.getByText(
      'The 2,500 tier adds $250 FreePlay + $50 onboard credit, with a next-cruise deposit made on board',
    ),
  ).toBeOnTheScreen();
});

test('a guarantee cabin is explained', async () => {
  await openSailing([null, { isGuarantee: true }, null, null]);

  expect(screen.getByText(/the cruise line picks the cabin/)).toBeOnTheScreen();
});

test('a draft chart is labelled Preview', async () => {
  await openSailing(undefined, { chart: { isFinal: false } });

  expect(screen.getByText('Preview')).toBeOnTheScreen();
  expect(
    screen.getByText('This chart isn’t final yet, so its cabins can change.'),
  ).toBeOnTheScreen();
});

test('after the cruise the upgrade line says that no more points can be earned', async () => {
  await openSailing(undefined, {
    now: '2026-07-20T12:00',
    records: { ...RECORDS, certificates: [buildCertificate()] },
  });

  expect(screen.getByText('+1,500 pts → Balcony')).toBeOnTheScreen();
  expect(screen.getByText(/no more points can be earned/)).toBeOnTheScreen();
});

test('an unknown sailing leads back to the browser', async () => {
  const app = await renderApp({ path: '/sailings/nonsense', catalog: buildCatalogReply() });
  expect(screen.getByRole('heading', { name: 'Sailing not found' })).toBeOnTheScreen();

  await press('Browse sailings');

  expect(app.getPathname()).toBe('/sailings');
});
