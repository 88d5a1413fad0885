import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/layout';
import { useApp, useAppState } from '@/hooks/use-app';
import { t } from '@/locales';
import { contentOf } from '@/store/app-state';

/** The Library's Import button, and its quiet word about work that no backup holds. */
export function LibraryFiles() {
  const { exchange } = useApp();
  const needsBackup = useStore(exchange.state, (state) => state.needsBackup);
  // The Library stays mounted under other screens, where an edit need not pay for the check.
  const inView = useAppState(useShallow((state) => state.screen.name === 'Library' && contentOf(state)));
  useEffect(() => {
    if (inView) void exchange.checkBackup();
  }, [inView, exchange]);

  return (
    <Row>
      <Button
        icon="download"
        label={t('importing.action')}
        aria-label={t('importing.hint')}
        testID="import-file"
        onPress={() => void exchange.chooseFile()}
      />
      <Fill>{needsBackup && <Hint testID="backup-needed">{t('backupFile.needed')}</Hint>}</Fill>
    </Row>
  );
}
