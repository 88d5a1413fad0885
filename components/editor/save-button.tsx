import { useTranslation } from 'react-i18next';

import { TaskButton } from '@/components/ui/task-button';

export function SaveButton({ onSave, disabled }: { onSave(): Promise<void>; disabled?: boolean }) {
  const { t } = useTranslation();
  return (
    <TaskButton
      steady
      compact
      tone="accent"
      label={t('common.save')}
      testID="save"
      disabled={disabled}
      onPress={onSave}
    />
  );
}
