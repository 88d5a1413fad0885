import { AppState } from 'react-native';

/** Runs `action` each time the app comes to the front. Returns a way to stop. */
export function onForeground(action: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') action();
  });
  return () => subscription.remove();
}
