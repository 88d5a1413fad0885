export type Sheet =
  | { kind: 'unlock' }
  | { kind: 'change-code' }
  | { kind: 'slot-menu'; storyId: string }
  | { kind: 'rename'; storyId: string }
  | { kind: 'move'; storyId: string }
  | { kind: 'visibility'; storyId: string; cellId?: string }
  | { kind: 'cell-order'; storyId: string; cellId: string }
  | { kind: 'share'; storyId: string }
  | (LinkRequest & { kind: 'link' })
  | (PictureRequest & { kind: 'picture-source' | 'image-library' | 'user-images' | 'camera' });

export interface LinkRequest {
  storyId: string;
  /** The cell that the link leads to now. */
  cellId: string | null;
  onPick(cellId: string): void;
  onNewPage(): void;
}

export interface PictureRequest {
  /** The draft that a new photo belongs to until it is saved. */
  draftKey: string;
  /** What the Image Library opens on. */
  label: string;
  imageId: string | null;
  onPick(imageId: string | null): void;
}

export interface Question {
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Makes `confirm` the safe choice, and adds Discard as a further one. */
  onDiscard?(): void;
  /** Null leaves Cancel out. */
  cancelLabel?: string | null;
}

export interface Notice {
  text: string;
  tone: 'info' | 'problem';
}
