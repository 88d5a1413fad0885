import type { Settings } from './settings';
import type { Images, SlotAddress, Stories } from './story';

/** Everything that is saved all or nothing. */
export interface Content {
  stories: Stories;
  images: Images;
  settings: Settings;
}

/** What a pure edit needs from the world. */
export interface EditContext {
  now: string;
  newId(): string;
  /** Slots that look empty but hold a story that could not be read. */
  reservedSlots: SlotAddress[];
}
