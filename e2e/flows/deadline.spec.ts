import { expect, test, type Page } from '@playwright/test';

import { openApp } from '../support/app';
import { addCruise, findText, logPoints, pressButton } from './steps';

async function reopenAt(page: Page, localDateTime: string) {
  await page.clock.setSystemTime(`${localDateTime}:00-04:00`);
  await page.goto('/');
}

test('offline from boarding, a forgotten certificate is still booked in time', async ({ page }) => {
  await openApp(page, { path: '/', now: '2026-07-05T16:00', network: 'stale' });
  await addCruise(page, 'Wonder of the Seas', '2026-07-05');
  await logPoints(page, '900');
  await expect(findText(page, '800 tier')).toBeVisible();

  await reopenAt(page, '2026-07-11T21:00');
  await expect(findText(page, 'Last day to redeem')).toBeVisible();
  await logPoints(page, '2,600');
  await expect(findText(page, '2,000 tier')).toBeVisible();

  await reopenAt(page, '2026-08-08T09:00');
  await expect(findText(page, 'Add your certificate')).toBeVisible();
  await pressButton(page, /^Add certificate/);
  await pressButton(page, 'Save certificate');
  await pressButton(page, /^See sailings/);
  await pressButton(page, /nights ·/);
  await pressButton(page, /^Book it/);
  await pressButton(page, 'Mark as booked');

  await expect(findText(page, 'Your booking')).toBeVisible();
});
