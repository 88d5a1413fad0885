/** A photo or recording that has not been saved yet. */
export interface TemporaryFile {
  uri: string;
  /** Without the dot. */
  extension: string;
}

/** Saved photos and recordings, by file name. */
export interface MediaFiles {
  /** Copies a temporary file in. When that fails it rejects and leaves nothing behind. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** An address to show or play the file from, the same each time. Null when the file is gone. */
  locate(name: string): Promise<string | null>;
  /** One for each name, in the same order. Null when the file is gone. */
  read(names: string[]): Promise<(Uint8Array<ArrayBuffer> | null)[]>;
  /** Saves new files. If it rejects, some may have been saved, but never half of one. */
  write(files: { name: string; type: string; bytes: Uint8Array<ArrayBuffer> }[]): Promise<void>;
  remove(names: string[]): Promise<void>;
  list(): Promise<string[]>;
  /** Never rejects. */
  discard(temporaryUri: string): void;
  /** Removes every temporary file of an earlier launch: drafts, exports and shared images. */
  clearTemporary(): Promise<void>;
}
