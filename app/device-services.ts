import { mediaFiles } from '@/services/device/media/media-files';
import { photos } from '@/services/device/media/photos';
import { sharing } from '@/services/device/media/sharing';
import { openClip } from '@/services/device/sound/open-clip';
import { createRecorder } from '@/services/device/sound/recorder';
import { createRecordingPlayer } from '@/services/device/sound/recording-player';
import { createSpeaker } from '@/services/device/sound/speaker';
import { speechEngine } from '@/services/device/sound/speech-engine';
import { backup } from '@/services/device/storage/backup';
import { logStore } from '@/services/device/storage/log-store';
import { asyncStore } from '@/services/device/storage/async-store';
import { vault } from '@/services/device/storage/vault';
import { keySource } from '@/services/device/switches/key-source';
import { createSwitchInput } from '@/services/device/switches/switch-input';
import { clock } from '@/services/device/system/clock';
import { device } from '@/services/device/system/device';
import type { Services } from '@/services/interfaces';

export const deviceServices: Services = {
  store: asyncStore,
  logStore,
  vault,
  clock,
  speaker: createSpeaker(speechEngine, clock),
  recordingPlayer: createRecordingPlayer(openClip, clock),
  recorder: createRecorder(mediaFiles.discard),
  photos,
  media: mediaFiles,
  sharing,
  backup,
  switchInput: createSwitchInput(keySource),
  device,
};
