import { createBackupMemory } from './backup-memory';
import { createImporting } from './importing';
import { createIncomingWords } from './incoming-words';
import type { Needs } from './needs';
import { createPrinting } from './printing';
import { createSending } from './sending';
import { createTransfers } from './transfers';

export function createFileWork(needs: Needs) {
  const shared = {
    ...needs,
    transfer: createTransfers(needs),
    backups: createBackupMemory(needs),
    incomingWords: createIncomingWords(needs),
  };
  void shared.incomingWords.settle();
  return {
    ...createSending(shared),
    ...createPrinting(shared),
    importFile: createImporting(shared),
    pick: needs.tools.pick,
    checkBackup: shared.backups.check,
  };
}

export type FileWork = ReturnType<typeof createFileWork>;
