import { useEffect } from 'react';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SystemSettingsButton } from '@/components/ui/system-settings-button';
import { useApp, useAppState } from '@/hooks/use-app';
import { useDraftsState } from '@/hooks/use-draft';
import { t } from '@/locales';

/** Looks again on return to the app, since the permission is changed in the system's settings. */
export function useMicrophoneDenied(): boolean {
  const { recording } = useApp().drafts;
  const inBackground = useAppState((state) => state.inBackground);
  useEffect(() => {
    if (!inBackground) void recording.checkMicrophone();
  }, [recording, inBackground]);
  return useDraftsState((state) => state.isMicrophoneDenied);
}

/** Android reports a prompt that was only dismissed as a refusal, until it is asked again. */
export function MicrophoneDenied({ itemId }: { itemId: string }) {
  const { recording } = useApp().drafts;
  return (
    <>
      <Hint testID="microphone-denied" color="warningText">
        {t('audio.denied')}
      </Hint>
      <SystemSettingsButton />
      <Button
        icon="mic"
        label={t('permissions.askAgain')}
        testID="microphone-ask"
        onPress={() => void recording.start(itemId)}
      />
    </>
  );
}
