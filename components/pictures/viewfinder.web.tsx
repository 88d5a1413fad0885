import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ViewfinderProps } from './viewfinder-props';

async function shoot(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
}

/**
 * In a browser, expo-camera's view says that it is ready before its first frame, and never stops a stream
 * that it opened for a flip or that arrives after it has closed.
 */
export function Viewfinder({ facing, onReady, onBroken }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [isMirror, setMirror] = useState(false);
  const reportBroken = useEffectEvent(onBroken);

  useEffect(() => {
    const facingMode = facing === 'back' ? 'environment' : 'user';
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode, height: 1080 } }).then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        setMirror(stream.getVideoTracks()[0]?.getSettings().facingMode !== 'environment');
        return stream.getTracks();
      },
      () => reportBroken(),
    );
    return () => void opening.then((tracks) => tracks?.forEach((track) => track.stop()));
  }, [facing]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover', scale: isMirror ? '-1 1' : 'none' }}
      onLoadedData={({ currentTarget }) => onReady(() => shoot(currentTarget))}
    />
  );
}
