import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellFace } from '@/components/cell/cell-face';
import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Form, Row } from '@/components/ui/layout';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';
import { usePlayback } from '@/hooks/use-playback';
import { t } from '@/locales';
import { rowsToRecord } from '@/rules/drafts/rows';
import { faceOf } from '@/rules/story/face';
import { findCell } from '@/rules/story/story';
import type { AudioAsset } from '@/types/story';

import { LevelMeter } from './level-meter';
import { MaskNote } from './mask-notes';
import { MicrophoneDenied, useMicrophoneDenied } from './microphone-denied';
import { Note } from './note';

/** Shows each cell in turn and records it. One tap keeps a take and starts the next. */
export function RecordAllSheet() {
  const { drafts, overlays } = useApp();
  const { recording } = drafts;
  const { landscape, body, target } = useMetrics();
  const width = useSheetWidth(landscape);
  const story = useDraft(({ now }) => now.story);
  const take = useDraft((draft) => draft.take);
  const isDenied = useMicrophoneDenied();
  const [cellIds] = useState(story ? rowsToRecord(story) : []);
  const [index, setIndex] = useState(0);

  useEffect(() => {
    if (cellIds[0]) void recording.start(cellIds[0]);
  }, [recording, cellIds]);

  const found = story && findCell(story, cellIds[index] ?? '');
  if (!found) return null;
  const { cell, position } = found;
  const nextId = cellIds[index + 1];
  const isWaiting = take?.since === null;

  function skip() {
    if (nextId) {
      setIndex(index + 1);
      void recording.start(nextId);
    } else {
      void recording.cancel();
      overlays.closeSheet();
    }
  }

  async function keepAndGoOn() {
    if (!take) return skip();
    if (!(await (nextId ? recording.next(nextId) : recording.stop()))) return;
    if (nextId) setIndex(index + 1);
    else overlays.closeSheet();
  }

  function goBack() {
    void recording.cancel();
    setIndex(index - 1);
  }

  return (
    <BottomSheet
      tall
      wide={landscape}
      title={t('recordAll.title', { number: index + 1, total: cellIds.length })}
    >
      <Fill style={landscape && styles.sideBySide}>
        <Fill>
          <Form>
            {isDenied ? (
              <MicrophoneDenied itemId={cell.id} />
            ) : (
              <CellFace
                testID="record-cell"
                face={faceOf(cell)}
                width={landscape ? width / 2 - SPACE.m : width}
                height={body.height * (landscape ? 0.75 : 0.44)}
              />
            )}
            {cell.spokenText !== '' && (
              <AppText size="lead">{t('notes.says', { spokenText: cell.spokenText })}</AppText>
            )}
            <MaskNote itemId={cell.id} />
          </Form>
        </Fill>
        <View style={[styles.controls, landscape && styles.half]}>
          {!isWaiting && take?.itemId === cell.id && cell.audio && (
            <Note isWarning icon="alert-circle" text={t('recordAll.replaces')} testID="replace-note" />
          )}
          <View style={[styles.status, { minHeight: target }]}>
            {take?.since ? (
              <LevelMeter since={take.since} />
            ) : (
              <Hint>
                {t(
                  isWaiting ? 'recordAll.wait' : cell.audio ? 'recordAll.recorded' : 'recordAll.notRecorded',
                  { position },
                )}
              </Hint>
            )}
          </View>
          <Row>
            <Button
              stacked
              icon="play-skip-back"
              label={t('recordAll.previous')}
              testID="record-previous"
              disabled={isWaiting || index === 0}
              onPress={goBack}
            />
            <ListenButton key={cell.id} audio={cell.audio} isRecording={!!take} disabled={isWaiting} />
            <Button
              stacked
              icon={take || cell.audio ? 'refresh' : 'mic'}
              label={t(take || cell.audio ? 'recordAll.again' : 'audio.record')}
              testID="record-again"
              disabled={isWaiting || isDenied}
              onPress={() => void recording.start(cell.id)}
            />
            <Button
              stacked
              icon="play-skip-forward"
              label={t('recordAll.skip')}
              testID="record-skip"
              disabled={isWaiting || isDenied}
              onPress={skip}
            />
          </Row>
          <Button
            tone="accent"
            icon={nextId ? 'arrow-forward' : 'checkmark'}
            label={t(nextId ? 'recordAll.next' : 'recordAll.finish')}
            testID="record-next"
            disabled={isWaiting || isDenied}
            style={{ minHeight: 1.5 * target }}
            onPress={keepAndGoOn}
          />
        </View>
      </Fill>
    </BottomSheet>
  );
}

interface ListenProps {
  audio: AudioAsset | null;
  isRecording: boolean;
  disabled: boolean;
}

/** Ends a take that is running, and plays it. */
function ListenButton({ audio, isRecording, disabled }: ListenProps) {
  const { recording } = useApp().drafts;
  const { isPlaying, isMissing, setPlaying } = usePlayback(audio);
  return (
    <Button
      stacked
      icon={isPlaying ? 'stop' : 'play'}
      label={t(isPlaying ? 'audio.stop' : 'recordAll.listen')}
      testID="record-play"
      disabled={disabled || (!isRecording && (!audio || isMissing))}
      onPress={async () => setPlaying(isRecording ? await recording.stop() : !isPlaying)}
    />
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  controls: { justifyContent: 'flex-end', padding: SPACE.m, gap: SPACE.s },
  half: { width: '50%' },
  status: { justifyContent: 'center' },
});
