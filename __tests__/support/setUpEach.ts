import '@/lib/time/polyfills';

import { runCleanups } from './cleanups';

afterEach(runCleanups);
