import * as v from 'valibot';

import { everyCell } from '@/rules/story/story';
import { storySchema, type Story } from '@/types/story';

import { withIds } from './story-mapping';

/** All that a story holds, without its ids, dates and slot, and without where its links to other stories lead. */
function likenessOf(story: Story): string {
  const cells = everyCell(story);
  const places = new Map(cells.map(({ id }, index) => [id, String(index)]));
  const plain = withIds(story, {
    own: () => '',
    cells: cells.map(() => ''),
    target: (id) => places.get(id) ?? '',
  });
  const unplaced = { ...plain, slotIndex: 0, createdAt: '', updatedAt: '', deletedAt: null };
  // The schema puts the fields in one order.
  return JSON.stringify(v.safeParse(storySchema, unplaced).output);
}

/** Pairs each incoming story with an identical one of the device's, if there is one. None is paired twice. */
export function findTwins(here: Story[], incoming: Story[]): Map<Story, Story> {
  const twins = new Map<Story, Story>();
  if (here.length === 0) return twins;

  const likenesses = new Map<string, number>();
  const groups = new Map<Story, number>();
  for (const story of [...here, ...incoming]) {
    const likeness = likenessOf(story);
    const group = likenesses.get(likeness) ?? likenesses.size;
    likenesses.set(likeness, group);
    groups.set(story, group);
  }

  const placesIn = (stories: Story[]) =>
    new Map(
      stories.flatMap((story) => everyCell(story).map(({ id }, at) => [id, `${groups.get(story)} ${at}`])),
    );
  const [placesHere, placesInFile] = [placesIn(here), placesIn(incoming)];
  const linksOf = (story: Story) => everyCell(story).flatMap(({ linkCellId }) => linkCellId ?? []);

  /** Each link leads to the same cell, or to the same place in an identical story. */
  function linksAgree(story: Story, twin: Story) {
    const theirs = linksOf(twin);
    return linksOf(story).every(
      (id, at) =>
        id === theirs[at] ||
        (placesInFile.has(id) && placesInFile.get(id) === placesHere.get(theirs[at] ?? '')),
    );
  }

  const unpaired = new Set(here);
  const preferences: ((story: Story, twin: Story) => boolean)[] = [
    (story, twin) => story.id === twin.id,
    (story, twin) => !story.deletedAt === !twin.deletedAt,
    () => true,
  ];
  for (const suits of preferences) {
    for (const story of incoming.filter((each) => !twins.has(each))) {
      const twin = [...unpaired].find(
        (each) => groups.get(each) === groups.get(story) && suits(story, each) && linksAgree(story, each),
      );
      if (!twin) continue;
      twins.set(story, twin);
      unpaired.delete(twin);
    }
  }
  return twins;
}
