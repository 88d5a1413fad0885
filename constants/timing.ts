/** In milliseconds. */
export const TIMING = {
  /** A little under the second that people are told, so that a second is always enough. */
  lockHold: 900,
  slotHold: 500,
  lockOut: 60_000,
  forgottenCodeWait: 24 * 3_600_000,
  backgroundLock: 5 * 60_000,
  idleDialog: 20_000,
  /** The longest that a dialog covers the locked app: under 30 s even if its timer runs late. */
  lockedDialog: 29_000,
  messageGuard: 1000,
  keyBurst: 250,
  pageTurn: 200,
  infoNotice: 3500,
  problemNotice: 8000,
  /** Tidying waits until someone in a hurry has opened their story. */
  afterLaunch: 1000,
} as const;
