import type { OfflineCopy } from '@/services/interfaces/system';

/** A phone holds the whole app from the moment it is installed. */
export const offlineCopy: OfflineCopy | undefined = undefined;
