import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import type { Scenario } from '@/dev/scenarios/scenario';

import { openApp, setSafeArea } from './support/app';

const SCENARIO_DIRECTORY = path.resolve('dev/scenarios');
const PHONES = [
  { width: 390, height: 844, top: 47, bottom: 34 },
  { width: 320, height: 568, top: 20, bottom: 0 },
];
const FONT_SCALE = process.env.FONT_SCALE ? Number(process.env.FONT_SCALE) : undefined;
const OUTPUT_DIRECTORY = FONT_SCALE ? 'screenshots/large-text' : 'screenshots';
const MAX_FULL_HEIGHT = 2_600 * (FONT_SCALE ?? 1);
const SETTLE_MS = 400;

const scenarios: Scenario[] = readdirSync(SCENARIO_DIRECTORY).flatMap(
  (fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios ?? [],
);

function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(
        (element) => getComputedStyle(element).overflowY === 'auto' && element.clientHeight > 0,
      )
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function capture(page: Page, file: string, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${file}.png` });
}

for (const scenario of scenarios) {
  test(scenario.name, async ({ page }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await openApp(page, { ...scenario, fontScale: FONT_SCALE });
    await scenario.prepare?.(page);

    for (const { width, height, top, bottom } of PHONES) {
      await setSafeArea(page, { top, bottom });
      await capture(page, `${width}x${height}/${scenario.name}`, width, height);
      const overflow = await measureScrollOverflow(page);
      if (overflow > 0) {
        const fullHeight = Math.min(height + overflow, MAX_FULL_HEIGHT);
        await capture(page, `${width}-full/${scenario.name}`, width, fullHeight);
      }
    }

    const { violations } = await new AxeBuilder({ page })
      // A phone scrolls by touch, so a scroll view needs no keyboard focus.
      .disableRules('scrollable-region-focusable')
      .analyze();
    const seriousFindings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
    expect(seriousFindings).toEqual([]);
    expect(pageErrors).toEqual([]);
  });
}
