import { mediaFiles } from '@/services/device/media/media-files';
import { clock } from '@/services/device/system/clock';
import type { SoundServices } from '@/services/interfaces/sound';

import { microphone } from './microphone';
import { openClip } from './open-clip';
import { createRecorder } from './recorder';
import { createRecordingPlayer } from './recording-player';
import { createSpeaker } from './speaker';
import { speechEngine } from './speech-engine';

export const createSoundServices = (): SoundServices => ({
  speaker: createSpeaker(speechEngine, clock),
  recordingPlayer: createRecordingPlayer(openClip, clock),
  recorder: createRecorder(microphone, mediaFiles.discard, clock),
});

export const soundServices = createSoundServices();
