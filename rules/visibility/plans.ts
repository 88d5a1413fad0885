import { clamp } from '@/rules/numbers';
import { UNMASKED, findCell, isBlank } from '@/rules/story/story';
import { mapCells, patched } from '@/rules/story/story-edits';
import type { Cell, Mask, Plan, PlanKind, Story } from '@/types/story';

import { sameMask } from './masking';

const FADE_LEVELS = [0.7, 0.4, 0.1];

/** The mask that a step gives to the cell at `index`, of the `count` that the plan covers. */
export function maskAt({ kind, step }: Plan, index: number, count: number): Mask {
  const fromEnd = count - 1 - index;
  if (kind === 'grow') return index < step ? UNMASKED : { ...UNMASKED, visibility: 'hidden' };
  if (kind === 'finish')
    return fromEnd < step ? UNMASKED : { ...UNMASKED, visibility: 'dimmed', dimmedActive: false };
  const dimOpacity = FADE_LEVELS[Math.min(step - fromEnd, FADE_LEVELS.length) - 1];
  return dimOpacity ? { visibility: 'dimmed', dimOpacity, dimmedActive: true } : UNMASKED;
}

export const coveredCells = (story: Story) =>
  story.line.filter((cell) => !isBlank(cell) && !cell.outsidePlan);

/** Fade runs on until its first cell is at the last level too. */
export const stepCount = (kind: PlanKind, story: Story) =>
  Math.max(1, coveredCells(story).length) + (kind === 'fade' ? FADE_LEVELS.length - 1 : 0);

function plannedMasks(story: Story, plan: Plan): Map<string, Mask> {
  const covered = coveredCells(story);
  return new Map(covered.map(({ id }, index) => [id, maskAt(plan, index, covered.length)]));
}

/** Gives the covered cells a step's masks, but for those that are `spared`. */
function withPlan(story: Story, wanted: Plan, spared: (cell: Cell) => boolean = () => false): Story {
  const plan = patched(wanted, { step: clamp(wanted.step, 1, stepCount(wanted.kind, story)) });
  const masks = plannedMasks(story, plan);
  return mapCells(patched(story, { plan }), (cell) =>
    spared(cell) ? cell : patched<Cell>(cell, masks.get(cell.id) ?? {}),
  );
}

/** Shows the cells that the plan covered. */
export function endPlan(story: Story): Story {
  if (!story.plan) return story;
  const covered = new Set(coveredCells(story));
  return mapCells({ ...story, plan: null }, (cell) =>
    patched<Cell>(cell, covered.has(cell) ? UNMASKED : { outsidePlan: false }),
  );
}

/** The cells that a plan started now would pass over: those hidden by hand, and not by an earlier plan. */
export const hiddenByHand = (story: Story) =>
  endPlan(story).line.filter((cell) => !isBlank(cell) && cell.visibility === 'hidden');

export function startPlan(story: Story, kind: PlanKind, includeHidden: boolean): Story {
  const passedOver = new Set(includeHidden ? [] : hiddenByHand(story).map(({ id }) => id));
  const marked = mapCells(endPlan(story), (cell) => patched(cell, { outsidePlan: passedOver.has(cell.id) }));
  return withPlan(marked, { kind, step: 1 });
}

export function stepPlan(story: Story, direction: 1 | -1): Story {
  const { plan } = story;
  const step = (plan?.step ?? 0) + direction;
  return plan && step >= 1 && step <= stepCount(plan.kind, story)
    ? withPlan(story, { ...plan, step })
    : story;
}

/** Brings the cells that a running plan passes over into it, at its present step. */
export function includeInPlan(story: Story): Story {
  if (!story.plan) return story;
  return withPlan(
    mapCells(story, (cell) => patched(cell, { outsidePlan: false })),
    story.plan,
  );
}

/**
 * Keeps a plan true through any other edit. A cell hidden by hand leaves it, and one that is new or shown
 * again joins it. A mask set by hand lasts until the next step, and the others follow the line as it now is.
 */
export function followPlan(before: Story, after: Story): Story {
  const { plan } = after;
  if (!plan || plan !== before.plan) return after;
  const plannedBefore = plannedMasks(before, plan);
  const plannedNow = plannedMasks(after, plan);
  const earlierOf = ({ id }: Cell) => {
    const found = findCell(before, id);
    return found && !found.sidePage && !isBlank(found.cell) ? found.cell : undefined;
  };

  const sorted = mapCells(after, (cell) => {
    if (cell.visibility !== 'hidden') return patched(cell, { outsidePlan: false });
    if (!plannedNow.has(cell.id)) return cell;
    const otherwise = earlierOf(cell) ?? plannedNow.get(cell.id);
    return patched(cell, { outsidePlan: otherwise?.visibility !== 'hidden' });
  });
  // A change of masks alone must touch no other cell.
  const usedIds = ({ line }: Story) => line.flatMap((cell) => (isBlank(cell) ? [] : cell.id)).join();
  if (usedIds(before) === usedIds(after)) return withPlan(sorted, plan, () => true);
  const isSetByHand = (cell: Cell) => {
    const planned = plannedBefore.get(cell.id);
    return planned ? !sameMask(cell, planned) : !!earlierOf(cell) || cell.visibility === 'dimmed';
  };
  return withPlan(sorted, plan, isSetByHand);
}
