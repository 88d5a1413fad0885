import { Hint } from '@/components/ui/app-text';
import { TaskButton } from '@/components/ui/task-button';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';

export function BackupSection() {
  const { exchange } = useApp();
  return (
    <>
      <TaskButton
        icon="archive"
        label={t('backupFile.action')}
        testID="backup-file"
        onPress={exchange.backUp}
      />
      <Hint>{t('backupFile.about')}</Hint>
    </>
  );
}
