import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RoundButton } from '@/components/ui/round-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { TIMING } from '@/constants/timing';
import { useApp, useAppState, useEditing } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { t } from '@/locales';
import { forgottenWaitLeft } from '@/rules/lock/lock';

export function LockButton() {
  const { lock, overlays } = useApp();
  const editing = useEditing();
  const isForgotten = useAppState((state) => state.lock.forgottenAt !== null);

  function askForCode() {
    lock.refresh();
    overlays.clearNotice();
    overlays.openSheet({ kind: 'unlock' });
  }

  return (
    <RoundButton
      steady
      testID="lock"
      accent={editing}
      icon={editing ? 'lock-open' : 'lock-closed'}
      label={t(editing ? 'lock.finishEditing' : 'lock.holdToEdit')}
      hold={editing ? undefined : { ms: TIMING.lockHold, label: t('lock.unlock'), onHold: askForCode }}
      onPress={editing ? lock.leaveEditMode : () => overlays.notify(t('lock.holdHint'))}
    >
      {isForgotten && <WaitBadge />}
    </RoundButton>
  );
}

export function useHoursUntilCleared(): number {
  const lock = useAppState((state) => state.lock);
  return Math.ceil((forgottenWaitLeft(lock, useNow(60_000)) ?? 0) / 3_600_000);
}

function WaitBadge() {
  const hours = useHoursUntilCleared();
  return (
    <View style={styles.badge}>
      <AppText bold compact size="caption" color="ink" numberOfLines={1}>
        {t('lock.hoursLeft', { hours })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: -SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: COLORS.text,
    backgroundColor: COLORS.warning,
  },
});
