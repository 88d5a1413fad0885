import { Linking } from 'react-native';

export function onFileOpened(listener: (uri: string) => void) {
  function pass(url: string | null) {
    if (url && /^(?:file|content):/.test(url)) listener(url);
  }
  Linking.getInitialURL().then(pass, () => undefined);
  Linking.addEventListener('url', ({ url }) => pass(url));
}
