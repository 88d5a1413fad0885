import type { DraftSheet } from './draft';

export type Sheet =
  | { kind: 'unlock' }
  | { kind: 'change-code' }
  | { kind: 'transfer' }
  | { kind: 'slot-menu'; storyId: string }
  | { kind: 'rename'; storyId: string }
  | { kind: 'plan'; storyId: string }
  | { kind: 'move'; storyId: string }
  | { kind: 'visibility'; storyId: string; cellId?: string }
  | { kind: 'cell-order'; storyId: string; cellId: string }
  | { kind: 'share'; storyId: string }
  | (LinkRequest & { kind: 'link' })
  | DraftSheet;

export interface LinkRequest {
  storyId: string;
  /** The cell that the link leads to now. */
  cellId: string | null;
  onPick(cellId: string): void;
  onNewPage(): void;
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
