import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Backup } from '@/services/interfaces/storage';

/** From modules/device-backup, which neither the web nor Expo Go contains. */
const deviceBackup = requireOptionalNativeModule<Omit<Backup, 'unavailable'>>('DeviceBackup');

const whyMissing = () => (Platform.OS === 'web' ? 'web' : isRunningInExpoGo() ? 'expo-go' : 'build');

export const backup: Backup = {
  unavailable: deviceBackup ? null : whyMissing(),
  setEnabled: async (enabled) => deviceBackup?.setEnabled(enabled),
  isTooLarge: async () => deviceBackup?.isTooLarge() ?? false,
};
