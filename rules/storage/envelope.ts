import * as v from 'valibot';

/** The version of everything that this release stores. */
export const FORMAT = 2;

export type Opened<T> = { status: 'read'; data: T; format: number } | { status: 'unreadable' | 'newer' };

type Schema<T> = v.GenericSchema<unknown, T>;

const envelope = v.object({ format: v.number(), data: v.optional(v.unknown()) });

export const seal = (data: unknown) => JSON.stringify({ format: FORMAT, data });

/**
 * Reads a stored value, and is the one place where an older one is migrated: `fromFormat1` reads what
 * release 1 stored. A value that has only gained fields with defaults needs none.
 */
export function unseal<T>(
  stored: string | null | undefined,
  schema: Schema<T>,
  fromFormat1: Schema<T> = schema,
): Opened<T> {
  try {
    const { format, data } = v.parse(envelope, JSON.parse(stored ?? ''));
    if (format > FORMAT) return { status: 'newer' };
    return { status: 'read', format, data: v.parse(format === FORMAT ? schema : fromFormat1, data) };
  } catch {
    return { status: 'unreadable' };
  }
}
