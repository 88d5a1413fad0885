import { t } from '@/locales';
import { openArchive } from '@/rules/exchange/archive';
import { FileProblem } from '@/rules/exchange/file-problem';
import { offerFor, outcomeOf } from '@/rules/exchange/import-wording';
import { differingSettings, merge, withArrivals, type Merge } from '@/rules/exchange/merge';
import { isOwn } from '@/rules/exchange/own-boards';
import { causeOf } from '@/rules/storage/failure';
import { withSettings } from '@/rules/story/story-edits';
import type { ChosenFile } from '@/services/interfaces/exchange';
import type { EditContext } from '@/types/content';
import type { Notice } from '@/types/overlay';

import { contentOf } from '../app-state';
import type { Arrival } from './arrival';
import type { BackupMemory } from './backup-memory';
import { foreignArrival } from './foreign-arrival';
import type { IncomingWords } from './incoming-words';
import type { Needs } from './needs';
import { ownArrival } from './own-arrival';
import type { Job, Transfer } from './transfers';

interface ImportNeeds extends Needs {
  transfer: Transfer;
  backups: BackupMemory;
  incomingWords: IncomingWords;
}

const explain = (error: unknown) =>
  error instanceof FileProblem
    ? t('importing.refused', { cause: t(`importing.faults.${error.fault}`) })
    : t(`storage.${causeOf(error)}`);

function unreadable(error: unknown): never {
  throw causeOf(error) === 'full' ? error : new FileProblem('unreadable');
}

/** Gives a function that reads a file, asks the editor, and adds what it holds: all or nothing, as one undo step. */
export function createImporting(needs: ImportNeeds) {
  const { state, services, tools, media, saving, edits, transfer, backups, incomingWords } = needs;

  const editContext = (): EditContext => ({
    now: new Date(services.clock.now()).toISOString(),
    newId: services.device.newId,
    reservedSlots: state.getState().unreadableSlots,
  });

  /** The files go first, where no story names them yet. The one commit of the records is what imports. */
  async function save(
    { parcel, newFiles, saveFiles }: Arrival,
    merged: Merge,
    takesSettings: boolean,
    job: Job,
  ) {
    await saving.expectFiles(newFiles);
    await saveFiles(job);
    const storyId = merged.arrived.find(({ id }) => !merged.among[id])?.id;
    if (parcel.words?.length) await incomingWords.note({ stats: parcel.words, storyId });
    return edits.change('import', (content, context) => {
      job.report(1);
      // An edit that was still being saved may have taken a slot since the question.
      const { arrived } = content.stories === merged.among ? merged : merge(content.stories, parcel, context);
      const settings = takesSettings ? differingSettings(content.settings, parcel) : {};
      return { content: withSettings(withArrivals(content, arrived, parcel.images), settings) };
    });
  }

  async function offer(arrival: Arrival, job: Job): Promise<Notice | null> {
    const { parcel, leftOut, newFiles } = arrival;
    const before = contentOf(state.getState());
    const merged = merge(before.stories, parcel, editContext());
    const takesSettings = await job.ask(offerFor(before, parcel, merged, leftOut), t('importing.adding'));

    let saved = null;
    try {
      saved = await save(arrival, merged, takesSettings, job);
    } finally {
      if (!saved) await Promise.all([saving.dropFiles(newFiles), incomingWords.settle()]);
    }
    if (!saved) return null;

    media.reloadPictures(newFiles);
    const hasWords = await incomingWords.settle(true);
    if (parcel.kind === 'backup')
      await backups.remember({ ...parcel, stories: [...merged.arrived, ...merged.identical] }, 'restored');
    const text = outcomeOf(parcel, merged);
    return hasWords
      ? { text, tone: 'info' }
      : { text: t('importing.withoutWords', { text }), tone: 'problem' };
  }

  async function importFrom(chosen: ChosenFile, job: Job): Promise<Notice | null> {
    const file = await tools.open(chosen).catch(unreadable);
    const temporary = new Map<string, string>();
    try {
      const archive = await openArchive({
        size: file.size,
        read: (...range) => file.read(...range).catch(unreadable),
      });
      const arrival = isOwn(archive)
        ? await ownArrival(needs, archive, job)
        : await foreignArrival(needs, archive, { job, context: editContext(), temporary });
      return await offer(arrival, job);
    } finally {
      file.close();
      temporary.forEach((temporaryUri) => services.media.discard(temporaryUri));
    }
  }

  return (chosen: ChosenFile) => transfer(t('importing.reading'), (job) => importFrom(chosen, job), explain);
}
