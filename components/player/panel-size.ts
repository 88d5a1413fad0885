import { CELLS_PER_STORY } from '@/constants/limits';
import { SPACE, WIDE_SCREEN } from '@/constants/theme';
import type { Metrics } from '@/hooks/use-metrics';
import { clamp } from '@/rules/numbers';

/** The share of the screen that the panel may take: beside the cell, and below it. */
const SHARE = { beside: 0.45, below: 0.56 };

/** The editor's panel takes its room from the cell's area, and gives all that its rows leave to the thumbnails. */
export function editPanelSize({ body, landscape, target, gutter, scale }: Metrics) {
  const width = landscape ? clamp(Math.round(body.width * SHARE.beside), 290, 560) : body.width;
  const room = landscape ? body.height : body.height * SHARE.below;
  const isCramped = room < 400;
  const gap = isCramped ? SPACE.xs : SPACE.s;
  const padding = gutter + (isCramped ? 0 : SPACE.xs);
  const headingHeight = Math.round(20 * scale);
  const toolsInOneRow = width >= WIDE_SCREEN;
  const columns = landscape && room > WIDE_SCREEN ? 3 : CELLS_PER_STORY / 2;
  const rows = Math.ceil(CELLS_PER_STORY / columns);
  // The strip keeps a margin for its rings and marks.
  const fixed = 2 * padding + headingHeight + gap + (toolsInOneRow ? 3 : 4) * (target + gap) + rows * SPACE.s;
  const tileHeight = Math.floor(clamp((room - fixed) / rows, target, width / columns));
  const height = landscape ? body.height : fixed + rows * tileHeight;
  return { width, height, gap, padding, headingHeight, toolsInOneRow, columns, tileHeight };
}
