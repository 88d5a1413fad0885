import { progressOf, progressSummary, progressTable } from '@/rules/activity/progress';
import type { ActivityEvent } from '@/types/activity';

/** Events of the park on a day of January, by the communicator unless `rest` says otherwise. */
const on = (day: number, types: ActivityEvent['type'][], rest: Partial<ActivityEvent> = {}) =>
  types.map((type): ActivityEvent => {
    const timestamp = Date.UTC(2027, 0, day, 12);
    return { timestamp, utcOffset: 0, type, actor: 'communicator', storyId: 'park', ...rest };
  });

it('counts a telling from its first cell, and a new one after a finish or another opening', () => {
  const events = on(6, ['open', 'open', 'cell', 'page', 'cell', 'finish', 'cell', 'phrase', 'open', 'cell']);
  expect(progressOf(events, 'park')).toEqual([{ day: '2027-01-06', begun: 3, finished: 1, cellsSaid: 4 }]);
});

it.each<Partial<ActivityEvent>>([
  { actor: 'editor' },
  { actor: 'app' },
  { actor: undefined },
  { storyId: 'zoo' },
])('leaves out %j', (other) =>
  expect(progressOf(on(6, ['open', 'cell', 'finish'], other), 'park')).toEqual([]),
);

it('gives each day its last step, in the order of the calendar whatever the clock did', () => {
  const events = [
    ...on(7, ['open', 'cell', 'finish'], { step: 1 }),
    ...on(7, ['open', 'cell', 'cell'], { step: 2 }),
    ...on(5, ['open', 'cell']),
  ];
  const days = progressOf(events, 'park');
  expect(progressTable(days)).toMatchObject({
    columns: ['Day', 'Begun', 'Finished', 'Cells said', 'Step'],
    rows: [
      ['Jan 7', '2', '1', '3', '2'],
      ['Jan 5', '1', '0', '1', '–'],
    ],
  });
  expect(progressSummary(days)).toBe('1 telling finished, of 3 begun in the last 30 days.');
});
