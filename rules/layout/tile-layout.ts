import { SPACE, TEXT_SIZE } from '@/constants/theme';
import { clamp } from '@/rules/numbers';
import type { Rect, Size } from '@/types/geometry';
import { STYLES, type Style } from '@/types/story';

export const TILE_PADDING = SPACE.m;
const TALLEST_TILE = 1.7;
/** The room for a tile's icon, name and count, in ems of the name. */
const WORDS = { width: 5.4, height: 2.6 };

export interface TileLayout {
  /** The words lie below the thumbnail, not beside it. */
  upright: boolean;
  /** The thumbnail's side. */
  side: number;
  nameSize: number;
  /** There is room to say how the style works. */
  described: boolean;
}

/** The Library's three tiles: in a row, or one above the other. */
export function tilePlaces(area: Size, gap: number, inARow: boolean): { style: Style; place: Rect }[] {
  const share = (length: number) => (length + gap) / STYLES.length - gap;
  const width = inARow ? share(area.width) : area.width;
  const height = inARow ? Math.min(area.height, width * TALLEST_TILE) : share(area.height);
  return STYLES.map((style, index) => ({
    style,
    place: inARow
      ? { width, height, left: index * (width + gap), top: (area.height - height) / 2 }
      : { width, height, left: 0, top: index * (height + gap) },
  }));
}

/** Gives one end of a tile's place to a button: its foot in a row of tiles, and else its right side. */
export function splitOffButton(place: Rect, target: number, inARow: boolean): { tile: Rect; button: Rect } {
  const { left, top, width, height } = place;
  const buttonWidth = Math.max(target + SPACE.l, width / 5);
  return inARow
    ? {
        tile: { ...place, height: height - target - SPACE.xs },
        button: { ...place, top: top + height - target, height: target },
      }
    : {
        tile: { ...place, width: width - buttonWidth - SPACE.xs },
        button: { ...place, left: left + width - buttonWidth, width: buttonWidth },
      };
}

const inside = ({ width, height }: Size) => ({
  width: width - 2 * TILE_PADDING,
  height: height - 2 * TILE_PADDING,
});

export function layOutTile(tile: Size, scale: number): TileLayout {
  const { width, height } = inside(tile);
  const upright = height > width * 0.9;
  const described = upright ? height > 280 : height > 116 && width > 256;
  const nameSize = Math.round((described ? TEXT_SIZE.title : TEXT_SIZE.lead) * scale);
  const side = upright
    ? Math.min(width, height - TILE_PADDING - nameSize * WORDS.height * (described ? 1.8 : 1))
    : Math.min(height, width - TILE_PADDING - nameSize * WORDS.width, width * 0.47);
  return { upright, described, nameSize, side: Math.floor(side) };
}

/** Thumbnail and name grow together, one above the other or side by side, whichever lets them grow more. */
export function magnifyTile(usual: TileLayout, grown: Size, factor: number): TileLayout {
  const { width, height } = inside(grown);
  const { side, nameSize } = usual;
  const words = { width: nameSize * WORDS.width, height: nameSize * WORDS.height };
  const upright = Math.min(
    width / Math.max(side, words.width),
    (height - TILE_PADDING) / (side + words.height),
  );
  const lying = Math.min(
    (width - TILE_PADDING) / (side + words.width),
    height / Math.max(side, words.height),
  );
  const gain = clamp(Math.max(upright, lying), 1, factor);
  if (gain === 1) return usual;
  // The name goes on into whatever room the thumbnail cannot use.
  const taken = side * gain + TILE_PADDING;
  const left = upright > lying ? { width, height: height - taken } : { width: width - taken, height };
  const nameGain = clamp(Math.min(left.width / words.width, left.height / words.height), gain, factor);
  return {
    upright: upright > lying,
    described: false,
    side: Math.floor(side * gain),
    nameSize: Math.floor(nameSize * nameGain),
  };
}
