import type { ImageSource } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_SETTINGS } from '@/types/settings';
import { NO_CODE, type LockRecord } from '@/rules/lock/lock';
import type { PlayerState } from '@/rules/player/player-state';
import type { MaskedStories } from '@/rules/player/player-view';
import { NO_HISTORY, type History } from '@/rules/story/history';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import type { Services } from '@/services/interfaces/services';
import type { Content } from '@/types/content';
import type { CurrentScreen, Navigator } from '@/types/navigation';
import type { Notice, Question, Sheet } from '@/types/overlay';
import type { WordStats } from '@/types/words';

import { HEALTHY_STORAGE, type StorageHealth } from './storage-health';

/** A picture that is ready to draw. */
export interface LoadedPicture {
  source: ImageSource | string | number;
  /** Width over height. */
  aspect: number;
}

/** Beside `Content`, `lock` and `words`, all of this lasts only until the app closes. */
export interface AppState extends Content, StorageHealth {
  status: 'loading' | 'ready' | 'open-elsewhere' | 'failed';
  history: History;
  lock: LockRecord;
  words: WordStats;

  editing: boolean;
  showEverything: boolean;
  inBackground: boolean;
  screen: CurrentScreen;
  sheet: Sheet | null;
  question: Question | null;
  notice: Notice | null;
  searchQuery: string;
  /** By image id. Null when the file is gone. */
  pictures: Readonly<Record<string, LoadedPicture | null>>;

  player: PlayerState | null;
  /** When the message that is being spoken began. */
  messageSince: number | null;
  /** The id of the scan's highlighted target. */
  scanFocus: string | null;
}

export type StateStore = StoreApi<AppState>;

/** What every part of the store is made from. */
export interface Core {
  state: StateStore;
  services: Services;
  navigator: Navigator;
}

export const createStateStore = (): StateStore =>
  createStore<AppState>(() => ({
    stories: {},
    images: {},
    settings: DEFAULT_SETTINGS,
    status: 'loading',
    ...HEALTHY_STORAGE,
    history: NO_HISTORY,
    lock: NO_CODE,
    words: {},
    editing: false,
    showEverything: false,
    inBackground: false,
    screen: { name: 'Library', params: undefined },
    sheet: null,
    question: null,
    notice: null,
    searchQuery: '',
    pictures: {},
    player: null,
    messageSince: null,
    scanFocus: null,
  }));

const dueChecks = new Set<() => void>();
let isChecking = false;

/** A listener may write to the state, and no other may then start in the middle of it. */
function checkInTurn(check: () => void) {
  dueChecks.add(check);
  if (isChecking) return;
  isChecking = true;
  try {
    for (const due of dueChecks) {
      dueChecks.delete(due);
      due();
    }
  } finally {
    isChecking = false;
  }
}

/** Calls `listener` when what `select` picks out has changed. Arrays and objects are compared by their items. */
export function watch<T>(
  state: StateStore,
  select: (now: AppState) => T,
  listener: (now: T, before: T) => void,
) {
  let latest = select(state.getState());
  function check() {
    const before = latest;
    latest = select(state.getState());
    if (!shallow(latest, before)) listener(latest, before);
  }
  return state.subscribe(() => checkInTurn(check));
}

export const contentOf = ({ stories, images, settings }: AppState): Content => ({
  stories,
  images,
  settings,
});

export const maskedStoriesOf = ({ stories, settings, showEverything, editing }: AppState): MaskedStories => ({
  stories,
  editing,
  maskSettings: maskSettingsOf(settings, showEverything),
});

export const isScanning = ({ settings, editing }: AppState) => settings.scanning && !editing;
export const isCovered = ({ sheet, question }: AppState) => sheet !== null || question !== null;
