import type { ExchangeServices } from '@/services/interfaces/exchange';

import { onFileOpened } from './opened-files';
import { sharing } from './sharing';

export const exchangeServices: ExchangeServices = {
  sharing,
  onFileOpened,
  loadFileTools: async () => (await import('./file-tools')).fileTools,
};
