import { exchangeServices } from '@/services/device/exchange/exchange-services';
import { photos } from '@/services/device/photos/photos';
import { soundServices } from '@/services/device/sound/sound-services';
import { storageServices } from '@/services/device/storage/storage-services';
import { keySource } from '@/services/device/switches/key-source';
import { createSwitchInput } from '@/services/device/switches/switch-input';
import { clock } from '@/services/device/system/clock';
import { device } from '@/services/device/system/device';
import type { Services } from '@/services/interfaces/services';

export const deviceServices: Services = {
  ...storageServices,
  ...soundServices,
  ...exchangeServices,
  clock,
  photos,
  switchInput: createSwitchInput(keySource),
  device,
};
