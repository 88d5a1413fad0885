import * as v from 'valibot';

import { VISIBILITIES, type Cell, type Story } from './story';

export const ACCESS_METHODS = ['touch', 'scan'] as const;
export type AccessMethod = (typeof ACCESS_METHODS)[number];

/** Something that has just happened, as the part that did it tells the log. */
export type Fact =
  /** A story was opened, or the communicator has said every responding cell of its line. */
  | { type: 'open' | 'finish'; story: Story }
  /** A cell's sound began. */
  | { type: 'cell'; story: Story; cell: Cell }
  /** Again, or one of the talk bar's phrases. */
  | { type: 'phrase'; text: string; story?: Story }
  /** `position` counts from 1. */
  | { type: 'page'; story: Story; cell?: Cell; position: number }
  /** Where a link, or the way back from one, arrived. */
  | { type: 'link' | 'back'; story: Story; cell?: Cell }
  | { type: 'word'; text: string }
  | { type: 'home' | 'unlock' | 'lock' };

export const eventSchema = v.object({
  /** Milliseconds since 1970. */
  timestamp: v.number(),
  /** Minutes east of UTC where the event happened. */
  utcOffset: v.number(),
  /** Beside the facts, `gap` stands for events that were lost, and `worded` is a move logged by release 1. */
  type: v.picklist([
    ...(['open', 'finish', 'cell', 'phrase', 'page', 'link', 'back', 'word', 'home'] as const),
    ...(['unlock', 'lock', 'gap', 'worded'] as const),
  ]),
  /** Release 1 did not record who acted. */
  actor: v.optional(v.picklist(['communicator', 'editor', 'app'])),
  method: v.optional(v.picklist(ACCESS_METHODS)),
  /** What was said or picked, or the title of the story that was opened or finished, as it was then. */
  text: v.optional(v.string()),
  storyId: v.optional(v.string()),
  /** The step of the story's teaching plan. */
  step: v.optional(v.number()),
  cellId: v.optional(v.string()),
  visibility: v.optional(v.picklist(VISIBILITIES)),
  position: v.optional(v.number()),
});

export type ActivityEvent = v.InferOutput<typeof eventSchema>;
export type Moment = Pick<ActivityEvent, 'timestamp' | 'utcOffset'>;

/** Some of the log, latest first. */
export interface LogStretch {
  events: ActivityEvent[];
  /** Reads on into the past. Null at the log's start. */
  earlier: (() => Promise<LogStretch>) | null;
}
