import { t } from '@/locales';
import { inBatches, readingAhead } from '@/rules/exchange/batches';
import { checksum } from '@/rules/exchange/checksum';
import { fileNameFor } from '@/rules/exchange/file-name';
import { FileProblem } from '@/rules/exchange/file-problem';
import { outgoingMedia, type OutgoingMedia } from '@/rules/exchange/outgoing-media';
import { backupParcel, mediaNamesIn, storyParcel } from '@/rules/exchange/parcels';
import { boardsOf, manifestOf } from '@/rules/exchange/write-boards';
import { createZipWriter, type ZipWriter } from '@/rules/exchange/zip-writer';
import { causeOf } from '@/rules/storage/failure';
import type { Parcel } from '@/types/exchange';
import type { Notice } from '@/types/overlay';
import type { Story } from '@/types/story';

import type { BackupMemory } from './backup-memory';
import type { Needs } from './needs';
import { readMedia } from './read-media';
import type { Job, Transfer } from './transfers';

function explain(error: unknown): string {
  const fault = error instanceof FileProblem && error.fault;
  if (fault === 'tooLarge' || fault === 'entryTooLarge' || fault === 'tooManyCells')
    return t(`sending.${fault}`);
  return t(causeOf(error) === 'full' ? 'sending.full' : 'sending.failed');
}

const lacking = (count: number): Notice | null =>
  count > 0 ? { text: t('sending.incomplete', { count }), tone: 'problem' } : null;

/** Writes story files and backups, and hands them to the share sheet. */
export function createSending(needs: Needs & { transfer: Transfer; backups: BackupMemory }) {
  const { state, services, tools, words, transfer, backups } = needs;

  async function readBatch(batch: OutgoingMedia[]) {
    const contents = await readMedia(
      needs,
      batch.map(({ name }) => name),
    );
    // Each file is written as soon as it is ready, while the browser decodes those after it.
    return batch.map(async (media) => {
      const saved = contents.get(media.name);
      // A recording that this browser cannot decode leaves as it is, for one that can.
      const wav = saved && media.becomesWav ? await tools.toWav?.(saved).catch(() => undefined) : undefined;
      return { media, bytes: wav ?? saved, originalCrc: wav && saved && checksum(saved) };
    });
  }

  /** Gives how many of the parcel's pictures and recordings were not to be found. */
  async function pack(parcel: Parcel, zip: ZipWriter, job: Job): Promise<number> {
    const wanted = outgoingMedia(parcel, await services.media.list(), !!tools.toWav);
    const boards = boardsOf(parcel, wanted);
    for (const { path, json } of boards) await zip.addJson(path, json);

    const written: OutgoingMedia[] = [];
    const originals = new Map<string, number>();
    const batches = inBatches([...wanted.values()], tools.batchBytes);
    await readingAhead(batches, readBatch, async (files, progress) => {
      job.report(progress);
      for (const file of files) {
        const { media, bytes, originalCrc } = await file;
        if (!bytes) continue;
        await zip.add(media.path, bytes);
        written.push(media);
        if (originalCrc !== undefined) originals.set(media.name, originalCrc);
      }
    });
    await zip.addJson('manifest.json', manifestOf(parcel, boards, written, originals));
    await zip.end();
    job.report(1);
    return mediaNamesIn(parcel).length - written.length;
  }

  async function send(parcel: Parcel, name: string, job: Job): Promise<number> {
    const file = await tools.create(fileNameFor(name, 'obz'));
    try {
      const missing = await pack(parcel, createZipWriter(file.write), job);
      await file.share();
      return missing;
    } catch (error) {
      file.discard();
      throw error;
    }
  }

  async function backUp(job: Job) {
    const { clock } = services;
    const day = new Date(clock.now() + clock.utcOffset() * 60_000).toISOString().slice(0, 10);
    const stats = await words.all();
    const parcel = backupParcel(state.getState(), stats);
    const missing = await send(parcel, t('backupFile.name', { day }), job);
    await backups.remember(parcel, 'made');
    return lacking(missing + state.getState().unreadableRecords);
  }

  return {
    backUp: () => transfer(t('backupFile.making'), backUp, explain),
    shareStory: (story: Story) =>
      transfer(
        t('share.makingFile'),
        (job) => send(storyParcel(story, state.getState().images), story.title, job).then(lacking),
        explain,
      ),
  };
}
