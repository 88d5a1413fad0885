import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** Takes no second press while a save is under way. */
export function SaveButton({ onSave, disabled }: { onSave(): Promise<void>; disabled?: boolean }) {
  const { t } = useTranslation();
  const [saving, setSaving] = useState(false);
  function save() {
    setSaving(true);
    void onSave().finally(() => setSaving(false));
  }
  return (
    <Button
      steady
      tone="accent"
      label={t('common.save')}
      testID="save"
      disabled={saving || disabled}
      onPress={save}
    />
  );
}
