import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/use-app';
import type { Question } from '@/types/overlay';

import { AppText } from './app-text';
import { Button } from './button';
import { Dialog } from './overlay-frame';

export function QuestionDialog({ title, detail, confirmLabel, cancelLabel, onConfirm, onDiscard }: Question) {
  const { t } = useTranslation();
  const { overlays } = useApp();
  const answer = (act: () => void) => () => {
    overlays.closeTop();
    act();
  };
  return (
    <Dialog label={title}>
      <AppText role="heading" bold size="lead">
        {title}
      </AppText>
      <AppText color="softText">{detail}</AppText>
      <Button
        tone={onDiscard ? 'accent' : 'warning'}
        label={confirmLabel}
        testID="confirm"
        onPress={answer(onConfirm)}
      />
      {onDiscard && (
        <Button tone="warning" label={t('common.discard')} testID="discard" onPress={answer(onDiscard)} />
      )}
      {cancelLabel !== null && (
        <Button label={cancelLabel ?? t('common.cancel')} testID="cancel" onPress={overlays.closeTop} />
      )}
    </Dialog>
  );
}
