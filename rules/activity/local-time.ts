import type { Moment } from '@/types/activity';

const DAY_MS = 24 * 3_600_000;

// Shifting by the event's own offset keeps its local time wherever the device is later.
const localMs = ({ timestamp, utcOffset }: Moment) => timestamp + utcOffset * 60_000;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Days since 1970: a quick way to tell whether two moments share a day. */
export const dayNumber = (moment: Moment) => Math.floor(localMs(moment) / DAY_MS);

/** As 2027-01-06. */
export const localDay = (moment: Moment) => new Date(localMs(moment)).toISOString().slice(0, 10);

/** As 14:02:11. Not through `toISOString`, which is most of the time of a long export. */
export function localTime(moment: Moment): string {
  const time = new Date(localMs(moment));
  return `${twoDigits(time.getUTCHours())}:${twoDigits(time.getUTCMinutes())}:${twoDigits(time.getUTCSeconds())}`;
}
