import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Dialog } from '@/components/ui/overlay-frame';
import { RoundButton } from '@/components/ui/round-button';
import { CODE_LENGTH } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useNow } from '@/hooks/use-now';
import { lockOutLeft } from '@/rules/lock/lock';
import { countTo } from '@/rules/numbers';

import { Keypad } from './keypad';
import { useHoursUntilCleared } from './lock-button';

/** Asks for the code, or for a new one twice. */
export function CodeDialog({ changing }: { changing: boolean }) {
  const { t } = useTranslation();
  const { lock, overlays } = useApp();
  const { landscape } = useMetrics();
  const record = useAppState((state) => state.lock);
  const [digits, setDigits] = useState('');
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [problem, setProblem] = useState<'wrong' | 'mismatch' | null>(null);
  const [explaining, setExplaining] = useState(false);
  const choosing = changing || !record.code;
  const lockedOut = record.lockedOutAt !== null;
  const title = t(!choosing ? 'lock.enter' : firstEntry === null ? 'lock.choose' : 'lock.repeat');

  async function submit(code: string) {
    if (!choosing) return setProblem((await lock.unlock(code)) ? null : 'wrong');
    setFirstEntry(firstEntry === null ? code : null);
    if (firstEntry === null) return;
    if (firstEntry !== code) setProblem('mismatch');
    else if ((await lock.chooseCode(code)) && changing) overlays.notify(t('lock.changed'));
  }

  function add(digit: string) {
    const code = digits + digit;
    overlays.keepSheetAwake();
    setProblem(null);
    setDigits(code.length < CODE_LENGTH ? code : '');
    if (code.length === CODE_LENGTH) void submit(code);
  }

  function explain(shown: boolean) {
    overlays.keepSheetAwake();
    setExplaining(shown);
  }

  if (explaining) return <ForgottenCode onClose={() => explain(false)} />;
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
            {lockedOut ? (
              <LockOutCountdown />
            ) : problem ? (
              <Problem text={t(`lock.${problem}`)} />
            ) : record.forgottenAt !== null ? (
              <WaitNote />
            ) : (
              <Hint centered>{t(choosing ? 'lock.chooseHint' : 'lock.enterHint')}</Hint>
            )}
          </View>
          {!choosing && record.forgottenAt === null && (
            <Button label={t('lock.forgot')} testID="forgot-code" onPress={() => explain(true)} />
          )}
        </View>
        <Keypad disabled={lockedOut} onDigit={add} onErase={() => setDigits(digits.slice(0, -1))} />
      </View>
    </Dialog>
  );
}

function Problem({ text }: { text: string }) {
  return (
    <AppText role="alert" testID="notice" centered size="small" color="warningText">
      {text}
    </AppText>
  );
}

function LockOutCountdown() {
  const { t } = useTranslation();
  const left = lockOutLeft(
    useAppState((state) => state.lock),
    useNow(1000),
  );
  return <Problem text={t('lock.lockedOut', { count: Math.max(1, Math.ceil(left / 1000)) })} />;
}

function WaitNote() {
  const { t } = useTranslation();
  return <Hint centered>{t('lock.waiting', { count: useHoursUntilCleared() })}</Hint>;
}

function ForgottenCode({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { lock } = useApp();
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
        onPress={() => void lock.forgetCode().then(onClose)}
      />
      <Button label={t('common.cancel')} onPress={onClose} />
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
