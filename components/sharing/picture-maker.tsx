import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Loading } from '@/components/ui/loading';
import { Dialog } from '@/components/ui/overlay-frame';
import { MAX_SHARED_CELLS } from '@/constants/limits';
import { useApp, useAppState } from '@/hooks/use-app';
import { fileNameFor } from '@/rules/exchange/file-name';
import type { SharedCell } from '@/rules/exchange/sharing';

import { capturePng } from './capture';
import { StoryPoster } from './story-poster';

/** Draws the story out of sight, takes its picture and hands that to the system's share sheet. */
export function PictureMaker({ title, everyCell }: { title: string; everyCell: SharedCell[] }) {
  const { t } = useTranslation();
  const { services, overlays } = useApp();
  const poster = useRef<View>(null);
  const cells = everyCell.slice(0, MAX_SHARED_CELLS);
  const [laidOut, setLaidOut] = useState(false);
  const [drawn, setDrawn] = useState<string[]>([]);
  const picturesReady = useAppState(({ pictures }) =>
    cells.every(({ cell: { id, imageId } }) => !imageId || pictures[imageId] === null || drawn.includes(id)),
  );

  const share = useEffectEvent(async () => {
    const image = poster.current && (await capturePng(poster.current));
    // Closing the dialog, or locking, calls the sharing off.
    if (!image || !poster.current) return;
    await services.sharing.shareImage(fileNameFor(title, 'png'), image);
    if (everyCell.length > cells.length) overlays.notify(t('share.cut', { count: cells.length }));
  });

  const ready = laidOut && picturesReady;
  useEffect(() => {
    if (!ready) return;
    void share()
      .catch(() => overlays.warn(t('share.failed')))
      .then(() => poster.current && overlays.closeSheet());
  }, [ready, overlays, t]);

  return (
    <>
      <View aria-hidden style={styles.outOfSight} onLayout={() => setLaidOut(true)}>
        <StoryPoster
          ref={poster}
          title={title}
          cells={cells}
          onPictureDrawn={(cellId) => setDrawn((earlier) => [...earlier, cellId])}
        />
      </View>
      <Dialog label={t('share.title')}>
        <Loading />
        <Hint centered>{t('share.making')}</Hint>
        <Button label={t('common.cancel')} testID="cancel" onPress={overlays.closeSheet} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ outOfSight: { position: 'absolute', top: 0, left: '100%' } });
