import type { Ref } from 'react';

import type { StageLayout } from '@/rules/layout/stage-layout';

/** Each takes the offset of the first page from the place of the page in view. */
export interface TrackHandle {
  /** Under a finger. */
  follow(offset: number): void;
  /** To where the pages will rest. */
  slide(offset: number, ms: number): void;
}

/** A track lays the pages side by side and moves them when told. It decides nothing. */
export interface TrackProps {
  ref: Ref<TrackHandle>;
  stage: StageLayout;
  count: number;
  index: number;
  /** How many pages to keep on each side of the one in view. */
  reach: number;
}

export function pagesInReach({ count, index, reach }: Pick<TrackProps, 'count' | 'index' | 'reach'>) {
  const first = Math.max(index - reach, 0);
  return Array.from({ length: Math.min(index + reach + 1, count) - first }, (_, step) => first + step);
}
