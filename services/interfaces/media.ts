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
  remove(names: string[]): Promise<void>;
  list(): Promise<string[]>;
  /** Never rejects. */
  discard(temporaryUri: string): void;
  /** Removes every temporary file of an earlier launch: drafts, exports and shared images. */
  clearTemporary(): Promise<void>;
}
