export const STYLES = ['arrows', 'pages', 'swipe'] as const;
export type Style = (typeof STYLES)[number];

export const VISIBILITIES = ['shown', 'dimmed', 'hidden'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** How a cell or a story's slot is masked. A null follows the value in Settings. */
export interface Mask {
  visibility: Visibility;
  dimOpacity: number | null;
  dimmedActive: boolean | null;
}

/** A photo. Bundled pictures need no record: their id names the file that ships with the app. */
export interface ImageAsset {
  /** Also its file's name in the media folder. */
  id: string;
  source: 'camera' | 'user';
  width: number;
  height: number;
  createdAt: string;
}

export interface AudioAsset {
  /** Relative to the media folder, whose own path changes between iOS updates. */
  localUri: string;
  durationMs: number;
}

export interface Cell extends Mask {
  id: string;
  label: string;
  spokenText: string;
  imageId: string | null;
  audio: AudioAsset | null;
  isCore: boolean;
  bgColor: string;
  linkPageId: string | null;
}

export interface Page {
  id: string;
  /** Its place among the base pages or the extra ones. A deleted page keeps it, to return there. */
  order: number;
  isExtra: boolean;
  deletedAt: string | null;
  cells: Cell[];
}

export interface Story extends Mask {
  id: string;
  style: Style;
  slotIndex: number;
  title: string;
  coverImageId: string | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Always eight cells in all: eight pages of one, or in Swipe one page of eight. */
  basePages: Page[];
  extraPages: Page[];
  deletedPages: Page[];
}

export type Stories = Readonly<Record<string, Story>>;
export type Images = Readonly<Record<string, ImageAsset>>;

export interface SlotAddress {
  style: Style;
  slotIndex: number;
}
