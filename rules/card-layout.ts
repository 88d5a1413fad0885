import type { Size } from '@/types/geometry';

import { fitLabel, type LabelFit } from './label-fit';
import { clamp } from './numbers';

export interface CardLayout {
  padding: number;
  /** Null when there is no label, or no room for it. */
  label: (LabelFit & { text: string }) | null;
  picture: Size | null;
}

const SMALLEST_TEXT = 9;
/** Below this a card shows its picture alone, or else its label's first letter. */
const TINY_CARD = 40;

/** Shares a card out between picture and label. `zoom` gives the label more of it. */
export function layOutCard(
  card: Size,
  label: string,
  pictureAspect: number | null,
  zoom: number,
): CardLayout {
  const side = Math.min(card.width, card.height);
  const padding = Math.round(clamp(side * (side < 120 ? 0.05 : 0.07), 1, 32));
  const inner = { width: card.width - 2 * padding, height: card.height - 2 * padding };
  const pictured = pictureAspect !== null;
  const tiny = side < TINY_CARD;
  const text = !tiny ? label : pictured ? '' : ([...label][0] ?? '');

  const mean = Math.sqrt(card.width * card.height);
  const largest = tiny ? side * 0.6 : Math.max(mean / (pictured ? 10 : 7), pictured ? 12 : 16) * zoom;
  const share = Math.min(1, (pictured ? 0.36 : 0.8) * (1 + (zoom - 1) / 2));
  const box = {
    width: inner.width,
    height: inner.height * (pictured ? Math.min(share, 0.7) : side < 120 ? 1 : share),
  };
  const fit = text ? { ...fitLabel(text, box, SMALLEST_TEXT, largest), text } : null;
  if (!pictured) return { padding, label: fit, picture: null };

  const room = inner.height - (fit ? fit.lines * fit.lineHeight + padding / 2 : 0);
  const height = Math.max(1, Math.floor(Math.min(room, inner.width / pictureAspect)));
  return { padding, label: fit, picture: { height, width: Math.floor(height * pictureAspect) } };
}
