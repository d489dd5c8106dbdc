import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { startCatalogServer } from '../support/catalog-server';
import { addCruise, findText, logPoints, pressButton } from './steps';

const referenceDirectory = process.env.REFERENCE_DATA_DIRECTORY;

test.skip(!referenceDirectory, 'REFERENCE_DATA_DIRECTORY is not set');

let server: Awaited<ReturnType<typeof startCatalogServer>>;

test.beforeAll(async () => {
  server = await startCatalogServer({
    databaseSuffix: 'reference',
    prepareArguments: ['--empty'],
    importArguments: [`${referenceDirectory}/flyers`, '--published-on', '2026-06-23'],
  });
});

test.afterAll(() => server.stop());

test('on the real July 2026 flyers, 2,600 points are 3,900 short of a Balcony', async ({
  page,
}) => {
  await openApp(page, { path: '/', apiUrl: server.apiUrl });
  await addCruise(page, 'Wonder of the Seas', '2026-07-05');
  await logPoints(page, '2600');
  await pressButton(page, /^See your sailings/);

  await page.getByRole('searchbox').fill('Ovation');
  await pressButton(page, /^Month/);
  await page.getByRole('checkbox', { name: /January 2027/ }).click();
  await pressButton(page, /^Show /);
  await pressButton(page, /Jan(uary)? 11.*Ovation of the Seas/i);

  await expect(page).toHaveURL(/ovation(:|%3A)2027-01-11/);
  await expect(findText(page, 'Interior')).toBeVisible();
  await expect(findText(page, /2 guests/)).toBeVisible();
  await expect(findText(page, '+3,900 pts → Balcony')).toBeVisible();
  await expect(findText(page, 'Some higher tiers’ lists are not available yet')).toBeVisible();
});
