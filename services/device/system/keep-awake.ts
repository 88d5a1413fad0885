import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createQueue } from '@/services/queue';

import { onForeground } from './on-foreground';

const inTurn = createQueue();
let isWanted = false;

// A browser grants its lock late, or not at all when the battery is low, so each change waits for the last.
function apply() {
  inTurn(isWanted ? activateKeepAwakeAsync : deactivateKeepAwake).catch(() => {});
}

// A browser takes the lock back whenever the page is hidden.
onForeground(() => isWanted && apply());

export function keepAwake(on: boolean) {
  if (on === isWanted) return;
  isWanted = on;
  apply();
}
