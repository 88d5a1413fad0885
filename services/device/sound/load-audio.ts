/** The one place that imports expo-audio, which keeps it out of the launch. */
export const loadAudio = () => import('expo-audio');
