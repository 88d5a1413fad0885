import fc from 'fast-check';

import { insertRow, pasteRows } from '@/rules/drafts/rows';
import { screensOf } from '@/rules/player/player-view';
import { linePages } from '@/rules/story/pages';
import { cellsOf } from '@/rules/story/story';
import { STYLES, type Style } from '@/types/story';

import { saveCell, saveNewPage } from '../support/cell-edits';
import { bySwitch } from '../support/scanning';
import { LABELS, makeCell, makeStory } from '../support/stories';
import { launchWith, present, type TestApp } from '../support/test-app';

const MASKS = {
  shown: { visibility: 'shown' },
  active: { visibility: 'dimmed', dimmedActive: true },
  disabled: { visibility: 'dimmed', dimmedActive: false },
  hidden: { visibility: 'hidden' },
} as const;

/** What the test keeps by itself. An empty label is a blank place. */
type Entry = { label: string; mask: keyof typeof MASKS };
interface Model {
  style: Style;
  list: Entry[];
  bin: { entries: Entry[]; index: number; earlier: Entry[] }[];
}

const blanks = (count: number) => Array.from({ length: count }, (): Entry => ({ label: '', mask: 'shown' }));
const pageSize = ({ style }: Model) => (style === 'swipe' ? 8 : 1);
const fillLastPage = (model: Model) => model.list.push(...blanks(-model.list.length & (pageSize(model) - 1)));

function append(model: Model, entries: Entry[]) {
  fillLastPage(model);
  model.list.push(...entries.slice(0, entries.findLastIndex(({ label }) => label) + 1));
  fillLastPage(model);
}

type Edit = (test: TestApp, model: Model, pick: number, label: string) => Promise<unknown> | null;
const idAt = (test: TestApp, index: number) => present(test.story('park').line[index]).id;
const pageStart = (model: Model, pick: number) => (pick % model.list.length) & -pageSize(model);

/** Each makes the same change to the model and to the app, or gives null where it does not apply. */
const EDITS: Record<string, Edit> = {
  add({ app }, model, _pick, label) {
    append(model, [{ label, mask: 'shown' }]);
    return saveNewPage(app.edits, 'park', makeCell({ label }));
  },
  insert({ app }, { list }, pick, label) {
    const index = pick % list.length;
    const blank = list.findIndex((entry, at) => at >= index && !entry.label);
    if (blank >= 0) list.splice(blank, 1);
    list.splice(index, 0, { label, mask: 'shown' });
    return app.edits.editStory('editStory', 'park', (story, context) => {
      const withRow = insertRow(story, index, context);
      return pasteRows(withRow, present(withRow.line[index]).id, [label], context);
    });
  },
  fill(test, { list }, pick, label) {
    present(list[pick % list.length]).label = label;
    return saveCell(test.app.edits, 'park', idAt(test, pick % list.length), { label });
  },
  mask(test, { list }, pick) {
    const entry = present(list[pick % list.length]);
    const others = (Object.keys(MASKS) as Entry['mask'][]).filter((mask) => mask !== entry.mask);
    entry.mask = present(others[Math.floor(pick / 7) % others.length]);
    return saveCell(test.app.edits, 'park', idAt(test, pick % list.length), MASKS[entry.mask]);
  },
  moveEarlier(test, model, pick) {
    const start = pageStart(model, pick);
    if (start === 0) return null;
    fillLastPage(model);
    model.list.splice(start - pageSize(model), 0, ...model.list.splice(start, pageSize(model)));
    return test.app.edits.movePage('park', idAt(test, start), -1);
  },
  remove(test, model, pick) {
    const index = pageStart(model, pick);
    const entries = model.list.slice(index, index + pageSize(model));
    // Several binned extra pages have a property of their own, below.
    if (entries.every(({ label }) => !label) || (index >= 8 && model.bin.some((page) => page.index >= 8)))
      return null;
    model.bin.push({ entries, index, earlier: model.list.slice(8, index) });
    model.list.splice(index, entries.length, ...blanks(index < 8 ? entries.length : 0));
    return test.app.edits.deletePage('park', idAt(test, index));
  },
  restore(test, model, pick) {
    const [page] = model.bin.splice(pick % model.bin.length, 1);
    if (!page) return null;
    const { list } = model;
    const { entries, index, earlier } = page;
    const isFree = (at: number) =>
      at + entries.length <= 8 && list.slice(at, at + entries.length).every(({ label }) => !label);
    const place = [index, 0, 1, 2, 3, 4, 5, 6, 7].find(isFree);
    const nearest = earlier.findLast((entry) => list.includes(entry));
    if (index >= 8) list.splice(Math.max(8, nearest ? list.indexOf(nearest) + 1 : 0), 0, ...entries);
    else if (place === undefined) append(model, entries);
    else list.splice(place, entries.length, ...entries);
    const name = entries.find(({ label }) => label)?.label;
    const binned = test
      .story('park')
      .binnedPages.find(({ cells }) => cells.some(({ label }) => label === name));
    return test.app.edits.restorePage('park', present(binned).id);
  },
  restyle({ app }, model, pick) {
    model.style = present(STYLES.filter((style) => style !== model.style)[pick % 2]);
    return app.edits.moveStory('park', { style: model.style, slotIndex: 0 });
  },
};

