import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { addCruise, findText, logPoints, pressButton } from './steps';

test('a cruise, its points and a sailing survive a reload without network', async ({ page }) => {
  await openApp(page, { path: '/' });
  await addCruise(page, 'Wonder of the Seas', '2026-07-05');
  await logPoints(page, '2,600');
  await expect(findText(page, '400 to next')).toBeVisible();
  await pressButton(page, /^See your sailings/);
  await pressButton(page, /nights ·.*pts →/);
  await page.waitForURL('**/sailings/*');
  const upgradeLine = await findText(page, /^\+[\d,]+ pts → /).innerText();

  await page.route('**/catalog?*', (route) => route.abort());
  await page.reload();

  await expect(findText(page, upgradeLine)).toBeVisible();
  await page.goto('/');
  await expect(findText(page, 'Wonder of the Seas')).toBeVisible();
  await expect(findText(page, '2,000 tier')).toBeVisible();
});
