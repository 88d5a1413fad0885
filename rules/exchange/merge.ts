import { everyCell } from '@/rules/story/story';
import { freeSlots, patched } from '@/rules/story/story-edits';
import type { Content, EditContext } from '@/types/content';
import type { Parcel } from '@/types/exchange';
import type { Settings } from '@/types/settings';
import { STYLES, type ImageAsset, type Stories, type Story } from '@/types/story';

import { withoutBin } from './parcels';
import { withIds, withSortedPages } from './story-mapping';
import { findTwins } from './twins';

export interface Merge {
  /** The stories that this was worked out for. */
  among: Stories;
  /** The stories to add, or to bring back from the bin, as they will be. */
  arrived: Story[];
  /** The stories here that are the same as the file's. A backup skips those. */
  identical: Story[];
  /** How many are here in another version, which stays. */
  differing: number;
  /** How many found no slot, and went to the bin. */
  unseated: number;
}

const cellIdsOf = (story: Story) => everyCell(story).map(({ id }) => id);
const idsOf = (story: Story) => [
  `story ${story.id}`,
  ...[...story.sidePages, ...story.binnedPages].map(({ id }) => `page ${id}`),
  ...cellIdsOf(story).map((id) => `cell ${id}`),
];

/**
 * A story keeps its ids where they are free, so that links from stories that come in other files find it.
 * Otherwise it gets new ones, and the file's links follow it, or follow a skipped story to its twin.
 */
function identified(
  incoming: Story[],
  twins: Map<Story, Story>,
  here: Story[],
  context: EditContext,
): Story[] {
  const taken = new Set(here.flatMap(idsOf));
  const claim = (id: string) => /^\w+ [\w-]{1,64}$/.test(id) && !taken.has(id) && taken.add(id);
  const plans = incoming.map((story) => {
    const twin = twins.get(story);
    // A story that could not be read may hold any id.
    const keepsIds =
      !twin && context.reservedSlots.length === 0 && !(story.id in {}) && idsOf(story).every(claim);
    const own = (id: string) => (keepsIds ? id : context.newId());
    const before = cellIdsOf(story);
    const cells = twin ? cellIdsOf(twin) : before.map(own);
    return { story, own, cells, targets: new Map(before.map((id, at) => [id, cells[at]])) };
  });
  const anywhere = new Map(plans.flatMap(({ targets }) => [...targets]));
  return plans
    .filter(({ story }) => !twins.has(story))
    .map(({ story, own, cells, targets }) =>
      withSortedPages(
        withIds(story, { own, cells, target: (id) => targets.get(id) ?? anywhere.get(id) ?? id }),
      ),
    );
}

/** Those whose own slot is free sit down first, so that none of the others takes it. */
function seatedAll(stories: Stories, arriving: Story[], context: EditContext): Story[] {
  const free = new Map(STYLES.map((style) => [style, new Set(freeSlots(stories, style, context))]));
  const displaced = arriving.filter(
    (story) => !story.deletedAt && !free.get(story.style)?.delete(story.slotIndex),
  );
  return arriving.map((story) => {
    if (!displaced.includes(story)) return story;
    const [slotIndex] = free.get(story.style) ?? [];
    if (slotIndex === undefined) return { ...story, deletedAt: context.now };
    free.get(story.style)?.delete(slotIndex);
    return { ...story, slotIndex };
  });
}

/** The settings of a file that differ. Consent to the cloud backup is given on each device, and never travels. */
export function differingSettings(here: Settings, { settings }: Parcel): Partial<Settings> {
  const differs = ([name, value]: [string, unknown]) =>
    name !== 'cloudBackup' && JSON.stringify(value) !== JSON.stringify(here[name as keyof Settings]);
  return Object.fromEntries(Object.entries(settings ?? {}).filter(differs));
}

function withAll<Item extends { id: string }>(record: Readonly<Record<string, Item>>, items: Item[]) {
  return items.length > 0
    ? { ...record, ...Object.fromEntries(items.map((item) => [item.id, item])) }
    : record;
}

export const withArrivals = (content: Content, arrived: Story[], images: ImageAsset[]) =>
  patched(content, {
    stories: withAll(content.stories, arrived),
    images: withAll(
      content.images,
      images.filter(({ id }) => !content.images[id]),
    ),
  });

/** What becomes of a file's stories. None that is here is deleted or changed, but that a twin may leave the bin. */
export function merge(stories: Stories, parcel: Parcel, context: EditContext): Merge {
  const here = Object.values(stories);
  const isBackup = parcel.kind === 'backup';
  const allTwins = [...findTwins(isBackup ? here : here.map(withoutBin), parcel.stories)];
  const revived = allTwins.flatMap(([story, twin]) =>
    twin.deletedAt && !story.deletedAt ? [{ ...twin, ...stories[twin.id], deletedAt: null }] : [],
  );
  // One story that is asked for again is added as a copy.
  const twins = new Map(allTwins.filter(([, twin]) => isBackup || twin.deletedAt));
  const wanted = [...revived, ...identified(parcel.stories, twins, here, context)];
  const seated = seatedAll(stories, wanted, context);
  // A twin that finds no slot stays in the bin as it is.
  const arrived = seated.filter((story, index) => index >= revived.length || !story.deletedAt);

  const paired = new Set(allTwins.map(([story]) => story));
  const stayedInBin = seated.length - arrived.length;
  return {
    among: stories,
    arrived,
    identical: allTwins.flatMap(([, twin]) => (arrived.some(({ id }) => id === twin.id) ? [] : twin)),
    differing: parcel.stories.filter((story) => !paired.has(story) && here.some(({ id }) => id === story.id))
      .length,
    unseated:
      seated.filter((story, index) => story.deletedAt && !wanted[index]?.deletedAt).length - stayedInBin,
  };
}
