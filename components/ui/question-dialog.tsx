import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/use-app';
import type { Question } from '@/types/overlay';

import { AppText } from './app-text';
import { Button } from './button';
import { Dialog } from './overlay-frame';

export function QuestionDialog({ title, detail, confirmLabel, onConfirm }: Question) {
  const { t } = useTranslation();
  const { overlays } = useApp();
  function confirm() {
    overlays.closeTop();
    onConfirm();
  }
  return (
    <Dialog label={title}>
      <AppText role="heading" bold size="lead">
        {title}
      </AppText>
      <AppText color="softText">{detail}</AppText>
      <Button tone="warning" label={confirmLabel} testID="confirm" onPress={confirm} />
      <Button label={t('common.cancel')} testID="cancel" onPress={overlays.closeTop} />
    </Dialog>
  );
}
