import type { Page } from '@playwright/test';

import { buildCruise } from '@/test/support/builders';

import type { Scenario } from './scenario';

const scan = { path: '/scan?cruiseId=cruise-1', records: { cruises: [buildCruise()] } };
const chooseChart = { ...scan, path: '/choose-chart?cruiseId=cruise-1' };

async function scanText(page: Page, text: string): Promise<void> {
  await page.getByTestId('camera-preview').waitFor();
  await page.evaluate((value) => window.standIns.camera.scan(value), text);
}

async function failCamera(page: Page): Promise<void> {
  await page.getByTestId('camera-preview').waitFor();
  await page.evaluate(() => window.standIns.camera.fail());
}

async function typeCode(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Offer code' }).fill(text);
  await page.getByRole('button', { name: 'Confirm code' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'scan-camera', ...scan },
  { name: 'scan-denied', ...scan, cameraPermission: 'denied' },
  { name: 'scan-camera-failed', ...scan, prepare: failCamera },
  { name: 'scan-unrecognized', ...scan, prepare: (page) => scanText(page, '0123456789') },
  { name: 'scan-targeted-offer', ...scan, prepare: (page) => typeCode(page, '26BAF304') },
  { name: 'scan-unknown-tier', ...scan, prepare: (page) => typeCode(page, '2607C55') },
  {
    name: 'scan-chart-only',
    ...scan,
    prepare: (page) => scanText(page, 'https://example.com/offers/2607C.pdf'),
  },
  { name: 'scan-confirmed', ...scan, prepare: (page) => scanText(page, '2607C05') },
  {
    name: 'scan-confirmed-offline',
    ...scan,
    network: 'offline',
    prepare: (page) => scanText(page, '2607CVIP2'),
  },
  { name: 'choose-chart', ...chooseChart },
  {
    name: 'choose-chart-offline',
    ...chooseChart,
    network: 'offline',
    records: { cruises: [buildCruise({ chartId: '2607A' })] },
  },
];
