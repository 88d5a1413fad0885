import type { TemporaryFile } from './media';

export interface Photos {
  /** Opens the device's photo picker. Null when it is closed without a choice. */
  pick(): Promise<string | null>;
  /** Upright, at most 1024 px a side and without metadata. Rejects when `uri` is no picture. */
  prepare(uri: string, crop: 'square' | 'none'): Promise<TemporaryFile & { width: number; height: number }>;
}
