import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RoundButton } from '@/components/ui/round-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { TIMING } from '@/constants/timing';
import { useApp, useEditing } from '@/hooks/use-app';
import { t } from '@/locales';

import { useCodeReset } from './use-lock-note';

export function LockButton() {
  const { lock, overlays, drafts } = useApp();
  const editing = useEditing();
  const reset = useCodeReset();
  return (
    <RoundButton
      steady
      testID="lock"
      accent={editing}
      icon={editing ? 'lock-open' : 'lock-closed'}
      label={t(editing ? 'lock.finishEditing' : 'lock.holdToEdit')}
      hold={
        editing
          ? undefined
          : { ms: TIMING.lockHold, label: t('lock.unlock'), onHold: () => lock.askForCode() }
      }
      onPress={editing ? () => drafts.leave(lock.leaveEditMode) : () => overlays.notify(t('lock.holdHint'))}
    >
      {reset?.stage === 'waiting' && <WaitBadge hours={reset.hoursLeft} />}
    </RoundButton>
  );
}

function WaitBadge({ hours }: { hours: number }) {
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