async function tellByTouch({ app, sound }: TestApp, wide: boolean) {
  app.player.show('park');
  const view = () => present(app.player.currentView());
  for (const screen of screensOf(view(), wide)) {
    for (const position of screen.filter((each) => view().stops.includes(each))) {
      if (view().place.position < position) await app.player.dispatch({ type: 'turn', direction: 1 });
      void app.player.tap(view().place.position);
      await sound.finish();
    }
  }
}

async function tellByScan(test: TestApp) {
  const user = bySwitch(test);
  await test.app.edits.changeSettings({ scanning: true });
  test.app.player.show('park');
  while (user.focus() !== 'home') await user.tell();
  await test.app.edits.changeSettings({ scanning: false });
}

it('after any edits, undos and redos, each style tells the responding cells of a plain list', async () => {
  const names = fc.constantFrom(...Object.keys(EDITS), 'add', 'remove', 'undo', 'undo', 'redo');
  const runs = fc.array(fc.tuple(names, fc.nat(999)), { minLength: 12, maxLength: 24 });
  const property = fc.asyncProperty(fc.constantFrom(...STYLES), fc.nat(8), runs, async (style, used, run) => {
    const labels = LABELS.map((label, index) => (index < used ? label : ''));
    const cells = Object.fromEntries(labels.map((label, index) => [index + 1, { label }]));
    const test = await launchWith([makeStory(style, { id: 'park', cells })]);
    const past: Model[] = [{ style, list: labels.map((label) => ({ label, mask: 'shown' })), bin: [] }];
    let undone: Model[] = [];

    for (const [count, [name, pick]] of run.entries()) {
      const next = structuredClone(present(past.at(-1)));
      if (name === 'undo') {
        await test.app.history.undo();
        if (past.length > 1) undone.push(present(past.pop()));
      } else if (name === 'redo') {
        await test.app.history.redo();
        past.push(...undone.splice(-1));
      } else if (await EDITS[name]?.(test, next, pick, `Line ${count}`)) {
        past.push(next);
        undone = [];
      }
    }

    const list = [...present(past.at(-1)).list];
    const responding = list.filter(({ label, mask }) => label && (mask === 'shown' || mask === 'active'));
    for (const told of STYLES) {
      await test.app.edits.moveStory('park', { style: told, slotIndex: 0 });
      const listed = cellsOf(linePages(test.story('park')));
      expect(listed.map(({ label }) => label)).toEqual(list.map(({ label }) => label));
      for (const tell of [() => tellByTouch(test, used % 2 === 0), () => tellByScan(test)]) {
        const before = test.sound.said().length;
        await tell();
        expect(test.sound.said().slice(before)).toEqual(responding.map(({ label }) => label));
      }
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 80 });
}, 60_000);

it('extra pages that are deleted and restored in any order return to the order they had', async () => {
  const names = ['A', 'B', 'C', 'D', 'E', 'F'];
  const orders = fc
    .shuffledSubarray(names, { minLength: 2 })
    .chain((deleted) =>
      fc.tuple(fc.constant(deleted), fc.shuffledSubarray(deleted, { minLength: deleted.length })),
    );
  const property = fc.asyncProperty(orders, async ([deleted, restored]) => {
    const story = makeStory('arrows', { id: 'park', more: names.map((id) => ({ id, label: id })) });
    const test = await launchWith([story]);
    for (const id of deleted) await test.app.edits.deletePage('park', id);
    for (const id of restored) {
      const page = test.story('park').binnedPages.find(({ cells }) => cells[0]?.id === id);
      await test.app.edits.restorePage('park', present(page).id);
    }
    expect(
      test
        .story('park')
        .line.slice(8)
        .map(({ label }) => label),
    ).toEqual(names);
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
}, 60_000);
