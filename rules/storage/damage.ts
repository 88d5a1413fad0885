import * as v from 'valibot';

import { slotsOf } from '@/rules/story/story';
import type { SlotAddress } from '@/types/story';

import { ofKind, type Assembly } from './assembly';
import { slotSchema, storyRecordName } from './record-schema';
import type { Version } from './versions';

/** One thing that was saved and could not be read. */
export interface Damage {
  /** The same at every launch. */
  id: string;
  /** Where a story that could not be read lies, if that is known. */
  slot?: SlotAddress;
}

/** Release 1 kept a story's slot only in the story's record, but near its start, which often survives. */
function slotInRemains(value: string): SlotAddress | undefined {
  const slot = {
    style: /"style":"(\w+)"/.exec(value)?.[1],
    slotIndex: Number(/"slotIndex":(\d+),/.exec(value)?.[1]),
  };
  const isBinned = /"deletedAt":(.)/.exec(value)?.[1] === '"';
  return !isBinned && v.is(slotSchema, slot) ? slot : undefined;
}

/** The unreadable records, and those that the rest show to be missing. A story counts once, with all its pieces. */
export function damageOf({ content, storyRecords, incomplete }: Assembly, unreadable: Version[]): Damage[] {
  const byName = new Map<string, Damage>(
    unreadable.map(({ name, revision, value }) => [
      name,
      { id: `${name}-${revision}`, slot: slotInRemains(value) },
    ]),
  );
  for (const [storyId, records] of storyRecords) {
    const name = storyRecordName(storyId);
    const story = content.stories[storyId];
    if (!story) {
      const known = byName.get(name) ?? { id: name };
      byName.set(name, { ...known, slot: ofKind([...records.values()], 'slot')[0]?.slot ?? known.slot });
    } else if (incomplete.has(storyId) && !unreadable.some((each) => each.name.includes(storyId))) {
      byName.set(name, { id: `${name}-${Date.parse(story.updatedAt)}` });
    }
  }
  const looksEmpty = ({ style, slotIndex }: SlotAddress) => !slotsOf(content.stories, style)[slotIndex];
  return [...byName.values()].map(({ id, slot }) => (slot && looksEmpty(slot) ? { id, slot } : { id }));
}
