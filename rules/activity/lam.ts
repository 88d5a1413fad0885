import type { ActivityEvent } from '@/types/activity';

import { dayNumber, localDay, localTime } from './local-time';
import { isSpeech, wordsOf } from './wording';

const CAUTION = [
  '### CAUTION ###',
  'The following data represents personal communication.',
  'Please respect privacy accordingly.',
];

const mnemonicOf = (event: ActivityEvent) =>
  isSpeech(event) ? 'CAA' : event.type === 'word' ? 'WPR' : 'CTL';

const quoted = (text: string) =>
  `"${text.replace(/[\n\r\v\f\u0085\u2028\u2029]+/g, ' ').replace(/["“”]/g, "'")}"`;

/**
 * In LAM only the "Edit mode" lines tell an editor's taps from the communicator's. A relaunch, or tracking
 * that starts while unlocked, logs no such line, so one is added wherever the person acting changes.
 */
function withEditModeLines(events: ActivityEvent[]): ActivityEvent[] {
  let editing = false;
  return events.flatMap((event) => {
    const { type, actor, timestamp, utcOffset } = event;
    const wasEditing = editing;
    if (type === 'unlock' || type === 'lock') {
      editing = type === 'unlock';
      return event;
    }
    if (actor) editing = actor === 'editor';
    return editing === wasEditing
      ? event
      : [{ timestamp, utcOffset, type: editing ? 'unlock' : 'lock' }, event];
  });
}

export function toLam(events: ActivityEvent[]): string {
  const lines = [...CAUTION, ''];
  // A log repeats itself, and looking a sentence up is slow enough to show in a long export.
  const entries = new Map<string, string>();
  let day: number | undefined;
  for (const event of withEditModeLines(events)) {
    if (dayNumber(event) !== day) lines.push(`*[YY-MM-DD=${localDay(event).slice(2)}]*`);
    day = dayNumber(event);
    const key = `${event.type} ${event.actor} ${event.step} ${event.position} ${event.text}`;
    const entry = entries.get(key) ?? `${mnemonicOf(event)} ${quoted(wordsOf(event))}`;
    entries.set(key, entry);
    lines.push(`${localTime(event)} ${entry}`);
  }
  return `${lines.join('\n')}\n`;
}
