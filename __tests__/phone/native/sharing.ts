// After expo-sharing's SharingModule.kt and SharingModule.swift.
import { File } from 'expo-file-system';

import { delay, deviceState, isAndroid, reportAppState } from './system';

export const shareSheet = deviceState(() => ({
  isOpen: false,
  shared: [] as { file: File; mimeType?: string }[],
}));

export const ExpoSharing = {
  async shareAsync(url: string, { mimeType }: { mimeType?: string }) {
    if (shareSheet.isOpen && isAndroid()) throw new Error('Another share request is being processed now');
    if (!url.startsWith('file:') || !new File(url).exists) throw new Error('Not allowed to read the file');
    shareSheet.shared.push({ file: new File(url), mimeType });
    shareSheet.isOpen = true;
    if (isAndroid()) reportAppState('background');
    await delay(1000);
    shareSheet.isOpen = false;
    if (isAndroid()) reportAppState('active');
  },
};
