import { AppText, Hint } from '@/components/ui/app-text';
import { useAppState } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { t } from '@/locales';
import type { CodeEntry } from '@/rules/lock/code-entry';
import { lockOutLeft } from '@/rules/lock/lock';

import { useCodeReset } from './use-lock-note';

/** The line under the dots: what went wrong, or else what the digits are for. */
export function EntryMessage({ step, problem, changing }: CodeEntry & { changing: boolean }) {
  const lock = useAppState((state) => state.lock);
  const reset = useCodeReset();
  if (lock.lockedOutAt !== null) return <LockOutCountdown />;
  if (problem) return <Problem text={t(`lock.${problem}`)} />;

  function hint() {
    if (step.name === 'number') return t('lock.numberHint');
    if (step.name !== 'enter') return t(changing ? 'lock.changeHint' : 'lock.chooseHint');
    if (!reset) return t('lock.enterHint');
    return t(`lock.resetHint.${reset.stage}`, { time: t('lock.hours', { count: reset.hoursLeft }) });
  }
  return <Hint centered>{hint()}</Hint>;
}

function Problem({ text }: { text: string }) {
  return (
    <AppText role="alert" testID="notice" centered size="small" color="warningText">
      {text}
    </AppText>
  );
}

function LockOutCountdown() {
  const left = lockOutLeft(
    useAppState((state) => state.lock),
    useNow(1000),
  );
  return <Problem text={t('lock.lockedOut', { count: Math.max(1, Math.ceil(left / 1000)) })} />;
}
