// Renders assets/images from mark.svg. Run `npx tsx dev/icons/renderIcons.ts` after changing the mark.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../playwright';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

// Android masks an adaptive icon to its central two thirds, so the arch shrinks to stay inside
// them, and its legs lengthen to reach the edge of any mask.
const ADAPTIVE_ARCH_CSS =
  '#arch { d: path("M312 1400V530a200 200 0 0 1 400 0v870"); transform-origin: center; scale: 0.667 }';

const IMAGES = [
  { name: 'icon', size: 1024, css: '' },
  { name: 'splash-icon', size: 512, css: 'svg { border-radius: 32% }' },
  { name: 'adaptive-icon', size: 1024, css: `#tile { display: none } ${ADAPTIVE_ARCH_CSS}` },
  { name: 'adaptive-icon-background', size: 1024, css: '#arch { display: none }' },
  {
    name: 'notification-icon',
    size: 96,
    css: '#tile { display: none } #arch { stroke-width: 120; translate: 0 -150px; scale: 1.15 1; transform-origin: center }',
  },
];

async function renderIcons(): Promise<void> {
  const svg = await readFile(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, css } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
