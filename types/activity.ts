export type AccessMethod = 'touch' | 'scan';

export interface ActivityEvent {
  /** Milliseconds since 1970. */
  timestamp: number;
  /** Minutes east of UTC where the event happened. */
  utcOffset: number;
  kind: 'speak' | 'word' | 'navigate';
  text: string;
  method: AccessMethod;
  cellId: string;
}

/** Some of the log, latest first. */
export interface LogStretch {
  events: ActivityEvent[];
  /** Reads on into the past. Null at the log's start. */
  earlier: (() => Promise<LogStretch>) | null;
}
