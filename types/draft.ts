import type { CurrentScreen } from './navigation';
import type { Cell, Story } from './story';

export type FormScreen = Extract<CurrentScreen, { name: 'StoryForm' | 'CellEditor' }>;

/** What a cell and a story's title both have. A form calls either an item, and names it by its id. */
export type ItemParts = Pick<Cell, 'label' | 'spokenText' | 'imageId' | 'audio'>;

export interface TextField {
  itemId: string;
  name: 'label' | 'spokenText';
}

/** Why a draft cannot be saved yet. */
export interface TextProblem extends TextField {
  text: string;
}

/** A draft at one step of its own history. */
export interface Version {
  /** The saved story that the changes were made to, or a blank one for a new story. */
  base: Story;
  story: Story;
  /** In the Cell Editor: the cell that was opened, then each new side page that was made from it. */
  trail: string[];
}

export interface Take {
  itemId: string;
  /** Null while the microphone opens or closes. */
  since: number | null;
}

/** Everything that a form holds and has not saved. */
export interface Draft {
  /** Also the owner of its temporary files. */
  id: string;
  form: FormScreen;
  now: Version;
  undo: Version[];
  redo: Version[];
  /** A further change of the same run, such as typing on in one field, joins the latest step. */
  run: string | null;
  /** Counted when they were picked, so that saving does not count them again. */
  pickedWords: string[];
  photos: { done: number; total: number } | null;
  take: Take | null;
  /** What stopped the latest save. */
  problem: TextProblem | null;
}

export type PictureSheetKind = 'picture-source' | 'image-library' | 'user-images' | 'camera';

/** The sheets that work on the open draft. */
export type DraftSheet = { kind: PictureSheetKind; itemId: string } | { kind: 'record-all' };
