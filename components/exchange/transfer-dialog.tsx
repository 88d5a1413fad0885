import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/overlay-frame';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';

import { ImportQuestion } from './import-question';

/** A file being made or read. Closing this cancels the work. */
export function TransferDialog() {
  const { exchange, overlays } = useApp();
  const transfer = useStore(exchange.state, (state) => state.transfer);
  if (!transfer) return null;
  if (transfer.step === 'asking') return <ImportQuestion offer={transfer.offer} onAccept={transfer.accept} />;

  const { title, percent } = transfer;
  return (
    // A stray touch beside the dialog must not throw minutes of work away.
    <Dialog label={title} onDismiss={() => undefined}>
      <AppText role="heading" bold size="lead">
        {title}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        testID="transfer-progress"
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Button label={t('common.cancel')} testID="cancel" onPress={overlays.closeSheet} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACE.m, borderRadius: RADIUS.round, overflow: 'hidden', backgroundColor: COLORS.control },
  done: { height: '100%', backgroundColor: COLORS.accent },
});
