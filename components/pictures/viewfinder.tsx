import type { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useLazy } from '@/hooks/use-lazy';

import { cameraLibrary } from './lazy-camera';
import type { ViewfinderProps } from './viewfinder-props';

export function Viewfinder({ facing, onReady, onBroken }: ViewfinderProps) {
  const library = useLazy(cameraLibrary);
  const view = useRef<CameraView>(null);
  function reportReady() {
    const camera = view.current;
    if (camera) onReady(async () => (await camera.takePictureAsync({ quality: 0.9 })).uri);
  }
  if (!library) return null;
  return (
    <library.CameraView
      ref={view}
      facing={facing}
      style={StyleSheet.absoluteFill}
      onCameraReady={reportReady}
      onMountError={onBroken}
    />
  );
}
