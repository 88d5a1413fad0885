import type { SlotAddress, Style } from './story';

export type Routes = {
  Library: undefined;
  HomeGrid: { style: Style };
  Player: undefined;
  StoryForm: SlotAddress;
  CellEditor: { storyId: string; cellId: string };
  PageManager: { storyId: string };
  RestoreBin: undefined;
  Settings: undefined;
  ScanSetup: undefined;
  LearnedWords: undefined;
  ActivityLog: undefined;
  Credits: undefined;
};

export type CurrentScreen = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** The moves between the communicator's screens, which a switch must be able to make too. */
export interface Navigator {
  toLibrary(): void;
  toGrid(style: Style): void;
  toPlayer(): void;
}
