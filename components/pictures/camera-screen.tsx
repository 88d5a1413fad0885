import { useEffect, useRef, useState } from 'react';
import type { CameraType } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { Loading } from '@/components/ui/loading';
import { RoundButton } from '@/components/ui/round-button';
import { SystemSettingsButton } from '@/components/ui/system-settings-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useLazy } from '@/hooks/use-lazy';
import { useMetrics } from '@/hooks/use-metrics';

import { cameraLibrary } from './lazy-camera';
import { useItemPicture } from './use-item-picture';
import { Viewfinder } from './viewfinder';

export function CameraScreen({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { overlays, drafts } = useApp();
  const { closeOnceAdded } = useItemPicture(itemId);
  const { window, insets, landscape } = useMetrics();
  const library = useLazy(cameraLibrary);
  const inBackground = useAppState((state) => state.inBackground);
  const promptsMade = useRef(0);
  const [promptsWanted, setPromptsWanted] = useState(1);
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied' | 'broken'>('asking');
  const [facing, setFacing] = useState<CameraType>('back');
  const [camera, setCamera] = useState<{ shoot(): Promise<string> } | null>(null);
  const [isShooting, setShooting] = useState(false);

  // It prompts only when asked to, and merely looks again on return from the system's settings.
  useEffect(() => {
    if (!library || inBackground) return;
    const answer =
      promptsMade.current === promptsWanted
        ? library.Camera.getCameraPermissionsAsync()
        : library.Camera.requestCameraPermissionsAsync();
    promptsMade.current = promptsWanted;
    answer.then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('broken'),
    );
  }, [library, inBackground, promptsWanted]);

  async function capture() {
    if (!camera) return;
    setShooting(true);
    await closeOnceAdded(drafts.photos.addFromCamera(itemId, camera.shoot()));
    setShooting(false);
  }

  function flip() {
    setCamera(null);
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  const side = Math.min(window.width, window.height);
  const safeArea = { top: insets.top, bottom: insets.bottom, left: insets.left, right: insets.right };
  return (
    <View role="dialog" aria-modal aria-label={t('pictures.camera')} style={styles.screen}>
      {access === 'asking' && <Loading />}
      {access === 'broken' && <EmptyState icon="camera-outline" title={t('camera.broken')} />}
      {access === 'denied' && (
        <EmptyState icon="camera-outline" testID="camera-denied" title={t('camera.denied')}>
          <SystemSettingsButton testID="camera-settings" />
          <Button
            icon="camera"
            label={t('permissions.askAgain')}
            testID="camera-ask"
            onPress={() => setPromptsWanted(promptsWanted + 1)}
          />
        </EmptyState>
      )}
      {access === 'granted' && (
        // The preview fills its view, so a square one shows just what the crop will keep.
        <View style={[styles.viewfinder, { width: side, height: side }]}>
          <Viewfinder
            key={facing}
            facing={facing}
            onReady={(shoot) => setCamera({ shoot })}
            onBroken={() => setAccess('broken')}
          />
        </View>
      )}
      <View style={[styles.controls, safeArea, landscape && styles.controlsBeside]}>
        <RoundButton
          icon="close"
          label={t('common.close')}
          testID="cancel"
          style={styles.onPreview}
          onPress={overlays.closeSheet}
        />
        {access === 'granted' && (
          <>
            <RoundButton
              accent
              icon="camera"
              label={t('camera.capture')}
              testID="capture"
              disabled={!camera || isShooting}
              style={styles.shutter}
              onPress={capture}
            />
            <RoundButton
              icon="camera-reverse"
              label={t('camera.flip')}
              style={styles.onPreview}
              testID="flip-camera"
              disabled={isShooting}
              onPress={flip}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.sheet,
  },
  viewfinder: { overflow: 'hidden', borderRadius: RADIUS.card },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    padding: SPACE.xl,
    pointerEvents: 'box-none',
  },
  controlsBeside: { flexDirection: 'column' },
  onPreview: { margin: SPACE.m, backgroundColor: COLORS.scrim },
  shutter: { width: 72, height: 72 },
});
