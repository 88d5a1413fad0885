import type { View } from 'react-native';

/** A picture of the view, as base64. */
export async function capturePng(view: View): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
}
