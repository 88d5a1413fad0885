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
