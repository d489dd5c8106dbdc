import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Screens below the current one stay in the document, so this matches visible text only. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Adds a 7-night cruise from Cruises, and ends on Cruise detail. */
export async function addCruise(page: Page, shipName: string, sailDate: string) {
  await pressButton(page, 'Add cruise');
  await page.getByRole('combobox', { name: 'Ship' }).selectOption(shipName);
  await pressButton(page, /^Sail date/);
  await page.getByLabel('Sail date picker').fill(sailDate);
  await pressButton(page, 'Save');
}

export async function logPoints(page: Page, balance: string) {
  await pressButton(page, 'Log points');
  await page.getByLabel('Points earned this cruise').fill(balance);
  await pressButton(page, 'Save');
}
