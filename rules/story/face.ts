import { CARD_COLORS } from '@/constants/theme';
import type { Cell, Story } from '@/types/story';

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

export function faceOf(item: Cell | Story): Face {
  if (item.kind === 'cell') {
    const { label, spokenText, imageId, bgColor, isCore, linkCellId } = item;
    return { label, fallback: spokenText, imageId, bgColor, isCore, hasLink: linkCellId !== null };
  }
  return {
    label: item.title,
    fallback: '',
    imageId: item.coverImageId,
    bgColor: CARD_COLORS.white,
    isCore: false,
    hasLink: false,
  };
}
