import { CELLS_PER_STORY } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { Metrics } from '@/hooks/use-metrics';
import { clamp } from '@/rules/numbers';

const CONTROL_ROWS = 3;

/** The editor's panel lies beside the cell or below it, and takes its room from the cell's area. */
export function editPanelSize({ body, landscape, target, gutter }: Metrics) {
  const width = landscape ? clamp(body.width * 0.42, 290, 420) : body.width;
  const padding = gutter + SPACE.xs;
  const inner = width - 2 * padding;
  const columns = inner >= 560 ? CELLS_PER_STORY : CELLS_PER_STORY / 2;
  const thumbnailWidth = Math.floor((inner - (columns - 1) * SPACE.s) / columns);
  const roomy = body.height > (landscape ? 600 : 660);
  const thumbnail = {
    width: thumbnailWidth,
    height: roomy ? Math.max(target, thumbnailWidth * (landscape ? 1.3 : 0.8)) : target,
  };
  const rows = (CELLS_PER_STORY / columns) * (thumbnail.height + SPACE.s) + CONTROL_ROWS * (target + SPACE.s);
  return { width, height: landscape ? body.height : rows - SPACE.s + 2 * padding, padding, thumbnail };
}
