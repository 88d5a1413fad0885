import type { ExchangeServices } from '@/services/interfaces/exchange';

import { sharing } from './sharing';

export const exchangeServices: ExchangeServices = { sharing };
