export type RefusalReason = 'gridFull' | 'storyInBin' | 'imageInUse' | 'gone';

/** Thrown by an edit that cannot be made. Nothing has changed. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
