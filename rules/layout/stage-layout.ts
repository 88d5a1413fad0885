import { RING_ROOM, SHORT_SCREEN, SPACE, WIDE_SCREEN } from '@/constants/theme';
import { clamp, countTo } from '@/rules/numbers';
import type { Rect, Size } from '@/types/geometry';
import type { Style } from '@/types/story';

import type { Room } from './magnify';
import { atOrigin, centredIn, fromEdges, inset, shifted } from './rects';

/** The stage is the safe area, header included, less the edit panel and the talk bar. */
export interface StageNeeds extends Size {
  style: Style;
  hasArrows: boolean;
  hasFooter: boolean;
  landscape: boolean;
  target: number;
  gutter: number;
  headerHeight: number;
}

type Sides = { previous: Rect; next: Rect };

export interface StageLayout extends Size {
  /** The page in view. Its neighbours lie against its sides. */
  page: Rect;
  /** `columns` and `room` are measured from the page's corner, and all else from the stage's. */
  columns: Rect[];
  room: Room;
  arrows: Sides | null;
  /** The arrows while a card is magnified under them. */
  compactArrows: Sides | null;
  /** Where the neighbouring cards show. */
  peeks: Sides | null;
  /** A short screen has no height to spare, so there the footer's parts go into the header. */
  footer: 'below' | 'in-header' | null;
}

const TALLEST_CARD = 1.9;
const WIDEST_ARROW = 120;
const WIDE_COLUMNS = 3;
/** The share of a narrow screen that a Swipe column takes, leaving its neighbours to peek in. */
const NARROW_COLUMN = 0.8;

export function stageLayout(needs: StageNeeds): StageLayout {
  const { width, height, style, hasArrows, hasFooter, landscape, target, gutter, headerHeight } = needs;
  const bothSides = (previous: Rect): Sides => ({
    previous,
    next: { ...previous, left: width - previous.left - previous.width },
  });

  const footer = !hasFooter ? null : landscape && height < SHORT_SCREEN ? 'in-header' : 'below';
  const footerHeight = footer === 'below' ? target + gutter : 0;
  const columnCount = style === 'swipe' && width >= WIDE_SCREEN ? WIDE_COLUMNS : 1;
  const arrowWidth = Math.round(clamp(width * (columnCount > 1 ? 0.08 : 0.12), target, WIDEST_ARROW));
  const hasPeeks = style === 'swipe' && columnCount === 1 && !hasArrows;
  const pageLeft = hasPeeks ? Math.round(Math.max((width * (1 - NARROW_COLUMN)) / 2, target - RING_ROOM)) : 0;
  const margin = hasArrows ? gutter + arrowWidth + gutter : hasPeeks ? pageLeft + RING_ROOM : gutter;

  const space = fromEdges(
    margin,
    headerHeight,
    width - margin,
    height - Math.max(footerHeight + RING_ROOM, gutter),
  );
  const cardWidth = (space.width - (columnCount - 1) * SPACE.l) / columnCount;
  const cardHeight = style === 'pages' ? space.height : Math.min(space.height, cardWidth * TALLEST_CARD);
  const cards = centredIn({ width: space.width, height: cardHeight }, space);

  const arrow = { ...cards, left: gutter, width: arrowWidth };
  const button = { width: target, height: target };
  const compactArrows = hasArrows ? bothSides(centredIn(button, arrow)) : null;
  const corners = (top: number) => Object.values(bothSides({ ...button, left: gutter, top }));
  // Back and Next, beside the lock.
  const inHeader = fromEdges(width - gutter - 3 * target - 2 * SPACE.s, gutter, width, gutter + target);
  const controls = [
    ...corners(gutter),
    ...(footer === 'below' ? corners(height - footerHeight) : footer ? [inHeader] : []),
    ...Object.values(compactArrows ?? {}),
  ];

  const onPage = (rect: Rect) => shifted(rect, -pageLeft, 0);
  return {
    width,
    height,
    page: fromEdges(pageLeft, 0, width - pageLeft, height),
    columns: countTo(columnCount).map((column) =>
      onPage({ ...cards, left: cards.left + column * (cardWidth + SPACE.l), width: cardWidth }),
    ),
    room: {
      limit: onPage(inset(atOrigin(needs), RING_ROOM)),
      controls: controls.map((control) => onPage(inset(control, -SPACE.xs))),
    },
    arrows: hasArrows ? bothSides(arrow) : null,
    compactArrows,
    footer,
    peeks: hasPeeks ? bothSides({ ...cards, left: 0, width: margin }) : null,
  };
}
