import { heard, launch, PLATFORMS, press, shown, type, unlock, wait } from '../phone/phone';

import { Paths } from 'expo-file-system';

import { audio } from '../phone/native/audio';
import { filesIn } from '../phone/native/disk';
import { pictures } from '../phone/native/pictures';

it.each(PLATFORMS)(
  'on %s a story is pasted, given photos and recorded straight through',
  async (platform) => {
    await unlock(await launch(platform));
    await press('set-arrows', 'slot-1');
    await type('story-title', 'The zoo');
    await type('story-label-1', 'x'.repeat(20_001));
    expect(shown('notice')).toHaveTextContent(/20,000/);
    await type('story-label-1', '- Guess what\n- I saw a lion');
    pictures.toPick = ['{"width":400,"height":300}', 'a shopping list', '{"width":500,"height":300}'];
    await press('add-photos', 'record-all');
    for (const seconds of [1, 3]) {
      await wait(seconds * 1000);
      await press('record-next');
    }
    await press('save');
    expect([audio.recorders.size, filesIn(Paths.cache)]).toEqual([0, []]);

    const { stories, images } = (await launch()).state.getState();
    const cells = Object.values(stories).flatMap(({ line }) => line.slice(0, 2));
    expect(cells.map(({ label, imageId }) => [label, images[imageId ?? '']?.width])).toEqual([
      ['Guess what', 400],
      ['I saw a lion', 500],
    ]);
    await press('set-arrows', 'slot-1', 'cell-1', 'next', 'cell-2');
    expect(audio.heard.map((ms) => Math.floor(ms / 1000))).toEqual([1, 3]);
    expect(heard()).toEqual(['The zoo']);
  },
);
