import { defineConfig } from '@playwright/test';

import { buildPlaywrightConfig } from '../playwright';

export default defineConfig({
  ...buildPlaywrightConfig({ isSeeded: true }),
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
});
