import type { ExchangeServices } from './exchange';
import type { Photos } from './photos';
import type { SoundServices } from './sound';
import type { StorageServices } from './storage';
import type { SwitchInput } from './switches';
import type { Clock, Device } from './system';

export interface Services extends StorageServices, SoundServices, ExchangeServices {
  clock: Clock;
  photos: Photos;
  switchInput: SwitchInput;
  device: Device;
}
