import { PAGING } from '@/constants/paging';
import { PRESS } from '@/constants/presses';

/** How far the pages follow a finger that has gone `dx` across. They start from rest, without a jump. */
export function pageShift(dx: number, hasPageBeyond: boolean): number {
  const followed = Math.sign(dx) * Math.max(Math.abs(dx) - PRESS.pagesFollow, 0);
  return hasPageBeyond ? followed : followed * PAGING.giveAtEnds;
}
