import type { SlotAddress, Style } from './story';

export type Routes = {
  Library: undefined;
  HomeGrid: { style: Style };
  Player: undefined;
  /** Without a story, it makes one for the slot. */
  StoryForm: SlotAddress & { storyId?: string };
  /** Without a cell, it makes a page at the end of the line. */
  CellEditor: { storyId: string; cellId?: string };
  PageManager: { storyId: string };
  Progress: { storyId: string };
  RestoreBin: undefined;
  Settings: undefined;
  ScanSetup: undefined;
  LearnedWords: undefined;
  ActivityLog: undefined;
  Credits: undefined;
};

export type CurrentScreen = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** The moves that the store makes, for a switch or a saved form. */
export interface Navigator {
  toLibrary(): void;
  toGrid(style: Style): void;
  toPlayer(): void;
  /** Lays a screen over the current one. */
  push(screen: CurrentScreen): void;
  back(): void;
}
