export type RefusalReason = 'gridFull' | 'storyInBin' | 'imageInUse' | 'gone' | 'blankPage' | 'slotReserved';

/** Thrown by an edit that cannot be made. Nothing has changed. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
