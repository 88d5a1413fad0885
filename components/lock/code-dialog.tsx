import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Dialog } from '@/components/ui/overlay-frame';
import { RoundButton } from '@/components/ui/round-button';
import { CODE_LENGTH } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import type { EntryStep } from '@/rules/lock/code-entry';
import { spellNumber } from '@/rules/lock/spelled-number';
import { countTo } from '@/rules/numbers';

import { EntryMessage } from './entry-message';
import { Keypad } from './keypad';
import { useCodeReset } from './use-lock-note';

export function CodeDialog({ changing }: { changing: boolean }) {
  const { lock, overlays } = useApp();
  const { landscape } = useMetrics();
  const lockedOut = useAppState((state) => state.lock.lockedOutAt !== null);
  const entry = useStore(lock.entry);
  const { step, digits } = entry;
  if (step.name === 'confirmWait') return <ConfirmWait />;

  const title = t(`lock.${step.name}`);
  return (
    <Dialog label={title} wide={landscape}>
      <View style={[styles.parts, landscape && styles.sideBySide]}>
        <View style={[styles.parts, landscape && styles.half]}>
          <Row>
            <AppText role="heading" bold size="lead" style={styles.half}>
              {title}
            </AppText>
            <RoundButton
              icon="close"
              label={t('common.close')}
              testID="cancel"
              onPress={overlays.closeSheet}
            />
          </Row>
          {step.name === 'number' && (
            <AppText aria-live="polite" bold centered color="accent" testID="number-words">
              {spellNumber(step.number)}
            </AppText>
          )}
          <Row
            accessible
            role="img"
            aria-label={t('lock.digits', { count: digits.length })}
            style={styles.dots}
          >
            {countTo(CODE_LENGTH).map((index) => (
              <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
            ))}
          </Row>
          <View style={styles.message}>
            <EntryMessage {...entry} changing={changing} />
          </View>
          <OtherWayIn step={step} />
        </View>
        <Keypad
          disabled={lockedOut}
          onDigit={(digit) => void lock.press({ type: 'digit', digit })}
          onErase={() => void lock.press({ type: 'erase' })}
        />
      </View>
    </Dialog>
  );
}

/** Leads from the code to replacing it, and back. */
function OtherWayIn({ step }: { step: EntryStep }) {
  const { press } = useApp().lock;
  const hasCode = useAppState((state) => state.lock.code !== null);
  const reset = useCodeReset();
  if (step.name === 'number' && hasCode)
    return (
      <Button
        label={t('lock.remembered')}
        testID="remembered-code"
        onPress={() => void press({ type: 'startOver' })}
      />
    );
  if (step.name !== 'enter' || reset?.stage === 'waiting') return null;
  return (
    <Button
      label={t(reset ? 'lock.chooseNew' : 'lock.forgot')}
      testID="forgot-code"
      onPress={() => void press({ type: 'forgot' })}
    />
  );
}

function ConfirmWait() {
  const { press } = useApp().lock;
  return (
    <Dialog label={t('lock.forgot')} wide>
      <AppText role="heading" bold size="lead">
        {t('lock.forgot')}
      </AppText>
      <AppText color="softText">{t('lock.forgotDetail')}</AppText>
      <Button
        tone="accent"
        label={t('lock.startWait')}
        testID="confirm"
        onPress={() => void press({ type: 'startWait' })}
      />
      <Button label={t('common.cancel')} testID="cancel" onPress={() => void press({ type: 'startOver' })} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.m },
  sideBySide: { flexDirection: 'row', gap: SPACE.xl },
  half: { flex: 1 },
  dots: { justifyContent: 'center', gap: SPACE.l },
  dot: { width: 18, height: 18, borderRadius: RADIUS.round, borderWidth: 2, borderColor: COLORS.accent },
  filledDot: { backgroundColor: COLORS.accent },
  message: { minHeight: 44, justifyContent: 'center' },
});
