import { CARD_COLORS } from '@/constants/theme';
import type { Cell, Story } from '@/types/story';

import { baseCells } from './story';
import { appearanceOf, type Viewing } from '@/rules/visibility/visibility';

/** What a card shows, whether it stands for a cell or for a story. */
export interface Face {
  label: string;
  /** Drawn when there is neither a label nor a picture. */
  fallback: string;
  imageId: string | null;
  bgColor: string;
  isCore: boolean;
  hasLink: boolean;
}

export function faceOf(item: Cell | Story, viewing: Viewing): Face {
  if ('label' in item) {
    const { label, spokenText, imageId, bgColor, isCore, linkPageId } = item;
    return { label, fallback: spokenText, imageId, bgColor, isCore, hasLink: linkPageId !== null };
  }
  const pictured = baseCells(item).find((cell) => cell.imageId && appearanceOf(cell, viewing).drawn);
  return {
    label: item.title,
    fallback: '',
    imageId: item.coverImageId ?? pictured?.imageId ?? null,
    bgColor: CARD_COLORS.white,
    isCore: false,
    hasLink: false,
  };
}
