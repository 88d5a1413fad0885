import { t } from '@/locales';
import { dayLabel } from '@/rules/dates';
import type { ActivityEvent } from '@/types/activity';

import { dayNumber, localDay } from './local-time';

/** What the communicator did with one story on one day. */
export interface DayProgress {
  day: string;
  begun: number;
  finished: number;
  cellsSaid: number;
  /** The plan's step when the day's last cell was said. */
  step: number | undefined;
}

/** After one of these, the next cell that is said begins a telling. */
const FRESH_STARTS = new Set<ActivityEvent['type']>(['open', 'home', 'lock']);

/** The days on which the communicator said something in a story, earliest first. Nobody else's speech counts. */
export function progressOf(events: ActivityEvent[], storyId: string): DayProgress[] {
  const days = new Map<number, DayProgress>();
  let isTelling = false;
  for (const event of events) {
    const { type, actor, step } = event;
    if (FRESH_STARTS.has(type)) isTelling = false;
    if (event.storyId !== storyId || actor !== 'communicator' || (type !== 'cell' && type !== 'finish'))
      continue;
    const day = days.get(dayNumber(event)) ?? {
      day: localDay(event),
      begun: 0,
      finished: 0,
      cellsSaid: 0,
      step,
    };
    days.set(dayNumber(event), day);
    if (type === 'finish') day.finished += 1;
    else {
      if (!isTelling) day.begun += 1;
      day.cellsSaid += 1;
      day.step = step;
    }
    isTelling = type === 'cell';
  }
  return [...days].sort(([a], [b]) => a - b).map(([, day]) => day);
}

export interface ProgressTable {
  heading: string;
  columns: string[];
  rows: string[][];
}

/** The figures in words, latest day first, for the screen and for print. */
export const progressTable = (days: DayProgress[]): ProgressTable => ({
  heading: t('progress.byDay'),
  columns: (['day', 'begun', 'finished', 'cellsSaid', 'step'] as const).map((name) => t(`progress.${name}`)),
  rows: days
    .map(({ day, begun, finished, cellsSaid, step }) =>
      [dayLabel(day, 'MMM d'), begun, finished, cellsSaid, step ?? t('progress.noStep')].map(String),
    )
    .reverse(),
});

export function progressSummary(days: DayProgress[]): string {
  const total = (figure: 'begun' | 'finished') => days.reduce((sum, day) => sum + day[figure], 0);
  return t('progress.summary', { count: total('finished'), begun: total('begun') });
}
