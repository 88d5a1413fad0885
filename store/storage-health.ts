import type { SlotAddress } from '@/types/story';

/** What launch found wrong with the stored data, and no editor has seen yet. */
export interface StorageHealth {
  unreadableRecords: number;
  /** Slots that look empty but hold a story that could not be read. */
  unreadableSlots: SlotAddress[];
  /** Photos and recordings that no record names. */
  strayFiles: string[];
  /** Records were lost and have been brought back. */
  wasRestored: boolean;
  isNewerFormat: boolean;
}

export const HEALTHY_STORAGE: StorageHealth = {
  unreadableRecords: 0,
  unreadableSlots: [],
  strayFiles: [],
  wasRestored: false,
  isNewerFormat: false,
};
