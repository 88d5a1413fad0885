import { countTo } from '@/rules/numbers';
import { endPlan, includeInPlan, startPlan, stepCount, stepPlan } from '@/rules/visibility/plans';
import { PLAN_KINDS, type PlanKind } from '@/types/story';

import { masksOf } from '../../support/masks';
import { makeStory } from '../../support/stories';

const storyOf = (count: number) =>
  makeStory('arrows', {
    cells: Object.fromEntries(
      countTo(8).flatMap((index) => (index < count ? [] : [[index + 1, { label: '' }]])),
    ),
    more: countTo(count - 8).map(() => ({ label: 'More' })),
  });

const EXPECTED: Record<PlanKind, (step: number, count: number) => string> = {
  grow: (step, count) => 'S'.repeat(step).padEnd(count, 'H'),
  finish: (step, count) => 'S'.repeat(step).padStart(count, 'x'),
  fade: (step, count) => '74'.padEnd(step, '1').slice(0, step).padStart(count, 'S').slice(-count),
};

describe.each(PLAN_KINDS)('the plan %s', (kind) => {
  it.each([1, 3, 8, 11])('gives each step’s masks to %i cells, forwards and back', (count) => {
    const total = kind === 'fade' ? count + 2 : count;
    const original = storyOf(count);
    let story = startPlan(original, kind, false);
    expect([stepCount(kind, story), stepPlan(story, -1)]).toEqual([total, story]);
    for (let step = 1; step <= total; step += 1) {
      expect(masksOf(story)).toBe(EXPECTED[kind](step, count).padEnd(8, '.'));
      const next = stepPlan(story, 1);
      expect(step < total ? stepPlan(next, -1) : next).toEqual(story);
      story = next;
    }
    expect(endPlan(story)).toEqual(original);
  });
});

it('Fade takes three cells down a level at a time', () => {
  let story = startPlan(storyOf(3), 'fade', false);
  for (const masks of ['SS7', 'S74', '741', '411', '111']) {
    expect(masksOf(story)).toBe(`${masks}.....`);
    story = stepPlan(story, 1);
  }
});

it('a plan passes over cells that are hidden when it starts, unless they are included', () => {
  const story = makeStory('pages', { cells: { 3: { label: '' }, 8: { visibility: 'hidden' } } });
  const started = startPlan(story, 'finish', false);
  expect([started, endPlan(started)].map(masksOf)).toEqual(['xx.xxxSH', 'SS.SSSSH']);
  expect([startPlan(story, 'finish', true), includeInPlan(started)].map(masksOf)).toEqual([
    'xx.xxxxS',
    'xx.xxxxS',
  ]);
});

it('a new plan covers the cells that the plan before had hidden', () => {
  expect(masksOf(startPlan(startPlan(storyOf(8), 'grow', false), 'fade', false))).toBe('SSSSSSS7');
});
