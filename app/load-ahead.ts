import { pictureSearch } from '@/components/pictures/lazy-search';
import type { App } from '@/store/create-app';

/** Loads each lazy part one step before it is needed. Gives the way to stop. */
export function loadAhead({ state }: App) {
  return state.subscribe(({ screen }, before) => {
    if (screen === before.screen) return;
    if (screen.name === 'CellEditor' || screen.name === 'StoryForm') void pictureSearch.load();
  });
}
