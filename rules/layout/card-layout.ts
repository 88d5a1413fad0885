import type { Size } from '@/types/geometry';

import { fitLabel, type LabelFit } from './label-fit';
import { clamp } from '@/rules/numbers';

export interface CardLayout {
  padding: number;
  /** The picture lies beside the label, not above it. */
  sideBySide: boolean;
  /** Null when there is no label, or no room for it. */
  label: (LabelFit & { text: string }) | null;
  picture: Size | null;
}

const SMALLEST_TEXT = 9;
/** A card with both sides below this shows its picture alone, or else its label's first letter. */
const TINY_CARD = 44;
const SMALL_CARD = 120;
/** From this width over height on, a picture and its label lie side by side. */
const WIDE_CARD = 2;

function contain(aspect: number, box: Size): Size {
  const height = Math.max(1, Math.floor(Math.min(box.height, box.width / aspect)));
  return { height, width: Math.floor(height * aspect) };
}

/** Shares a card out between picture and label. `zoom` gives the label more of it. */
export function layOutCard(
  card: Size,
  label: string,
  pictureAspect: number | null,
  zoom: number,
): CardLayout {
  const side = Math.min(card.width, card.height);
  const small = side < SMALL_CARD;
  const tiny = card.width < TINY_CARD || card.height < TINY_CARD / 2;
  const padding = Math.round(clamp(side * (small ? 0.05 : 0.07), 1, 32));
  const inner = { width: card.width - 2 * padding, height: card.height - 2 * padding };
  const mean = Math.sqrt(card.width * card.height);
  const growth = 1 + (zoom - 1) / 2;
  const fit = (text: string, box: Size, largest: number) =>
    text ? { ...fitLabel(text, box, SMALLEST_TEXT, largest * zoom), text } : null;
  const stacked = { padding, sideBySide: false };

  if (pictureAspect === null) {
    if (tiny) return { ...stacked, picture: null, label: fit([...label][0] ?? '', inner, side * 0.6) };
    const box = { ...inner, height: inner.height * (small ? 1 : Math.min(1, 0.8 * growth)) };
    return { ...stacked, picture: null, label: fit(label, box, Math.max(mean / 7, 16)) };
  }
  if (tiny || !label) return { ...stacked, picture: contain(pictureAspect, inner), label: null };

  const largest = Math.max(mean / 10, small ? 13 : 16);
  if (card.width >= WIDE_CARD * card.height) {
    const picture = contain(pictureAspect, { ...inner, width: (inner.width * 0.42) / growth });
    const box = { ...inner, width: inner.width - picture.width - padding };
    return { padding, sideBySide: true, picture, label: fit(label, box, largest) };
  }
  const fitted = fit(label, { ...inner, height: inner.height * Math.min(0.36 * growth, 0.7) }, largest);
  const room = inner.height - (fitted ? fitted.lines * fitted.lineHeight : 0) - padding / 2;
  return { ...stacked, picture: contain(pictureAspect, { ...inner, height: room }), label: fitted };
}
