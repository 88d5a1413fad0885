import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { MAX_RECORDING_MS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useDraftsState } from '@/hooks/use-draft';
import { useNow } from '@/hooks/use-now';
import { t } from '@/locales';

import { Gauge } from './gauge';

export const asMinutes = (ms: number) => new Date(Math.max(0, ms)).toISOString().slice(15, 19);

/** How long a take has run, and how loud it is. */
export function LevelMeter({ since }: { since: number }) {
  const elapsed = useNow(250) - since;
  const level = useDraftsState((state) => state.level);
  return (
    <View style={styles.meter}>
      <Row>
        <Icon name="mic" color="warning" />
        <AppText role="timer">
          {t('audio.running', { elapsed: asMinutes(elapsed), limit: asMinutes(MAX_RECORDING_MS) })}
        </AppText>
      </Row>
      <Gauge role="meter" label={t('audio.level')} testID="level-meter" fraction={level} />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: SPACE.xs } });
