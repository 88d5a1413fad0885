import type { TemporaryFile } from './media';

/** Upright, at most 1024 px a side and without metadata. */
export interface PreparedPhoto extends TemporaryFile {
  width: number;
  height: number;
}

export class UnreadablePhoto extends Error {
  /** The kind of picture that this device cannot open. Null when the file is damaged or is no picture. */
  readonly format: 'HEIC' | 'TIFF' | 'SVG' | null;

  constructor(format: UnreadablePhoto['format'], cause?: unknown) {
    super(`The ${format ?? 'picture'} file could not be read.`, { cause });
    this.format = format;
  }
}

export interface Photos {
  /** Opens the device's photo picker. Null when it is closed without a choice. */
  pick(): Promise<string | null>;
  /** In the order picked. Empty when the picker is closed without a choice. */
  pickSeveral(): Promise<string[]>;
  /** Discards `uri` if it is temporary. Rejects with `UnreadablePhoto`. */
  prepare(uri: string, crop: 'square' | 'none'): Promise<PreparedPhoto>;
  /** A copy that is turned clockwise. The file at `uri` stays. Rejects with `UnreadablePhoto`. */
  turn(uri: string, quarterTurns: number): Promise<PreparedPhoto>;
}
