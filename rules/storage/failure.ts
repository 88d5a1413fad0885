/** A change holds a value that the next launch could not read. */
export class UnstorableChange extends Error {}

/** A later release wrote the data, so this one must not. */
export class NewerFormat extends Error {}

type FailureCause = 'full' | 'unstorable' | 'newerFormat' | 'failed';

/** How browsers, SQLite, Android and iOS each say that there is no room. None gives a code that all share. */
const NO_ROOM =
  /quota|SQLITE_FULL|disk is full|ENOSPC|no space left|enough (free )?space|out of space|Code=(28|640)\b/i;

function describe(error: unknown): string {
  // AsyncStorage rejects a write of several keys with a list of errors.
  if (Array.isArray(error)) return error.map(describe).join(' ');
  if (typeof error !== 'object' || error === null) return String(error);
  const { name, message, cause } = error as Partial<Error>;
  return `${name} ${message} ${cause ? describe(cause) : ''}`;
}

/** Why a write failed, as the name of the sentence under `storage` that says so. */
export function causeOf(error: unknown): FailureCause {
  if (error instanceof UnstorableChange) return 'unstorable';
  if (error instanceof NewerFormat) return 'newerFormat';
  return NO_ROOM.test(describe(error)) ? 'full' : 'failed';
}
