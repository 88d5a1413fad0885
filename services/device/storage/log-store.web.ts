import type { Store } from '@/services/interfaces/storage';

import { openBrowserDatabase } from './browser-database';

// The stories have localStorage, which holds only about 5 MB, to themselves.
export const logStore: Store = openBrowserDatabase<string>('story-voice-log');
