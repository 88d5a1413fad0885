import { expect } from '@playwright/test';

import { digitsIn } from '@/__tests__/support/number-words';
import { board, bytesOf } from '@/__tests__/support/open-boards';
import { makeStory } from '@/__tests__/support/stories';
import { STYLES, type Story } from '@/types/story';

import type { Driver } from './driver';
import { chooseFile } from './files';

/** Called at each screen, sheet and dialog, once it is on show. */
export type Visit = (place: string) => Promise<void>;

/** A story in each style with a cell of each kind, and a dimmed and a hidden story beside it. */
export const tourStories = (): Story[] =>
  STYLES.flatMap((style) => [
    makeStory(style, {
      cells: {
        1: { imageId: 'library:1f31e', isCore: true },
        2: { visibility: 'dimmed', dimOpacity: 0.3, dimmedActive: false },
        4: { visibility: 'hidden' },
        8: { linkCellId: `${style}-more` },
      },
      sides: { [`${style}-more`]: [{ label: 'One more thing' }], [`${style}-lost`]: [{ label: 'Lost' }] },
    }),
    makeStory(style, { slotIndex: 1, title: 'The zoo', visibility: 'dimmed' }),
    makeStory(style, { slotIndex: 2, title: 'The beach', visibility: 'hidden' }),
  ]);

/** Each step waits for `shows`, which the place before must not have, or else for a heading that names the place. */
function walker(app: Driver, visit: Visit) {
  return async (place: string, taps: string[], shows?: string) => {
    const sign = shows ? app.get(shows) : app.page.getByRole('heading', { name: place, exact: true });
    await app.tap(...taps.slice(0, -1));
    if (taps.length > 0) await expect(sign).toHaveCount(0);
    await app.tap(...taps.slice(-1));
    await sign.first().waitFor();
    await visit(place);
  };
}

async function communicator(app: Driver, visit: Visit) {
  const go = walker(app, visit);
  await visit('Library');
  await app.get('search').fill('the');
  await go('Search', [], 'search-result');
  await app.get('search').fill('');
  for (const style of STYLES) {
    await go(`${style} Home Grid`, [`set-${style}`], 'slot-1');
    await go(`${style} player`, ['slot-1'], 'cell-1');
    await app.tap('home', 'back');
  }
  await app.holdUntil('lock', 'key-1');
  await visit('Code dialog');
  await go('Number in words', ['forgot-code'], 'number-words');
  await app.enterCode(digitsIn(await app.get('number-words').innerText()));
  await go('Forgotten code', [], 'confirm');
}

async function storyEditing(app: Driver, visit: Visit) {
  const go = walker(app, visit);
  await app.unlock();
  await visit('Library in edit mode');
  await go('Home Grid in edit mode', ['set-arrows'], 'slot-25');
  await go('Story form', ['slot-4'], 'story-title');
  await go('Sound of the title', ['title-sound'], 'story-spoken');
  await go('Picture sources', ['story-picture-0'], 'source-camera');
  await app.tap('done', 'back');
  await app.holdUntil('slot-2', 'slot-rename');
  await visit('Slot menu');
  await go('Rename', ['slot-rename'], 'story-title');
  await go('Player in edit mode', ['cancel', 'slot-1'], 'strip-1');
  await go('Visibility', ['open-visibility'], 'show-everything');
  await go('Cell Editor', ['done', 'edit-cell'], 'cell-label');
  await app.get('cell-label').fill('fri');
  await go('Suggestions', [], 'suggestion');
  await go('Image Library', ['source-library'], 'picture-search');
  await go('User Images', ['done', 'source-user'], 'done');
  await go('Link picker', ['done', 'choose-link'], 'page-1');
  await go('Leaving a draft', ['done', 'back'], 'confirm');
}

async function pageEditing(app: Driver, visit: Visit) {
  const go = walker(app, visit);
  await app.unlock();
  await go('Restore bin', ['set-swipe', 'open-bin']);
  await go('Swipe player in edit mode', ['back', 'slot-1'], 'strip-1');
  await go('Page Manager', ['open-pages'], 'page-1');
  await go('Cell order', ['reorder-cells'], 'done');
  await go('Notice', ['done', 'delete-page'], 'notice');
  await go('Restore bin with a page', ['open-bin'], 'restore');
  await go('Delete forever', ['delete-forever'], 'confirm');
}

async function teachingAndFiles(app: Driver, visit: Visit) {
  const go = walker(app, visit);
  await app.tap('set-arrows', 'slot-1', 'cell-1');
  await app.unlock();
  await go('Teaching plan', ['open-plan']);
  await go('Player under a plan', ['plan-start'], 'step-next');
  await go('Running plan', ['open-plan'], 'plan-end');
  await go('Progress', ['done', 'open-progress'], 'progress-table');
  await go('Share', ['back', 'share'], 'share-file');
  await app.page.keyboard.press('Escape');
  await app.tap('home');
  await app.holdUntil('slot-1', 'slot-move');
  await go('Move', ['slot-move'], 'move-slot-25');
  await app.tap('done', 'back');
  await chooseFile(app, bytesOf(board(['Hello'])));
  await go('Import', [], 'import-found');
}

async function settings(app: Driver, visit: Visit) {
  const go = walker(app, visit);
  await app.unlock();
  await go('Settings', ['open-settings'], 'tracking');
  await go('Scan Setup', ['open-scan-setup'], 'scanning');
  await go('Learned words', ['back', 'open-words']);
  await go('Activity Log', ['back', 'open-log'], 'log-event');
  await go('Credits', ['back', 'open-credits']);
  await go('Changing the code', ['back', 'change-code'], 'key-1');
}

/** Together these pass every screen. Each starts at the locked Library, with `tourStories`, tracking and the talk bar. */
export const TOURS = {
  'the communicator’s screens': communicator,
  'story editing': storyEditing,
  'page editing': pageEditing,
  'teaching and files': teachingAndFiles,
  settings,
};
