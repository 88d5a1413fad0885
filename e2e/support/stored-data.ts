import { createHash } from 'node:crypto';

import { makeContent } from '@/__tests__/support/stories';
import { seal } from '@/rules/storage/envelope';
import { NO_CODE } from '@/rules/lock/lock';
import { changedRecords } from '@/rules/storage/records';
import { openRecordStore } from '@/services/record-store';
import type { Content } from '@/types/content';

export const CODE = '2580';

/** What the browser's localStorage holds for this content, with `CODE` as the edit code. */
export async function storedData(content: Content): Promise<Record<string, string>> {
  const data: Record<string, string> = {};
  const records = await openRecordStore({
    get: async (keys) => keys.map((key) => data[key] ?? null),
    set: async (key, value) => void (data[key] = value),
    remove: async () => undefined,
    list: async () => [],
  });
  await records.commit(changedRecords(makeContent([]), content));
  const code = { salt: 'salt', hash: createHash('sha256').update(`salt${CODE}`).digest('hex') };
  return { ...data, 'vault/edit-lock': seal({ ...NO_CODE, code }) };
}
