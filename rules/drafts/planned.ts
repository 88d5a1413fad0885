import { findCell, isBlank } from '@/rules/story/story';
import { followPlan } from '@/rules/visibility/plans';
import type { Version } from '@/types/draft';
import type { Story } from '@/types/story';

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
