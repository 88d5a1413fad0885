import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Range } from '@/constants/limits';
import { COLORS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { snapToRange } from '@/rules/numbers';

import { AppText } from './app-text';
import { RoundButton } from './round-button';

interface Props {
  label: string;
  range: Range;
  value: number;
  format(value: number): string;
  /** Each value on the way, then null once the last is saved. */
  onPreview?(value: number | null): void;
  /** Once a drag or a button press. */
  onCommit(value: number): Promise<unknown>;
  /** The start of the test handles. */
  name: string;
}

export function StepSlider({ label, range, value, format, onPreview, onCommit, name }: Props) {
  const { target } = useMetrics();
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const [dragging, setDragging] = useState(false);
  const shown = unsaved ?? value;

  function preview(raw: number) {
    const snapped = snapToRange(raw, range);
    setUnsaved(snapped);
    onPreview?.(snapped);
    return snapped;
  }

  async function commit(raw: number) {
    const snapped = preview(raw);
    setDragging(false);
    await onCommit(snapped);
    // A quicker second press may be on its way to storage.
    setUnsaved((latest) => (latest === snapped ? null : latest));
    onPreview?.(null);
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText style={styles.fill}>{label}</AppText>
        <AppText bold size="lead" testID={`${name}-value`} aria-live="polite">
          {format(shown)}
        </AppText>
      </View>
      <View style={styles.row}>
        <RoundButton
          icon="remove"
          label={t('slider.less', { label })}
          testID={`${name}-less`}
          disabled={shown <= range.min}
          onPress={() => void commit(shown - range.step)}
        />
        {/* Screen readers get the two buttons: the slider's own steps would never be saved on Android. */}
        <View aria-hidden style={styles.fill}>
          <Slider
            testID={`${name}-slider`}
            style={{ height: target }}
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            value={dragging ? value : shown}
            tapToSeek
            minimumTrackTintColor={COLORS.accent}
            maximumTrackTintColor={COLORS.outline}
            thumbTintColor={COLORS.text}
            onSlidingStart={() => setDragging(true)}
            onValueChange={preview}
            onSlidingComplete={(raw) => void commit(raw)}
          />
        </View>
        <RoundButton
          icon="add"
          label={t('slider.more', { label })}
          testID={`${name}-more`}
          disabled={shown >= range.max}
          onPress={() => void commit(shown + range.step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
});
