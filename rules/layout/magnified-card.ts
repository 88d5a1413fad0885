import { countTo } from '@/rules/numbers';
import type { Rect, Size } from '@/types/geometry';

import { cardPadding, layOutCard, pairUp, type CardContent, type CardLayout } from './card-layout';
import { fitLabel, labelSize, measureLabel, type LabelFit } from './label-fit';
import { magnify, type Growth } from './magnify';
import {
  atOrigin,
  bottomOf,
  centredIn,
  clearParts,
  contain,
  fromEdges,
  hasArea,
  inset,
  keptIn,
  overlapOf,
  rightOf,
  shifted,
} from './rects';

/** How many sizes of the picture are tried between its own and the largest that fits. */
const PICTURE_SIZES = 8;

/** What the ways to lay out one magnified card are made from. */
interface Makings {
  inner: Rect;
  /** The parts of the card that no control covers. */
  parts: Rect[];
  gap: number;
  /** The sizes worth trying for the picture in a box, largest first. None is smaller than at 1×. */
  picturesIn(box: Size): Size[];
  /** Null if the label would be smaller in that box than at 1×, or say less. */
  labelIn(box: Size): LabelFit | null;
}

const lettersShown = ({ width, lines, fontSize, squeeze }: LabelFit) =>
  (width * lines) / (fontSize * squeeze);

const losesNothing = (fit: LabelFit, usual: LabelFit) =>
  fit.fontSize >= usual.fontSize &&
  fit.squeeze >= usual.squeeze &&
  (fit.wordsWhole || !usual.wordsWhole) &&
  (fit.whole || (!usual.whole && lettersShown(fit) >= lettersShown(usual)));

/** The picture starts at the top or the left of its part, and the label gets what is left of its own. */
function share(makings: Makings, picture: Size, picturePart: Rect, labelPart: Rect, sideBySide: boolean) {
  const { inner, labelIn } = makings;
  const gap = sideBySide ? makings.gap : makings.gap / 2;
  const [right, bottom] = [rightOf(inner), bottomOf(inner)];
  const afterPicture = sideBySide
    ? fromEdges(picturePart.left + picture.width + gap, inner.top, right, bottom)
    : fromEdges(inner.left, picturePart.top + picture.height + gap, right, bottom);
  const labelBox = overlapOf(labelPart, afterPicture);
  const fit = labelIn(labelBox);
  if (!fit) return [];

  const centred = pairUp(picture, labelSize(fit), inner, gap, sideBySide);
  const label = { ...fit, ...keptIn(centred.label, labelBox) };
  const beforeLabel = sideBySide
    ? fromEdges(inner.left, inner.top, label.left - gap, bottom)
    : fromEdges(inner.left, inner.top, right, label.top - gap);
  const nextToLabel = sideBySide ? { left: label.left } : { top: label.top };
  return [
    { label, picture: keptIn({ ...centred.picture, ...nextToLabel }, overlapOf(picturePart, beforeLabel)) },
  ];
}

function waysToLayOut(makings: Makings, usual: CardLayout): CardLayout[] {
  const { inner, parts, picturesIn, labelIn } = makings;
  const place = (size: Size, part: Rect) => keptIn(centredIn(size, inner), part);
  return parts.flatMap((part): CardLayout[] => {
    if (!usual.label) return picturesIn(part).map((size) => ({ label: null, picture: place(size, part) }));
    if (!usual.picture) {
      const fit = labelIn(part);
      return fit ? [{ picture: null, label: { ...fit, ...place(labelSize(fit), part) } }] : [];
    }
    return picturesIn(part).flatMap((picture) =>
      parts.flatMap((labelPart) =>
        [false, true].flatMap((sideBySide) => share(makings, picture, part, labelPart, sideBySide)),
      ),
    );
  });
}

/** Picture and label grow together, so the one that has grown less counts for far more. */
function merit({ picture, label }: CardLayout, usual: CardLayout): number {
  const gains = [
    picture && usual.picture && picture.height / usual.picture.height,
    label && usual.label && (label.fontSize * label.squeeze) / (usual.label.fontSize * usual.label.squeeze),
  ].filter((gain) => gain !== null);
  return 10 * Math.min(...gains) + Math.max(...gains) + (label?.whole ? 10 : 0);
}

/**
 * The inside of a magnified card. The layout at 1× is always one of the ways to choose from, and no other
 * is considered that makes picture or label smaller, or puts either under a control.
 */
export function layOutMagnifiedCard(content: CardContent, { from, room, factor }: Growth): CardLayout {
  const usual = layOutCard(from, content);
  const card = magnify(from, room.limit, factor);
  const onCard = (rect: Rect) => shifted(rect, -card.left, -card.top);
  const gap = cardPadding(card);
  const inner = inset(atOrigin(card), gap);
  const measured = measureLabel(content.label);

  function picturesIn(box: Size): Size[] {
    const aspect = content.pictureAspect;
    if (!usual.picture || aspect === null) return [];
    const least = usual.picture.height;
    const most = Math.min(contain(aspect, box).height, least * factor);
    const heights = countTo(PICTURE_SIZES + 1).map((step) =>
      Math.floor(most - ((most - least) * step) / PICTURE_SIZES),
    );
    return most < least
      ? []
      : [...new Set(heights)].map((height) => contain(aspect, { width: Infinity, height }));
  }

  function labelIn(box: Size): LabelFit | null {
    if (!usual.label || !hasArea(box) || box.height < usual.label.lineHeight) return null;
    const fit = fitLabel(measured, box, usual.label.fontSize * factor);
    return losesNothing(fit, usual.label) ? fit : null;
  }

  const { left, top } = onCard(keptIn(from, card));
  const unchanged = {
    picture: usual.picture && shifted(usual.picture, left, top),
    label: usual.label && shifted(usual.label, left, top),
  };
  const parts = clearParts(inner, room.controls.map(onCard));
  return waysToLayOut({ inner, parts, gap, picturesIn, labelIn }, usual).reduce(
    (best, way) => (merit(way, usual) > merit(best, usual) ? way : best),
    unchanged,
  );
}
