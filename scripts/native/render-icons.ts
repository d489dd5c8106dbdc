// Renders assets/images/*.png from assets/source/*.svg: `npx tsx scripts/native/render-icons.ts`.

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

interface Icon {
  name: string;
  source: string;
  size: number;
  /** The mark's share of the image's width. */
  scale: number;
  isOpaque?: boolean;
}

// An adaptive icon's launcher mask is only guaranteed to show the central 61%.
const ICONS: Icon[] = [
  { name: 'icon', source: 'mark', size: 1024, scale: 0.72, isOpaque: true },
  { name: 'adaptive-icon', source: 'mark', size: 1024, scale: 0.48 },
  { name: 'adaptive-icon-monochrome', source: 'mark-monochrome', size: 1024, scale: 0.48 },
  { name: 'splash-icon', source: 'mark', size: 1024, scale: 0.7 },
  { name: 'notification-icon', source: 'mark-monochrome', size: 96, scale: 0.88 },
];

async function renderIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  for (const { name, source, size, scale, isOpaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center }
        body { background: ${isOpaque ? '#000000' : 'none'} }
        svg { width: ${Math.round(size * scale)}px }
      </style>
      ${readFileSync(`assets/source/${source}.svg`, 'utf8')}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderIcons();
