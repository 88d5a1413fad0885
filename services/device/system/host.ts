import { Linking } from 'react-native';

export const openSettings = () =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );

/** A phone runs one copy of an app. */
export const claimData = async (): Promise<boolean> => true;
