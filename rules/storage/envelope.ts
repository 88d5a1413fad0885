import * as v from 'valibot';

/** The version of everything that this release stores. */
export const FORMAT = 1;

export type Opened<T> = { status: 'read'; data: T } | { status: 'unreadable' | 'newer' };

const envelope = v.object({ format: v.number(), data: v.optional(v.unknown()) });

export const seal = (data: unknown) => JSON.stringify({ format: FORMAT, data });

export function unseal<T>(stored: string | null | undefined, schema: v.GenericSchema<unknown, T>): Opened<T> {
  try {
    const { format, data } = v.parse(envelope, JSON.parse(stored ?? ''));
    return format > FORMAT ? { status: 'newer' } : { status: 'read', data: v.parse(schema, data) };
  } catch {
    return { status: 'unreadable' };
  }
}

export function unsealOr<T>(
  stored: string | null | undefined,
  schema: v.GenericSchema<unknown, T>,
  fallback: T,
): T {
  const opened = unseal(stored, schema);
  return opened.status === 'read' ? opened.data : fallback;
}
