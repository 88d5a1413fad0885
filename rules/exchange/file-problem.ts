import { MAX_FILE_CELLS } from '@/constants/exchange';

export type FileFault =
  | 'unreadable'
  | 'empty'
  | 'otherKind'
  | 'cutShort'
  | 'damaged'
  | 'encoding'
  | 'packing'
  | 'newer'
  | 'noCells'
  | 'tooLarge'
  | 'entryTooLarge'
  | 'tooManyCells';

/** Why a file cannot be read, or may not be written. */
export class FileProblem extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

/** Gives a function that adds up a file's cells as they are met, and refuses one too many. */
export function cellCounter() {
  let total = 0;
  return (count: number) => {
    total += count;
    if (total > MAX_FILE_CELLS) throw new FileProblem('tooManyCells');
  };
}
