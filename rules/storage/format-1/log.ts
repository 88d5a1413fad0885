import * as v from 'valibot';

import { ACCESS_METHODS, type ActivityEvent } from '@/types/activity';

const TYPES = { speak: 'cell', word: 'word', navigate: 'worded' } as const;
const EDIT_MODE_LINES = new Map<string, ActivityEvent['type']>([
  ['Edit mode on', 'unlock'],
  ['Edit mode off', 'lock'],
]);

const row = v.pipe(
  v.tuple([
    v.number(),
    v.number(),
    v.picklist(['speak', 'word', 'navigate']),
    v.picklist(ACCESS_METHODS),
    v.string(),
    v.string(),
  ]),
  v.transform(([timestamp, utcOffset, kind, method, cellId, text]): ActivityEvent => {
    const type = (kind === 'navigate' && EDIT_MODE_LINES.get(text)) || TYPES[kind];
    return { timestamp, utcOffset, type, method, text, cellId: cellId || undefined };
  }),
);

/** Reads a part of release 1's log, which held sentences and did not say who acted. */
export const logPartFromFormat1 = v.array(row);
