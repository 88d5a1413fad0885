import { search } from '@/rules/visibility/search';
import { cellsToShare } from '@/rules/exchange/sharing';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { Cell } from '@/types/story';

import { makeStory } from '../../support/stories';
import { cellAt } from '../../support/test-app';

const VIEWING: MaskSettings = { dimOpacity: 0.3, dimmedActive: true, showEverything: false };
const cellWith = (change: Partial<Cell>) => cellAt(makeStory('arrows', { cells: { 1: change } }), 1);

describe('the visibility table', () => {
  it.each<[string, Partial<Cell>, boolean, number | null, boolean]>([
    ['shown', {}, false, 1, true],
    ['dimmed and active', { visibility: 'dimmed' }, true, 0.3, true],
    ['dimmed and disabled', { visibility: 'dimmed' }, false, 0.3, false],
    ['dimmed to its own opacity', { visibility: 'dimmed', dimOpacity: 0.8 }, true, 0.8, true],
    ['disabled by itself', { visibility: 'dimmed', dimmedActive: false }, true, 0.3, false],
    ['active by itself', { visibility: 'dimmed', dimmedActive: true }, false, 0.3, true],
    ['shown again after its own dimming', { dimOpacity: 0.1, dimmedActive: false }, false, 1, true],
    ['hidden', { visibility: 'hidden' }, true, null, false],
    ['blank', { label: '' }, true, null, false],
  ])('holds on each surface for a cell that is %s', (_name, change, dimmedActive, opacity, responds) => {
    const story = makeStory('arrows', { cells: { 3: change } });
    const cell = cellAt(story, 3);
    const maskSettings = { ...VIEWING, dimmedActive };
    const drawn = opacity !== null;
    expect(appearanceOf(cell, maskSettings)).toMatchObject({ drawn, responds, opacity: opacity ?? 0 });
    expect(search({ [story.id]: story }, 'dog', maskSettings, false)).toHaveLength(drawn ? 1 : 0);
    expect(
      cellsToShare({}, story, maskSettings)
        .map(({ cell }) => cell)
        .includes(cell),
    ).toBe(drawn);
  });

  it.each<Partial<Cell>>([
    { spokenText: 'Hello' },
    { imageId: 'library:1F415' },
    { audio: { localUri: 'a.m4a', durationMs: 1 } },
    { linkCellId: 'page' },
  ])('draws a cell that has only %j', (content) => {
    expect(appearanceOf(cellWith({ label: '', ...content }), VIEWING).state).toBe('shown');
  });
});

describe('showing everything', () => {
  const maskSettings = { ...VIEWING, showEverything: true };

  it.each<[Partial<Cell>, string]>([
    [{ visibility: 'hidden' }, 'shown'],
    [{ visibility: 'dimmed', dimmedActive: false }, 'shown'],
    [{ label: '' }, 'blank'],
  ])('makes a cell with %j act as %s', (change, state) => {
    expect(appearanceOf(cellWith(change), maskSettings).state).toBe(state);
  });

  it('lets no hidden cell into a shared image', () => {
    const story = makeStory('swipe', { cells: { 2: { visibility: 'hidden' } } });
    expect(cellsToShare({}, story, maskSettings).map(({ cell }) => cell)).toEqual(
      [1, 3, 4, 5, 6, 7, 8].map((each) => cellAt(story, each)),
    );
  });
});
