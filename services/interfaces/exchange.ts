import type { Bytes, ByteSource, Paper } from '@/types/exchange';

export interface Sharing {
  shareText(fileName: string, text: string): Promise<void>;
  shareImage(fileName: string, pngBase64: string): Promise<void>;
}

/** A file that was picked, or handed over by another app. */
export interface ChosenFile {
  uri: string;
  /** In a browser, the file itself. Fetching its address would copy all of it. */
  file?: Blob;
}

export interface IncomingFile extends ByteSource {
  /** Deletes any copy that was made to read it. Never throws. */
  close(): void;
}

export interface OutgoingFile {
  write(bytes: Bytes): Promise<void>;
  /** Ends the file and hands it to the share sheet. */
  share(): Promise<void>;
  /** Never throws. */
  discard(): void;
}

/** What story files, backups and printing need of the device. */
export interface FileTools {
  /** Opens the device's file picker. Null when it is closed without a choice. */
  pick(): Promise<ChosenFile | null>;
  open(chosen: ChosenFile): Promise<IncomingFile>;
  create(fileName: string): Promise<OutgoingFile>;
  /** How much of a file's media to hold in memory at a time. */
  batchBytes: number;
  /** Gives the address of a temporary file, which `media.keep` and `media.discard` take. */
  temporary(bytes: Bytes, extension: string, type?: string): Promise<string>;
  libraryPicture(pictureId: string): Promise<Bytes | null>;
  /** In milliseconds. Null when the device cannot tell. */
  soundLength(uri: string): Promise<number | null>;
  /** Only a browser has this, since only its recordings need it. Rejects a sound that it cannot decode. */
  toWav?(sound: Bytes): Promise<Bytes>;
  /** Opens the system's print dialog, which can also save a PDF. */
  print(html: string, paper: Paper): Promise<void>;
}

export interface ExchangeServices {
  sharing: Sharing;
  loadFileTools(): Promise<FileTools>;
  /** Reports each file that another app hands over with "Open with", the one that launched the app included. */
  onFileOpened(listener: (uri: string) => void): void;
}
