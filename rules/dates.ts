import { format } from 'date-fns/format';

/** As "Jan 6, 2027, 14:02". */
export const dateAndTime = (moment: string) => format(moment, 'MMM d, yyyy, HH:mm');

/** For a day such as 2027-01-06. Noon keeps it the same day in every time zone. */
export const dayLabel = (day: string, pattern: string) => format(`${day}T12:00`, pattern);
