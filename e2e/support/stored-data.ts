import { createHash } from 'node:crypto';

import { copyOf, createFakeStorage } from '@/__tests__/support/fake-storage';
import { makeContent } from '@/__tests__/support/stories';
import { NO_CODE } from '@/rules/lock/lock';
import { seal } from '@/rules/storage/envelope';
import { changedRecords } from '@/rules/storage/records';
import { openRecordStore } from '@/services/record-store';
import type { Content } from '@/types/content';

export const CODE = '2580';

/** This content as stored values, with `CODE` as the edit code. A first launch takes them from localStorage. */
export async function storedData(content: Content): Promise<Record<string, string>> {
  const disk = copyOf();
  const records = await openRecordStore(createFakeStorage(disk).services.store);
  await records.commit(changedRecords(makeContent([]), content));
  const code = { salt: 'salt', hash: createHash('sha256').update(`salt${CODE}`).digest('hex') };
  return { ...Object.fromEntries(disk.store), 'vault/edit-lock': seal({ ...NO_CODE, code }) };
}
