import * as v from 'valibot';

import { unseal, type Opened } from './envelope';
import { recordFromFormat1 } from './format-1/records';
import { recordSchema, type StoredRecord } from './record-schema';

// A record lives at `record/<name>/<revision>`. One pointer holds the revision that is committed, so a
// change is its new versions and then the pointer. See docs/formats.md.
export const RECORD_PREFIX = 'record/';
/** The name of a removal that is written first in a change, and cleared once the change is made. */
export const UNFINISHED = 'unfinished';

export type ReadRecord = StoredRecord | v.InferOutput<typeof recordFromFormat1>;

export interface Version {
  key: string;
  name: string;
  revision: number;
  value: string;
  /** Null data is a removal. */
  opened: Opened<ReadRecord | null>;
}

const recordOrRemoval = v.nullable(recordSchema);
const format1RecordOrRemoval = v.nullable(recordFromFormat1);

export const versionKey = (name: string, revision: number) => `${RECORD_PREFIX}${name}/${revision}`;

export function parseKey(key: string) {
  const end = key.lastIndexOf('/');
  return { key, name: key.slice(RECORD_PREFIX.length, end), revision: Number(key.slice(end + 1)) || 0 };
}

export const readVersion = (key: string, value: string | null | undefined): Version => ({
  ...parseKey(key),
  value: value ?? '',
  opened: unseal<ReadRecord | null>(value, recordOrRemoval, format1RecordOrRemoval),
});

export const latestRevision = (versions: { revision: number }[]) =>
  versions.reduce((latest, { revision }) => Math.max(latest, revision), 0);

/**
 * The revision of the last change that was made. Versions above the pointer are a change that was cut off
 * only if they still look like one. Otherwise the pointer is too low, and they are all that there is.
 */
export function committedRevision(pointer: number | undefined, versions: Version[]): number {
  const latest = latestRevision(versions);
  if (pointer === undefined || pointer >= latest) return pointer ?? latest;
  const lastChanged = new Set(versions.flatMap(({ name, revision }) => (revision === latest ? name : [])));
  const wasCutOff =
    lastChanged.has(UNFINISHED) ||
    versions.some(({ name, revision }) => revision < latest && lastChanged.has(name));
  return wasCutOff ? latest - 1 : latest;
}

/** Finds each record's latest readable version among committed ones. */
export function sortOut(versions: Version[]) {
  const current = new Map<string, Version>();
  const superseded: string[] = [];
  const unreadable: Version[] = [];
  for (const version of [...versions].sort((a, b) => a.revision - b.revision)) {
    if (version.opened.status === 'unreadable') unreadable.push(version);
    if (version.opened.status !== 'read') continue;
    const earlier = current.get(version.name);
    if (earlier) superseded.push(earlier.key);
    current.set(version.name, version);
  }
  return { current: [...current.values()], superseded, unreadable };
}
