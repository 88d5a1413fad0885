/** What launch found wrong with the stored data. */
export interface StorageHealth {
  unreadableRecords: number;
  isNewerFormat: boolean;
}

export const HEALTHY_STORAGE: StorageHealth = { unreadableRecords: 0, isNewerFormat: false };
