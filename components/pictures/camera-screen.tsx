import { useEffect, useRef, useState } from 'react';
import type { CameraType, CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Loading } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { SystemSettingsButton } from '@/components/ui/system-settings-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { lazyModule, useLazy } from '@/hooks/use-lazy';
import { useMetrics } from '@/hooks/use-metrics';
import type { PictureRequest } from '@/types/overlay';

import { usePictureRequest } from './use-picture-request';

const cameraLibrary = lazyModule(() => import('expo-camera'));

export function CameraScreen(request: PictureRequest) {
  const { t } = useTranslation();
  const { overlays } = useApp();
  const { pickPhoto } = usePictureRequest(request);
  const { window, insets, landscape } = useMetrics();
  const library = useLazy(cameraLibrary);
  const inBackground = useAppState((state) => state.inBackground);
  const camera = useRef<CameraView>(null);
  const asked = useRef(false);
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied' | 'broken'>('asking');
  const [facing, setFacing] = useState<CameraType>('back');
  const [ready, setReady] = useState(false);

  // It prompts once, and looks again on return from the system's settings.
  useEffect(() => {
    if (!library || inBackground) return;
    const answer = asked.current
      ? library.Camera.getCameraPermissionsAsync()
      : library.Camera.requestCameraPermissionsAsync();
    asked.current = true;
    answer.then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('broken'),
    );
  }, [library, inBackground]);

  async function capture() {
    if (!camera.current) return;
    setReady(false);
    await pickPhoto(
      camera.current.takePictureAsync({ quality: 0.9 }).then(({ uri }) => uri),
      'camera',
    );
    setReady(true);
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
        </EmptyState>
      )}
      {access === 'granted' && library && (
        // The preview fills its view, so a square one shows just what the crop will keep.
        <View style={[styles.viewfinder, { width: side, height: side }]}>
          <library.CameraView
            ref={camera}
            facing={facing}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setReady(true)}
            onMountError={() => setAccess('broken')}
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
              disabled={!ready}
              style={styles.shutter}
              onPress={capture}
            />
            <RoundButton
              icon="camera-reverse"
              label={t('camera.flip')}
              style={styles.onPreview}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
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
