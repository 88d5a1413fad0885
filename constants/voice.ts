/** How long the app waits for a sound, in milliseconds. */
export const VOICE_PATIENCE = {
  /** For the list of voices, without which the engine might pick one that needs the network. */
  voiceList: 1500,
  /** For a recording, before its text is spoken instead. */
  recording: 2000,
  /** Before a notice says that the voice is slow. */
  notice: 3000,
  /** Before a sound that has not begun is cancelled. */
  start: 10_000,
  /** The same for the second try of a message. The engine is awake by then, or dead. */
  secondStart: 4000,
} as const;

export const PREVIEW_VOLUME = 0.4;
