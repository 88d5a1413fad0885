import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { SPACE, TABLET, TARGET_SIZE } from '@/constants/theme';
import type { Size } from '@/types/geometry';

export interface Metrics {
  window: Size;
  insets: EdgeInsets;
  landscape: boolean;
  /** Type and targets grow by this on a tablet. */
  scale: number;
  target: number;
  /** The space kept at the screen's edges. */
  gutter: number;
  headerHeight: number;
  /** What a screen has below its header, inside the safe area. */
  body: Size;
}

export function metricsFor(window: Size, insets: EdgeInsets): Metrics {
  const isTablet = Math.min(window.width, window.height) >= TABLET.shortSide;
  const scale = isTablet ? TABLET.scale : 1;
  const target = Math.round(TARGET_SIZE * scale);
  const gutter = isTablet ? SPACE.l : SPACE.s;
  const headerHeight = target + 2 * gutter;
  const body = {
    width: window.width - insets.left - insets.right,
    height: window.height - insets.top - insets.bottom - headerHeight,
  };
  return {
    window,
    insets,
    landscape: window.width > window.height,
    scale,
    target,
    gutter,
    headerHeight,
    body,
  };
}

export const MetricsContext = createContext(
  metricsFor({ width: 0, height: 0 }, { top: 0, right: 0, bottom: 0, left: 0 }),
);

/** The one place that sizes things for phone and tablet. */
export const useMetrics = () => use(MetricsContext);
