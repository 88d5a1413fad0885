import { TIMING } from '@/constants/timing';
import { t } from '@/locales';
import { withSettings } from '@/rules/story/story-edits';
import { queueCrashReport } from '@/services/crash-queue';
import type { Services } from '@/services/interfaces/services';
import type { CurrentScreen, Navigator } from '@/types/navigation';

import { createStateStore, isScanning, watch } from './app-state';
import { handOverAtTheLock } from './hand-over';
import { createParts } from './parts';
import { keepVoiceAlive } from './voice-revival';

/** The whole app but for its screens, on whatever services it is handed. */
export function createApp(services: Services, navigator: Navigator) {
  const state = createStateStore();
  const parts = createParts({ state, services, navigator });
  const { overlays, saving, activity, voice, player, keys, lock } = parts;
  let leftAt = 0;
  const setSearchQuery = (searchQuery: string) => state.setState({ searchQuery });
  handOverAtTheLock(parts);
  watch(
    state,
    (now) => isScanning(now) || now.screen.name === 'Player',
    (awake) => services.device.keepAwake(awake),
  );

  /** None of this may hold up the first screen, and each part may fail without the others. */
  function tidyUp() {
    const { settings, isNewerFormat } = state.getState();
    void Promise.allSettled([
      services.media.clearTemporary(),
      services.backup.setEnabled(settings.cloudBackup),
      isNewerFormat || activity.purge(),
    ]);
  }

  async function start() {
    try {
      state.setState({ status: 'loading' });
      if (!(await services.device.claimData())) return state.setState({ status: 'open-elsewhere' });
      const { isNew } = await saving.open();
      await lock.load(isNew);
    } catch {
      return state.setState({ status: 'failed' });
    }
    state.setState({ status: 'ready' });
    keys.listen();
    parts.exchange.listen();
    keepVoiceAlive({ ...parts, hasDraft: parts.drafts.hasAny });
    void saving.tidyUp();
    services.clock.after(TIMING.afterLaunch, tidyUp);
  }

  return {
    ...parts,
    start,
    setSearchQuery,

    setScreen(screen: CurrentScreen) {
      const left = state.getState().screen;
      if (left.name === 'Player' && screen.name !== 'Player') voice.stop();
      state.setState({ screen });
    },

    setInBackground(inBackground: boolean) {
      if (inBackground === state.getState().inBackground) return;
      if (inBackground) leftAt = services.clock.now();
      else if (lock.wasAwayTooLong(leftAt)) lock.leaveEditMode();
      state.setState({ inBackground });
      if (inBackground) voice.stop();
    },

    /** No undo step, since the device's own setting must change with it. */
    async setCloudBackup(enabled: boolean) {
      const store = (cloudBackup: boolean) =>
        saving.save(({ content, history }) => ({ content: withSettings(content, { cloudBackup }), history }));
      if (!(await store(enabled))) return;
      try {
        await services.backup.setEnabled(enabled);
      } catch {
        await store(!enabled);
        overlays.warn(t('settings.backupFailed'));
      }
    },

    /** Android's Back. False leaves it to the navigator. */
    handleSystemBack(): boolean {
      if (overlays.closeTop()) return true;
      const { screen, searchQuery, editing } = state.getState();
      if (screen.name === 'Player') player.goBack();
      else if (screen.name !== 'Library') return false;
      else if (searchQuery !== '') setSearchQuery('');
      // Leaving would end Android's activity and its speech engine, and a communicator may not get back.
      else return !editing;
      return true;
    },

    reportCrash(error: unknown) {
      const { status, isNewerFormat } = state.getState();
      if (status !== 'ready' || isNewerFormat) return;
      queueCrashReport(services.store, error, services.clock.now()).catch(() => undefined);
    },

    /** Puts away whatever the screens were showing, so that they start again from the Library. */
    recover() {
      voice.stop();
      state.setState({ player: null, sheet: null, question: null, searchQuery: '' });
      overlays.warn(t('crash.recovered'));
    },
  };
}

export type App = ReturnType<typeof createApp>;
