import { createActivity } from './activity';
import type { Core } from './app-state';
import { createDrafts } from './drafts/drafts';
import { createEdits } from './edits';
import { createExchange } from './exchange/exchange';
import { createHistory } from './history';
import { createKeys } from './keys';
import { createLock } from './lock';
import { createMasks } from './masks';
import { createMedia } from './media';
import { createMessages } from './messages';
import { createOverlays } from './overlays';
import { createPlayer } from './player';
import { createSaving } from './saving';
import { createScanner } from './scanner';
import { createVoice } from './voice';
import { createWords } from './words';

/** The store's parts, in tiers. Each part is handed the tiers below it, and takes what it needs. */
export function createParts(core: Core) {
  const ground = { ...core, overlays: createOverlays(core), media: createMedia(core) };
  const keeping = {
    ...ground,
    saving: createSaving(ground),
    activity: createActivity(ground),
    voice: createVoice(ground),
    words: createWords(ground),
  };
  const acting = {
    ...keeping,
    edits: createEdits(keeping),
    history: createHistory(keeping),
    messages: createMessages(keeping),
    lock: createLock(keeping),
  };
  const playing = {
    ...acting,
    exchange: createExchange(acting),
    masks: createMasks(acting),
    player: createPlayer(acting),
  };
  const scanning = { ...playing, drafts: createDrafts(playing), scanner: createScanner(playing) };
  return { ...scanning, keys: createKeys(scanning) };
}
