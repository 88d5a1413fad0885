import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { usePlayback } from '@/hooks/use-playback';
import { t } from '@/locales';
import type { AudioAsset } from '@/types/story';

import { LevelMeter, asMinutes } from './level-meter';
import { MicrophoneDenied, useMicrophoneDenied } from './microphone-denied';

interface Props {
  itemId: string;
  audio: AudioAsset | null;
}

/** Records, plays and deletes the recording of one cell or title. */
export function RecordingControls({ itemId, audio }: Props) {
  const { recording } = useApp().drafts;
  const since = useDraft(({ take }) => (take?.itemId === itemId ? take.since : null));
  if (!since) return <AtRest key={audio?.localUri} itemId={itemId} audio={audio} />;
  return (
    <>
      <LevelMeter since={since} />
      <Row>
        <Button
          stacked
          tone="warning"
          icon="stop"
          label={t('audio.stop')}
          testID="record-stop"
          onPress={recording.stop}
        />
        <Button
          stacked
          icon="close"
          label={t('common.cancel')}
          testID="record-cancel"
          onPress={recording.cancel}
        />
      </Row>
    </>
  );
}

function AtRest({ itemId, audio }: Props) {
  const { drafts } = useApp();
  const isDenied = useMicrophoneDenied();
  const isInUse = useDraft(({ take }) => take !== null);
  const { isPlaying, isMissing, setPlaying } = usePlayback(audio);
  return (
    <>
      {isMissing ? (
        <Hint testID="recording-missing" color="warningText">
          {t('audio.missing')}
        </Hint>
      ) : (
        <Hint>
          {audio
            ? t('audio.recorded', { length: asMinutes(Math.max(audio.durationMs, 1000)) })
            : t('audio.hint')}
        </Hint>
      )}
      <Row>
        <Button
          stacked
          icon="mic"
          label={t(audio ? 'audio.recordAgain' : 'audio.record')}
          testID="record"
          disabled={isDenied || isInUse}
          onPress={() => void drafts.recording.start(itemId)}
        />
        {audio && !isMissing && (
          <Button
            stacked
            icon={isPlaying ? 'stop' : 'play'}
            label={t(isPlaying ? 'audio.stop' : 'audio.play')}
            testID="record-play"
            onPress={() => setPlaying(!isPlaying)}
          />
        )}
        {audio && (
          <Button
            stacked
            icon="trash"
            label={t('common.delete')}
            testID="record-delete"
            onPress={() => drafts.set(itemId, { audio: null })}
          />
        )}
      </Row>
      {isDenied && <MicrophoneDenied itemId={itemId} />}
    </>
  );
}
