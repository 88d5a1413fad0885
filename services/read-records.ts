import * as v from 'valibot';

import { seal, unseal } from '@/rules/storage/envelope';
import { nameOf } from '@/rules/storage/record-schema';
import {
  RECORD_PREFIX,
  UNFINISHED,
  committedRevision,
  readVersion,
  versionKey,
  type Version,
} from '@/rules/storage/versions';
import { wholeFrom } from '@/types/schema-parts';

import type { Store } from './interfaces/storage';
import type { SpareCopy } from './spare-copy';

export const POINTER = 'revision';

const RESTORED = { kind: 'restored' } as const;
const keysOf = (versions: Version[]) => versions.map(({ key }) => key);

async function readStore(store: Store) {
  const keys = await store.list(RECORD_PREFIX);
  const [storedPointer, ...values] = await store.get([POINTER, ...keys]);
  return {
    pointer: unseal(storedPointer, v.pipe(wholeFrom(0), v.safeInteger())),
    stored: keys.map((key, index) => readVersion(key, values[index])),
    isEmpty: storedPointer === null && keys.length === 0,
  };
}

/** Reads the committed versions, with whatever the spare copy has to add. Writes nothing. */
export async function readRecords(store: Store, openingSpare?: Promise<SpareCopy>) {
  const [{ pointer, stored, isEmpty }, spare] = await Promise.all([
    readStore(store),
    openingSpare?.catch(() => undefined),
  ]);
  // Starting afresh would replace a copy that may hold everything.
  if (isEmpty && openingSpare && !spare) throw new Error('The spare copy could not be read');

  const pointedAt = pointer.status === 'read' ? pointer.data : undefined;
  const storedRevision = committedRevision(pointedAt, stored);
  const committed = stored.filter(({ revision }) => revision <= storedRevision);
  const cutOff = stored.filter(({ revision }) => revision > storedRevision);
  const repair = await spare?.repairOf(committed, storedRevision);
  const revision = repair?.revision ?? storedRevision;
  const wasRestored = !!repair || revision > (pointedAt ?? revision);
  const restored = wasRestored
    ? [readVersion(versionKey(nameOf(RESTORED), revision), seal(RESTORED)), ...(repair?.versions ?? [])]
    : [];
  const versions = new Map([...committed, ...restored].map((version) => [version.key, version]));
  for (const key of repair?.outdated ?? []) versions.delete(key);

  return {
    spare,
    revision,
    versions: [...versions.values()],
    /** Those of `versions` that are not in the store yet. */
    restored,
    /** In the order in which to remove them: what marks a change as unfinished outlasts the change. */
    unwanted: [
      ...(repair?.outdated ?? []),
      ...keysOf(cutOff.filter(({ name }) => name !== UNFINISHED)),
      ...keysOf(cutOff.filter(({ name }) => name === UNFINISHED)),
    ],
    pointerIsRight: pointedAt === revision,
    isNew: isEmpty && (spare?.isEmpty ?? true),
    isNewer: [pointer, ...[...stored, ...restored].map(({ opened }) => opened)].some(
      ({ status }) => status === 'newer',
    ),
  };
}
