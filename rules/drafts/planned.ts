import { linkTarget } from '@/rules/story/links';
import { findCell, findCellIn, isBlank } from '@/rules/story/story';
import { followPlan } from '@/rules/visibility/plans';
import type { MaskSettings } from '@/rules/visibility/visibility';
import type { Version } from '@/types/draft';
import type { Cell, Stories, Story } from '@/types/story';

const plannedStories = new WeakMap<Version, Story>();

/** The draft's story with the masks that it will be saved with, which a teaching plan may set. */
export function asPlanned(version: Version): Story {
  const story = plannedStories.get(version) ?? followPlan(version.base, version.story);
  plannedStories.set(version, story);
  return story;
}

export function joinsPlan(version: Version, cellId: string): boolean {
  const found = version.story.plan && findCell(asPlanned(version), cellId);
  const saved = findCell(version.base, cellId)?.cell;
  return !!found && !found.sidePage && !found.cell.outsidePlan && (!saved || isBlank(saved));
}

/** Whether a cell of the draft links to a page that exists, but that the communicator cannot be taken to. */
export function isLinkClosed(
  version: Version,
  cell: Cell,
  saved: Stories,
  maskSettings: MaskSettings,
): boolean {
  if (cell.linkCellId === null) return false;
  const story = asPlanned(version);
  const stories = { ...saved, [story.id]: story };
  return !!findCellIn(stories, cell.linkCellId) && !linkTarget(stories, story, cell, maskSettings);
}
