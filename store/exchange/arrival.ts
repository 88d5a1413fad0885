import type { LeftOut, Parcel } from '@/types/exchange';

import type { Job } from './transfers';

/** A file that has been read, and of which nothing has been saved yet. */
export interface Arrival {
  /** Its pictures and recordings already bear the names that they will have here. */
  parcel: Parcel;
  leftOut: LeftOut;
  /** The names of the files that `saveFiles` writes. None is in use. */
  newFiles: string[];
  saveFiles(job: Job): Promise<void>;
}
