import { pageShift } from '@/rules/layout/page-shift';
import { atOrigin, hasArea, overlapOf, shifted } from '@/rules/layout/rects';
import { stageLayout } from '@/rules/layout/stage-layout';
import { talkBarLayout } from '@/rules/layout/talk-bar-layout';
import { countTo } from '@/rules/numbers';
import type { Rect } from '@/types/geometry';
import { STYLES } from '@/types/story';

import { SCREENS, liesIn, metricsOf } from '../../support/screen-sizes';

/** The targets that are too small for a finger, lie outside their space or overlap another. */
const badTargets = (targets: Rect[], space: Rect) =>
  targets.filter(
    (target) =>
      Math.min(target.width, target.height) < 48 ||
      !liesIn(target, space) ||
      targets.some((other) => other !== target && hasArea(overlapOf(target, other))),
  );

describe.each(SCREENS)('on a $width×$height screen', (size) => {
  const metrics = metricsOf(size.width, size.height);

  it.each(STYLES)('the cards, arrows and peeks of %s are targets of their own', (style) => {
    for (const hasArrows of [style === 'arrows', true]) {
      const { columns, page, arrows, peeks } = stageLayout({
        ...metrics,
        ...size,
        style,
        hasArrows,
        hasFooter: true,
      });
      const cards = columns.map((column) => shifted(column, page.left, 0));
      expect(badTargets([...cards, ...Object.values({ ...arrows, ...peeks })], atOrigin(size))).toEqual([]);
    }
  });

  it('an arrow stays in its place when it turns compact', () => {
    const { arrows, compactArrows } = stageLayout({
      ...metrics,
      ...size,
      style: 'arrows',
      hasArrows: true,
      hasFooter: true,
    });
    for (const side of ['previous', 'next'] as const)
      expect(arrows && compactArrows && liesIn(compactArrows[side], arrows[side])).toBe(true);
  });

  it.each([0, 1, 3])('the talk bar holds its two tools and %i phrases', (phrases) => {
    const { bar, placeOf } = talkBarLayout(
      { width: size.width - 2 * metrics.gutter, height: 56 },
      metrics.target,
      2,
      phrases,
    );
    expect(badTargets(countTo(2 + phrases).map(placeOf), bar)).toEqual([]);
  });
});

it.each([
  ['keep still for a tremor', 20, true, 0],
  ['follow a drag', -124, true, -100],
  ['give only a little at the end of the story', 124, false, 30],
])('the pages %s', (_name, dx, hasPageBeyond, shift) => {
  expect(pageShift(dx, hasPageBeyond)).toBe(shift);
});
