import type { ActivityEvent } from '@/types/activity';

const CAUTION = [
  '### CAUTION ###',
  'The following data represents personal communication.',
  'Please respect privacy accordingly.',
];

const MNEMONICS: Record<ActivityEvent['kind'], string> = { speak: 'CAA', word: 'WPR', navigate: 'CTL' };

type Moment = Pick<ActivityEvent, 'timestamp' | 'utcOffset'>;

const DAY_MS = 24 * 3_600_000;

// Shifting by the event's own offset keeps its local time wherever the device is later.
const localMs = ({ timestamp, utcOffset }: Moment) => timestamp + utcOffset * 60_000;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** As 2027-01-06. */
export const localDay = (moment: Moment) => new Date(localMs(moment)).toISOString().slice(0, 10);

/** As 14:02:11. Not through `toISOString`, which is most of the time of a long export. */
export function localTime(moment: Moment): string {
  const time = new Date(localMs(moment));
  return `${twoDigits(time.getUTCHours())}:${twoDigits(time.getUTCMinutes())}:${twoDigits(time.getUTCSeconds())}`;
}

const quoted = (text: string) =>
  `"${text.replace(/[\n\r\v\f\u0085\u2028\u2029]+/g, ' ').replace(/["“”]/g, "'")}"`;

export function toLam(events: ActivityEvent[]): string {
  const lines = [...CAUTION, ''];
  let dayNumber: number | undefined;
  for (const event of events) {
    const number = Math.floor(localMs(event) / DAY_MS);
    if (number !== dayNumber) lines.push(`*[YY-MM-DD=${localDay(event).slice(2)}]*`);
    dayNumber = number;
    lines.push(`${localTime(event)} ${MNEMONICS[event.kind]} ${quoted(event.text)}`);
  }
  return `${lines.join('\n')}\n`;
}
