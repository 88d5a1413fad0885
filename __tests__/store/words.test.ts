import { suggestWords } from '@/rules/words/prediction';

import { FULL_DEVICE } from '../support/fake-storage';
import { launchWith, relaunch, type TestApp } from '../support/test-app';

async function taught(...texts: string[]) {
  const test = await launchWith([], { wordLearning: true });
  for (const text of texts) await test.app.words.learnSaved('', text, []);
  return test;
}

async function storedCounts(test: TestApp) {
  const stats = await (await relaunch(test)).app.words.all();
  return Object.fromEntries(stats.map(({ word, count }) => [word, count]));
}

it.each([
  [['Mrs García'], 'gar', 'García'],
  [['Peña'], 'pen', 'Peña'],
  [['Nguyễn'.normalize('NFD')], 'ngu', 'Nguyễn'],
  [['Zoë', 'ZOË’S PARTY'], 'zo', 'Zoë'],
  [['Tadhg came', 'TADHG AT THE ZOO'], 'ta', 'Tadhg'],
  [['AVI AT THE ZOO\nwe swam'], 'av', 'Avi'],
  [['my OT came', 'OT DAY'], 'ot', 'OT'],
  [["Tadhg's dog"], 'tad', 'Tadhg'],
  [['It’s fun'], 'i', "it's"],
  [['Anne-Marie'], 'ann', 'Anne-Marie'],
  [['ANNE-MARIE'], 'anne-m', 'Anne-Marie'],
  [['Anne\u2011Marie'], 'Anne-', 'Anne-Marie'],
  [['Café', 'cafe'], 'caf', 'café'],
  [['a murder mystery'], 'mu', 'murder'],
])('after %j, "%s" offers "%s" first and in no other spelling', async (texts, prefix, word) => {
  const { app, state } = await relaunch(await taught(...texts));
  await app.words.load();
  const [first, ...rest] = suggestWords(prefix, state().words);
  const others = rest.filter((other) => other.localeCompare(word, 'en', { sensitivity: 'base' }) === 0);
  expect([first, others]).toEqual([word, []]);
});

it('does not let a word of another language take the place of an English one', async () => {
  expect(suggestWords('th', (await taught('thé')).state().words).slice(0, 2)).toEqual(['thé', 'the']);
});

it('removes one word for good, and leaves its neighbours', async () => {
  const test = await taught('Zoë Zoe zoo zoo');
  expect(await test.app.words.remove('Zoe')).toBe(true);
  expect([Object.keys(test.state().words).length, await storedCounts(test)]).toEqual([2, { Zoë: 1, zoo: 2 }]);
});

describe('the words of a backup', () => {
  const backup = Object.entries({ zoo: 1, Park: 4, García: 2 }).map(([word, count]) => ({
    word,
    count,
    lastUsed: '2026-01-01T00:00:00.000Z',
  }));

  it('lower and delete nothing, however often they are merged', async () => {
    const test = await taught('zoo zoo park dog');
    for (let times = 0; times < 2; times += 1) {
      expect(await test.app.words.merge(backup)).toBe(true);
      expect(await storedCounts(test)).toEqual({ zoo: 2, park: 4, dog: 1, García: 2 });
    }
  });

  it('say so when they cannot be saved', async () => {
    const test = await taught('dog');
    test.storage.setFault(FULL_DEVICE);
    expect([await test.app.words.merge(backup), await storedCounts(test)]).toEqual([false, { dog: 1 }]);
    expect(test.notice()).toMatch(/could not be read or saved/);
  });
});
