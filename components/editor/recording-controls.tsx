import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SystemSettingsButton } from '@/components/ui/system-settings-button';
import { MAX_RECORDING_MS } from '@/constants/limits';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import type { RecorderControls } from '@/hooks/use-recorder';
import type { AudioAsset } from '@/types/story';

const asMinutes = (ms: number) => new Date(Math.max(0, ms)).toISOString().slice(15, 19);

interface Props {
  recorder: RecorderControls;
  audio: AudioAsset | null;
  onDelete(): void;
}

export function RecordingControls({ recorder, audio, onDelete }: Props) {
  const { t } = useTranslation();
  const { state } = recorder;

  if (state.phase === 'recording') {
    return (
      <>
        <RunningTime since={state.since} />
        <Row>
          <Button
            stacked
            tone="warning"
            icon="stop"
            label={t('audio.stop')}
            testID="record-stop"
            onPress={() => void recorder.stop()}
          />
          <Button
            stacked
            icon="close"
            label={t('common.cancel')}
            testID="record-cancel"
            onPress={() => void recorder.cancel()}
          />
        </Row>
      </>
    );
  }

  return (
    <>
      {state.phase === 'denied' ? (
        <AppText testID="microphone-denied" size="small" color="warningText">
          {t('audio.denied')}
        </AppText>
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
          disabled={state.phase !== 'idle'}
          onPress={() => void recorder.start()}
        />
        {audio && <PlayButton key={audio.localUri} audio={audio} />}
        {audio && (
          <Button stacked icon="trash" label={t('common.delete')} testID="record-delete" onPress={onDelete} />
        )}
      </Row>
      {state.phase === 'denied' && <SystemSettingsButton />}
    </>
  );
}

/** The sound ends with the button, so it never outlasts its recording or the editor. */
function PlayButton({ audio }: { audio: AudioAsset }) {
  const { t } = useTranslation();
  const { voice } = useApp();
  const [playing, setPlaying] = useState(false);
  useEffect(() => {
    if (!playing) return;
    let ended = false;
    void voice.say({ text: '', audio }).then(() => {
      ended = true;
      setPlaying(false);
    });
    return () => {
      if (!ended) voice.stop();
    };
  }, [voice, audio, playing]);
  return (
    <Button
      stacked
      icon={playing ? 'stop' : 'play'}
      label={t(playing ? 'audio.stop' : 'audio.play')}
      testID="record-play"
      onPress={() => setPlaying(!playing)}
    />
  );
}

function RunningTime({ since }: { since: number }) {
  const { t } = useTranslation();
  const elapsed = useNow(250) - since;
  return (
    <Row>
      <Icon name="mic" color="warning" />
      <AppText role="timer">
        {t('audio.running', { elapsed: asMinutes(elapsed), limit: asMinutes(MAX_RECORDING_MS) })}
      </AppText>
    </Row>
  );
}
