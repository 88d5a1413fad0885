import { t } from '@/locales';
import { playerRound } from '@/rules/scanning/player-round';
import { gridTargets, libraryTargets, type ScanTarget } from '@/rules/scanning/scan-targets';
import type { ScanRound } from '@/rules/scanning/scanning';

import { isCovered, isScanning, maskedStoriesOf, type AppState } from './app-state';
import { playerViewOf } from './player-view';

/** Names what is being scanned, or is null when nothing is. The scan starts afresh when it changes. */
export function scannedPlaceOf(now: AppState): string | null {
  if (!isScanning(now) || isCovered(now) || now.inBackground || now.status !== 'ready') return null;
  const { screen, player, searchQuery } = now;
  if (screen.name === 'Library') return searchQuery ? 'search' : 'library';
  if (screen.name === 'HomeGrid') return screen.params.style;
  return screen.name === 'Player' && player && !player.leadingIn ? `visit ${player.visit}` : null;
}

const fromFirst = (targets: ScanTarget[]): ScanRound => ({ targets, resume: targets[0]?.id ?? '' });

export function scanRoundOf(now: AppState, toldUpTo: number): ScanRound {
  const { screen, player, settings, stories } = now;
  const { maskSettings } = maskedStoriesOf(now);
  if (screen.name === 'Library') return fromFirst(libraryTargets(now.searchQuery !== ''));
  if (screen.name === 'HomeGrid')
    return fromFirst(gridTargets(stories, screen.params.style, maskSettings, settings.scanPattern));
  const view = playerViewOf(now);
  if (!view) return fromFirst([]);
  const phrases = settings.talkBar ? settings.phrases : null;
  return playerRound(view, { maskSettings, phrases, toldUpTo, canRetrace: !!player?.trail.length });
}

/** What the auditory preview says. */
export function previewOf(target: ScanTarget): string {
  switch (target.kind) {
    case 'set':
      return t(`styles.${target.style}`);
    case 'slot':
      return target.story.title;
    case 'row':
      return t('scan.row', { row: target.row + 1 });
    case 'cell':
      return target.cell.label || target.cell.spokenText || t('common.cell', { position: target.position });
    case 'phrase':
      return target.text;
    default:
      return t(`scan.${target.kind}`);
  }
}
