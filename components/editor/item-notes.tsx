import { placeName } from '@/components/pages/page-name';
import { RoundButton } from '@/components/ui/round-button';
import { useApp, useAppState, useMaskSettings } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { usePlayback } from '@/hooks/use-playback';
import { t } from '@/locales';
import { staleSounds } from '@/rules/drafts/items';
import { isLinkClosed } from '@/rules/drafts/planned';
import { findCell, findCellIn } from '@/rules/story/story';
import { asSaved } from '@/rules/visibility/visibility';
import type { AudioAsset, Cell, Story } from '@/types/story';

import { Note } from './note';

/** What is really said in place of the label, with one tap to drop it. */
export function SoundNotes({ item: { id, audio, spokenText } }: { item: Cell | Story }) {
  const { drafts } = useApp();
  const isStale = useDraft(({ now }) => staleSounds(now, id).spokenText);
  return (
    <>
      {audio && <RecordingNote key={audio.localUri} itemId={id} audio={audio} />}
      {spokenText !== '' && (
        <Note
          icon="chatbubble"
          isWarning={isStale}
          text={t('notes.says', { spokenText })}
          testID="spoken-note"
        >
          <RoundButton
            icon="close"
            label={t('notes.dropSpoken', { spokenText })}
            testID="drop-spoken"
            onPress={() => drafts.set(id, { spokenText: '' })}
          />
        </Note>
      )}
    </>
  );
}

function RecordingNote({ itemId, audio }: { itemId: string; audio: AudioAsset }) {
  const { drafts } = useApp();
  const { isPlaying, isMissing, setPlaying } = usePlayback(audio);
  const isStale = useDraft(({ now }) => staleSounds(now, itemId).audio);
  return (
    <Note
      icon="mic"
      isWarning={isStale || isMissing}
      text={t(isMissing ? 'audio.missing' : isStale ? 'notes.oldRecording' : 'notes.recording')}
      testID="recording-note"
    >
      {!isMissing && (
        <RoundButton
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'audio.stop' : 'audio.play')}
          testID="hear-recording"
          onPress={() => setPlaying(!isPlaying)}
        />
      )}
      <RoundButton
        icon="close"
        label={t('notes.dropRecording')}
        testID="drop-recording"
        onPress={() => drafts.set(itemId, { audio: null })}
      />
    </Note>
  );
}

/** Says when the communicator would not be taken along a link whose page is still there. */
export function ClosedLinkNote({ cell }: { cell: Cell }) {
  const stories = useAppState((state) => state.stories);
  const maskSettings = asSaved(useMaskSettings());
  const isClosed = useDraft(({ now }) => isLinkClosed(now, cell, stories, maskSettings));
  return isClosed && <Note isWarning icon="eye-off" text={t('notes.linkClosed')} testID="closed-link-note" />;
}

export function LinkNote({ cellId }: { cellId: string }) {
  const here = useDraft(({ now }) => {
    const found = findCell(now.story, cellId);
    return found && t('notes.link', { place: placeName(found) });
  });
  const storyId = useDraft(({ now }) => now.story.id);
  const elsewhere = useAppState(({ stories }) => {
    const found = here ? undefined : findCellIn(stories, cellId);
    if (!found || found.story.id === storyId) return undefined;
    return t('notes.linkElsewhere', { place: placeName(found), title: found.story.title });
  });
  const text = here ?? elsewhere;
  return <Note icon="link" isWarning={!text} text={text ?? t('link.deleted')} testID="link-note" />;
}
