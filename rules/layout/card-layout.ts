import { LABEL, LARGE_CARD, SPACE } from '@/constants/theme';
import { clamp } from '@/rules/numbers';
import type { Rect, Size } from '@/types/geometry';

import { fitLabel, labelSize, measureLabel, type LabelFit } from './label-fit';
import { atOrigin, bottomOf, centredIn, contain, inset, rightOf } from './rects';
import { initialOf } from './text-width';

export interface CardContent {
  label: string;
  /** Width over height. Null without a picture. */
  pictureAspect: number | null;
}

/** Where a card's parts lie, from its top left corner. Each is null when it is absent, or has no room. */
export interface CardLayout {
  label: (LabelFit & Rect) | null;
  picture: Rect | null;
}

/** A card narrower than this shows its picture alone, or else its label's first letter. */
const TINY_CARD = 44;
const SMALL_CARD = 120;
/** From this width over height on, a picture of any shape and its label lie side by side. */
const WIDE_CARD = 2;

const shortSide = ({ width, height }: Size) => Math.min(width, height);

/** The space at a card's edges, and between its picture and its label. */
export const cardPadding = (card: Size) => Math.floor(clamp(shortSide(card) / 28, 1, SPACE.l));

/** A picture with its label below it or beside it, centred in a box as one. */
export function pairUp(picture: Size, label: Size, box: Rect, gap: number, sideBySide: boolean) {
  const both = centredIn(
    { width: picture.width + gap + label.width, height: picture.height + gap + label.height },
    box,
  );
  const [first, second] = [centredIn(picture, box), centredIn(label, box)];
  return sideBySide
    ? { picture: { ...first, left: both.left }, label: { ...second, left: rightOf(both) - label.width } }
    : { picture: { ...first, top: both.top }, label: { ...second, top: bottomOf(both) - label.height } };
}

function labelAlone(text: string, box: Rect, largest: number): CardLayout {
  const fit = text ? fitLabel(measureLabel(text), box, largest) : null;
  return { picture: null, label: fit && { ...fit, ...centredIn(labelSize(fit), box) } };
}

/** Shares a card out between picture and label. The picture gets all that the label does not need. */
export function layOutCard(card: Size, { label, pictureAspect }: CardContent): CardLayout {
  const side = shortSide(card);
  const small = side < SMALL_CARD;
  const tiny = card.width < TINY_CARD || card.height < TINY_CARD / 2;
  const padding = cardPadding(card);
  const inner = inset(atOrigin(card), padding);
  const mean = Math.sqrt(card.width * card.height);

  if (pictureAspect === null) {
    if (tiny) return labelAlone(initialOf(label), inner, side * 0.6);
    return labelAlone(label, small ? inner : inset(inner, padding), Math.max(mean / 7, 16));
  }
  if (tiny || !label) return { picture: centredIn(contain(pictureAspect, inner), inner), label: null };

  const fullPicture = contain(pictureAspect, inner);
  const leavesHalf = side >= LARGE_CARD && fullPicture.width <= inner.width * 0.53;
  const sideBySide = leavesHalf || card.width >= WIDE_CARD * card.height;
  const gap = sideBySide ? padding : padding / 2;
  // The smaller the card, the more of it a label needs in order to be read.
  const share = sideBySide ? (small ? 0.6 : 0.45) : clamp(48 / inner.height, 0.22, 0.6);
  const labelBox = sideBySide
    ? { ...inner, width: Math.max(inner.width * share, inner.width - fullPicture.width - gap) }
    : {
        ...inner,
        height: Math.max(
          inner.height * share,
          Math.min(inner.height * 0.4, inner.height - fullPicture.height - gap),
        ),
      };
  const fit = fitLabel(
    measureLabel(label),
    labelBox,
    clamp(mean / 11, small ? 14 : 16, LABEL.largestCaption),
  );
  const text = labelSize(fit);
  const pictureBox = sideBySide
    ? { ...inner, width: inner.width - text.width - gap }
    : { ...inner, height: inner.height - text.height - gap };
  const placed = pairUp(contain(pictureAspect, pictureBox), text, inner, gap, sideBySide);
  return { picture: placed.picture, label: { ...fit, ...placed.label } };
}
