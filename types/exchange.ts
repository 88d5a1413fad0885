import type { PAPERS } from '@/constants/exchange';

import type { Settings } from './settings';
import type { ImageAsset, Story } from './story';
import type { WordStat } from './words';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that is read in parts, since it may be larger than the memory. */
export interface ByteSource {
  size: number;
  /** Gives fewer bytes where the file ends. */
  read(start: number, length: number): Promise<Bytes>;
}

/** What a file holds beside its media. A `board` is another app's. */
export interface Parcel {
  kind: 'story' | 'backup' | 'board';
  stories: Story[];
  images: ImageAsset[];
  settings?: Settings;
  words?: WordStat[];
}

export const OMISSIONS = ['actions', 'addresses', 'pictures', 'sounds', 'links', 'boards'] as const;
/** How many of each an import must leave out. */
export type LeftOut = Partial<Record<(typeof OMISSIONS)[number], number>>;

/** What the editor is asked before an import. */
export interface ImportOffer {
  title: string;
  found: string[];
  leftOut: string[];
  confirmLabel: string;
  /** Whether to take the file's settings, until the editor chooses. Null when they are the same, or absent. */
  takesSettings: boolean | null;
}

export type Paper = keyof typeof PAPERS;

export interface PrintLayout {
  paper: Paper;
  cellsPerSheet: 1 | 8;
}

/** Figures to print on one page. */
export interface Report {
  title: string;
  notes: string[];
  tables: { heading: string; columns: string[]; rows: string[][] }[];
}
