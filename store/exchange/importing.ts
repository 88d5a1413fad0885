import { shallow } from 'zustand/vanilla/shallow';

import { t } from '@/locales';
import { openArchive } from '@/rules/exchange/archive';
import { FileProblem } from '@/rules/exchange/file-problem';
import { offerFor, outcomeOf } from '@/rules/exchange/import-wording';
import { merge, type Merge } from '@/rules/exchange/merge';
import { isOwn } from '@/rules/exchange/own-boards';
import { causeOf } from '@/rules/storage/failure';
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
  const { state, services, tools, saving, edits, transfer, backups, incomingWords } = needs;

  /** The files go first, where no story names them yet. The one commit of the records is what imports. */
  async function add({ parcel, newFiles, saveFiles }: Arrival, takesSettings: boolean, job: Job) {
    let merged: Merge | undefined;
    let isSaved = false;
    try {
      await saving.expectFiles(newFiles);
      await saveFiles(job);
      const before = contentOf(state.getState());
      const planned = merge(before, parcel, takesSettings, editContext());
      if (parcel.words?.length)
        await incomingWords.note({ stats: parcel.words, storyId: newStoryId(planned) });
      const saved = await edits.change('import', (content, context) => {
        job.report(1);
        const isAsPlanned = shallow(content, before) && planned.content !== before;
        merged = isAsPlanned ? planned : merge(content, parcel, takesSettings, context);
        return merged;
      });
      isSaved = saved !== null;
      return isSaved ? merged : undefined;
    } finally {
      if (!isSaved) await saving.dropFiles(newFiles);
      await incomingWords.settle(isSaved);
    }
  }

  const newStoryId = ({ arrived }: Merge) => arrived.find(({ id }) => !state.getState().stories[id])?.id;

  const editContext = (): EditContext => ({
    now: new Date(services.clock.now()).toISOString(),
    newId: services.device.newId,
    reservedSlots: state.getState().unreadableSlots,
  });

  async function importFrom(uri: string, job: Job): Promise<Notice | null> {
    const file = await tools.open(uri).catch(unreadable);
    const temporary = new Map<string, string>();
    try {
      const archive = await openArchive({
        size: file.size,
        read: (...range) => file.read(...range).catch(unreadable),
      });
      const arrival = isOwn(archive)
        ? await ownArrival(needs, archive, job)
        : await foreignArrival(needs, archive, { job, context: editContext(), temporary });
      const { parcel, leftOut } = arrival;
      const before = contentOf(state.getState());
      const offer = offerFor(before, parcel, merge(before, parcel, false, editContext()), leftOut);

      const merged = await add(arrival, await job.ask(offer, t('importing.adding')), job);
      if (!merged) return null;
      if (parcel.kind === 'backup')
        await backups.remember({ ...parcel, stories: [...merged.arrived, ...merged.identical] }, 'restored');
      return { text: outcomeOf(parcel, merged), tone: 'info' };
    } finally {
      file.close();
      temporary.forEach((temporaryUri) => services.media.discard(temporaryUri));
    }
  }

  return (uri: string) => transfer(t('importing.reading'), (job) => importFrom(uri, job), explain);
}
