import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { addCruise, findText, logPoints, pressButton } from './steps';

for (const network of ['online', 'stale'] as const) {
  test(`from a fresh install to a booked certificate, with network=${network}`, async ({
    page,
  }) => {
    const listReminderKinds = () =>
      page.evaluate(() => window.standIns.notifier.getPending().map(({ kind }) => kind));
    await openApp(page, {
      path: '/',
      network,
      preferences: { hasOnboarded: false },
      notificationPermission: 'undetermined',
    });
    await pressButton(page, 'Skip');
    await pressButton(page, 'Turn on reminders');
    await addCruise(page, 'Wonder of the Seas', '2026-07-05');
    await logPoints(page, '2 600');

    await pressButton(page, 'Add certificate');
    await page.getByRole('textbox', { name: /^Value/ }).fill('$1,200');
    await page.getByRole('textbox', { name: 'Offer code' }).fill('2607c05');
    await pressButton(page, 'Save certificate');
    await expect(findText(page, /^Book by Aug 11/)).toBeVisible();
    await expect.poll(listReminderKinds).toContain('cert_10d');

    await pressButton(page, /^Sailings at the next tier/);
    await pressButton(page, /^Upgraded/);
    await page
      .getByRole('button', { name: /nights ·/ })
      .filter({ hasNotText: 'Overlaps' })
      .first()
      .click();
    await pressButton(page, /^Book it.*certificate 2607C05/);
    await page.getByLabel('Reservation number').fill('4471902');
    await pressButton(page, 'Mark as booked');

    await expect(findText(page, /^Sails /)).toBeVisible();
    await pressButton(page, 'Back');
    await expect(findText(page, 'Upcoming')).toBeVisible();
    await expect(findText(page, /^Booked/)).toBeVisible();
    await expect.poll(listReminderKinds).not.toContain('cert_10d');
  });
}
