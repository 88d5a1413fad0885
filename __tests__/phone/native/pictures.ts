// A photo's file holds only its size, as JSON. Anything else is no picture.
import { useEffect, useImperativeHandle, type Ref } from 'react';

import { cacheFile, readFile, writeFile } from './disk';
import { createPermission, delay, deviceState, isAndroid, reportAppState } from './system';

interface Size {
  width: number;
  height: number;
}

export const cameraPermission = createPermission();

export const pictures = deviceState(() => ({
  camerasOn: 0,
  /** Native images that have not been released. */
  held: 0,
  /** The content of each file that the editor chooses in the system's picker. */
  toPick: [] as string[],
}));

function held<Native extends object>(object: Native) {
  pictures.held += 1;
  return Object.assign(object, { release: () => void (pictures.held -= 1) });
}

export function CameraView({ ref, onCameraReady }: { ref: Ref<object>; onCameraReady(): void }) {
  useImperativeHandle(ref, () => ({
    takePicture: async () => ({ uri: writeFile(cacheFile('Camera', 'jpg'), '{"width":3000,"height":4000}') }),
  }));
  useEffect(() => {
    pictures.camerasOn += 1;
    void delay(50).then(onCameraReady);
    return () => void (pictures.camerasOn -= 1);
  }, [onCameraReady]);
  return null;
}

export const ExpoCamera = {
  getCameraPermissionsAsync: cameraPermission.get,
  requestCameraPermissionsAsync: cameraPermission.request,
};

export const ExponentImagePicker = {
  async launchImageLibraryAsync({ allowsMultipleSelection = false }) {
    // Android's picker is another app's activity.
    if (isAndroid()) reportAppState('background');
    await delay(100);
    if (isAndroid()) reportAppState('active');
    const chosen = pictures.toPick.slice(0, allowsMultipleSelection ? undefined : 1);
    const assets = chosen.map((content) => ({ uri: writeFile(cacheFile('ImagePicker', 'jpeg'), content) }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

export async function loadImage({ uri }: { uri: string }, { maxWidth }: { maxWidth: number }) {
  const { width, height } = JSON.parse(readFile(uri) ?? '') as Size;
  const scale = Math.min(1, maxWidth / Math.max(width, height));
  return held({ width: Math.round(width * scale), height: Math.round(height * scale) });
}

export const ExpoImageManipulator = {
  manipulate({ width, height }: Size) {
    const become = (size: Size): object => {
      ({ width, height } = size);
      return context;
    };
    const context = held({
      resize: become,
      rotate: (degrees: number) =>
        become(degrees % 180 ? { width: height, height: width } : { width, height }),
      crop(region: Size & { originX: number; originY: number }) {
        const fits = region.originX + region.width <= width && region.originY + region.height <= height;
        if (!fits) throw new Error('Invalid crop options');
        return become(region);
      },
      renderAsync: async () =>
        held({
          width,
          height,
          saveAsync: async ({ format }: { format: string }) => ({
            uri: writeFile(cacheFile('ImageManipulator', format), JSON.stringify({ width, height })),
          }),
        }),
    });
    return context;
  },
};
