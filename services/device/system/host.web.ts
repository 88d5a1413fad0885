const LOCK_NAME = 'story-voice-data';
/** After a reload, the page before may hold the lock for a moment longer. */
const LOCK_WAIT_MS = 1500;

let claim: Promise<boolean> | undefined;

export const openSettings = async () => false;

function requestLock() {
  return new Promise<boolean>((resolve) => {
    const signal = AbortSignal.timeout(LOCK_WAIT_MS);
    const holdUntilClosed = () => new Promise<never>(() => resolve(true));
    // Only the end of the wait means that another tab has it; any other refusal must not shut the user out.
    navigator.locks.request(LOCK_NAME, { signal }, holdUntilClosed).catch(() => resolve(!signal.aborted));
  });
}

export async function claimData() {
  // Locks exist only on https and localhost.
  if (!navigator.locks) return true;
  const isClaimed = await (claim ??= requestLock());
  if (!isClaimed) claim = undefined;
  return isClaimed;
}
