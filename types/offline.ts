/** Library pictures joined end to end in one file: each one's address and its size in bytes, in order. */
export interface PicturePack {
  url: string;
  pictures: [url: string, size: number][];
}

/** What one version of the web app is made of. Addresses are relative to its folder. */
export interface WebRelease {
  /** The page, its manifest and its icons, which keep their names from version to version. */
  shell: { url: string; revision: string }[];
  /** Scripts and the icon font, each named after its content. */
  code: string[];
  packs: PicturePack[];
}

/** Asks the service worker to complete the offline copy. It answers whether the copy is whole. */
export interface CopyRequest {
  /** The scripts that the asking page runs, which tell its version. */
  scripts: string[];
}
