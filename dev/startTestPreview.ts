/** `npm run test:preview`: keeps the tests' Metro running, so later runs skip the first bundle. */
import concurrently from 'concurrently';

import { PREVIEW_COMMAND } from './testEnvironment';

concurrently([PREVIEW_COMMAND], { raw: true }).result.catch(() => process.exit(1));
