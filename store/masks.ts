import { SHOW_EVERYTHING_MS } from '@/constants/limits';
import { t } from '@/locales';
import { isWithin } from '@/rules/numbers';
import { findCell } from '@/rules/story/story';
import { maskCells, masked, masksChanged } from '@/rules/visibility/masking';
import { endPlan, includeInPlan, startPlan, stepPlan } from '@/rules/visibility/plans';
import type { Mask, PlanKind, Story } from '@/types/story';

import { watch, type Core } from './app-state';
import type { Edits } from './edits';
import type { Overlays } from './overlays';
import { createTimer } from './timer';

interface Needs extends Core {
  edits: Edits;
  overlays: Overlays;
}

/** "Show everything for now" ends by itself, so that a lesson's masks are never forgotten for good. */
function createShowEverything({ state, services: { clock }, overlays }: Needs) {
  const timer = createTimer(clock);
  let since = 0;

  function set(showEverything: boolean) {
    since = clock.now();
    if (showEverything) timer.start(SHOW_EVERYTHING_MS, () => set(false));
    else timer.stop();
    state.setState({ showEverything });
  }

  // A sleeping device runs no timer.
  watch(
    state,
    (now) => now.inBackground,
    () => isWithin(clock.now(), since, SHOW_EVERYTHING_MS) || set(false),
  );
  watch(
    state,
    (now) => now.stories,
    (stories, before) => {
      if (!state.getState().showEverything || !masksChanged(before, stories)) return;
      set(false);
      overlays.notify(t('visibility.showEverythingEnded'));
    },
  );
  return set;
}

/** What follows from hiding these cells that the editor cannot see. */
function hidingNotice(story: Story, cellIds: string[]): string {
  const cells = cellIds.flatMap((id) => findCell(story, id)?.cell ?? []);
  const count = cells.filter(({ outsidePlan }) => outsidePlan).length;
  const holdsCover = cells.some(({ imageId }) => imageId !== null && imageId === story.coverImageId);
  return [count > 0 && t('plan.passesOver', { count }), holdsCover && t('visibility.stillCover')]
    .filter(Boolean)
    .join(' ');
}

/** The edits that show, dim and hide, by hand or by a teaching plan. */
export function createMasks(needs: Needs) {
  const { editStory } = needs.edits;
  return {
    setShowEverything: createShowEverything(needs),

    async maskCells(storyId: string, cellIds: string[], change: Partial<Mask>) {
      const story = await editStory('visibility', storyId, (before) => maskCells(before, cellIds, change));
      const notice = story && change.visibility === 'hidden' && hidingNotice(story, cellIds);
      if (notice) needs.overlays.notify(notice);
      return story;
    },
    maskSlot: (storyId: string, change: Partial<Mask>) =>
      editStory('visibility', storyId, (story) => masked(story, change)),

    startPlan: (storyId: string, kind: PlanKind, includeHidden = false) =>
      editStory('startPlan', storyId, (story) => startPlan(story, kind, includeHidden)),
    stepPlan: (storyId: string, direction: 1 | -1) =>
      editStory('planStep', storyId, (story) => stepPlan(story, direction)),
    includeInPlan: (storyId: string) => editStory('planStep', storyId, includeInPlan),
    endPlan: (storyId: string) => editStory('endPlan', storyId, endPlan),
  };
}
