import { defineConfig } from '@playwright/test';

import { buildPlaywrightConfig } from './dev/playwright';

export default defineConfig({ ...buildPlaywrightConfig({ isSeeded: false }), testDir: 'e2e' });
