import type { ActivityEvent } from '@/types/activity';

const CAUTION = [
  '### CAUTION ###',
  'The following data represents personal communication.',
  'Please respect privacy accordingly.',
];

const MNEMONICS: Record<ActivityEvent['kind'], string> = { speak: 'CAA', word: 'WPR', navigate: 'CTL' };

type Moment = Pick<ActivityEvent, 'timestamp' | 'utcOffset'>;

// Shifting by the event's own offset keeps its local time wherever the device is later.
const localStamp = ({ timestamp, utcOffset }: Moment) =>
  new Date(timestamp + utcOffset * 60_000).toISOString();

/** As 2027-01-06. */
export const localDay = (moment: Moment) => localStamp(moment).slice(0, 10);
/** As 14:02:11. */
export const localTime = (moment: Moment) => localStamp(moment).slice(11, 19);

const quoted = (text: string) =>
  `"${text.replace(/[\n\r\v\f\u0085\u2028\u2029]+/g, ' ').replace(/["“”]/g, "'")}"`;

export function toLam(events: ActivityEvent[]): string {
  const lines = [...CAUTION, ''];
  let day = '';
  for (const event of events) {
    const stamp = localStamp(event);
    if (!day || !stamp.startsWith(day)) {
      day = stamp.slice(0, 10);
      lines.push(`*[YY-MM-DD=${day.slice(2)}]*`);
    }
    lines.push(`${stamp.slice(11, 19)} ${MNEMONICS[event.kind]} ${quoted(event.text)}`);
  }
  return `${lines.join('\n')}\n`;
}
