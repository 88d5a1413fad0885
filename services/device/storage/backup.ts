import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Backup } from '@/services/interfaces/storage';

/** From modules/device-backup, which neither the web nor Expo Go contains. */
const deviceBackup = requireOptionalNativeModule<Omit<Backup, 'unavailable'>>('DeviceBackup');

export const backup: Backup = {
  unavailable: deviceBackup ? null : Platform.OS === 'web' ? 'web' : 'expo-go',
  setEnabled: async (enabled) => deviceBackup?.setEnabled(enabled),
  isTooLarge: async () => deviceBackup?.isTooLarge() ?? false,
};
