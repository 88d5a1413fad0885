/** Apple's voices are reported to double their speed at 0.68 of their own scale, where 0.5 is normal. */
const DOUBLE_SPEED = 0.68 / 0.5;

/**
 * The rate that makes an Apple voice speak `speed` times as fast as normal. expo-speech and WebKit both treat
 * Apple's scale as proportional, which it is not: their 1.5 is well over double speed.
 */
export const appleRate = (speed: number) => (speed <= 1 ? speed : 1 + (speed - 1) * (DOUBLE_SPEED - 1));
