import * as v from 'valibot';

import { hasWorkBeyond, marksOf } from '@/rules/exchange/backup-marks';
import { seal, unseal } from '@/rules/storage/envelope';

import type { Needs } from './needs';

const KEY = 'exchange/backed-up';

/** Remembers what the last backup held, and what has been restored from backups since. */
export function createBackupMemory({ state, services: { store }, exchangeState }: Needs) {
  let held: number[] | undefined;

  async function read() {
    if (held) return held;
    const stored = unseal((await store.get([KEY]))[0], v.array(v.number()));
    return (held ??= stored.status === 'read' ? stored.data : []);
  }

  async function check() {
    const marks = await read();
    exchangeState.setState({ needsBackup: hasWorkBeyond(marks, state.getState()) });
  }

  /** Neither rejects nor waits for the disk: if this is lost, the Library only asks for a backup that it need not. */
  async function remember(work: Parameters<typeof marksOf>[0], how: 'made' | 'restored') {
    const earlier = how === 'restored' ? await read().catch(() => []) : [];
    held = [...new Set([...earlier, ...marksOf(work)])];
    await check();
    if (!state.getState().isNewerFormat) store.set(KEY, seal(held)).catch(() => undefined);
  }

  return { check, remember };
}

export type BackupMemory = ReturnType<typeof createBackupMemory>;
