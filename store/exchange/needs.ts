import type { StoreApi } from 'zustand/vanilla';

import type { FileTools } from '@/services/interfaces/exchange';
import type { ImportOffer } from '@/types/exchange';

import type { Core } from '../app-state';
import type { Edits } from '../edits';
import type { Media } from '../media';
import type { Overlays } from '../overlays';
import type { Saving } from '../saving';
import type { createWords } from '../words';

export interface ExchangeState {
  /** What the transfer dialog shows. */
  transfer:
    | { step: 'working'; title: string; percent: number }
    | { step: 'asking'; offer: ImportOffer; accept(takesSettings: boolean): void }
    | null;
  /** There is work that no backup holds. */
  needsBackup: boolean;
}

export interface ExchangeNeeds extends Core {
  overlays: Overlays;
  media: Media;
  saving: Saving;
  edits: Edits;
  words: Pick<ReturnType<typeof createWords>, 'all' | 'merge'>;
}

/** What the parts that load on demand are made from. */
export interface Needs extends ExchangeNeeds {
  exchangeState: StoreApi<ExchangeState>;
  tools: FileTools;
}
