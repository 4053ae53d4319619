import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../commands';
import { switchTheme } from './theme';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const THEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const LAYOUT_DELAY_MS = 300;

async function checkAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(descriptions, `accessibility violations in ${label}`).toEqual([]);
}

/**
 * Saves the page as `<name>.<theme>.<width>.png` in both themes and at both widths, and checks its
 * accessibility in each theme. `height` replaces the phone's height to show a long screen whole.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height }: { height?: number } = {},
): Promise<void> {
  const initialViewport = page.viewportSize();
  for (const theme of THEMES) {
    await switchTheme(page, theme);
    for (const { width, height: phoneHeight } of VIEWPORTS) {
      await page.setViewportSize({ width, height: height ?? phoneHeight });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}.${theme}.${width}.png`),
        animations: 'disabled',
      });
    }
    await checkAccessibility(page, `${name} (${theme})`);
  }
  if (initialViewport) await page.setViewportSize(initialViewport);
}
