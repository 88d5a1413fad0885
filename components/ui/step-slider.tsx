import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Range } from '@/constants/limits';
import { SLIDER_INSET } from '@/constants/presses';
import { COLORS, OPACITY, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { snapToRange } from '@/rules/numbers';
import type { Drag } from '@/types/presses';

import { AppText } from './app-text';
import { unreachableProps } from './platform-props';
import { usePressTarget } from './presses/use-press-target';
import { RoundButton } from './round-button';

interface Props {
  label: string;
  range: Range;
  value: number;
  disabled?: boolean;
  format(value: number): string;
  /** Each value on the way, then null once the last is saved. */
  onPreview?(value: number | null): void;
  /** Once a drag or a button press. */
  onCommit(value: number): Promise<unknown>;
  /** The start of the test handles. */
  name: string;
}

function valueAt({ point, bounds }: Drag, { min, max }: Range) {
  return min + ((max - min) * (point.x - bounds.left - SLIDER_INSET)) / (bounds.width - 2 * SLIDER_INSET);
}

export function StepSlider({ label, range, value, disabled, format, onPreview, onCommit, name }: Props) {
  const { target } = useMetrics();
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const shown = unsaved ?? value;

  function preview(raw: number) {
    const snapped = snapToRange(raw, range);
    setUnsaved(snapped);
    onPreview?.(snapped);
    return snapped;
  }

  async function commit(raw: number) {
    const snapped = preview(raw);
    await onCommit(snapped);
    // A quicker second press may be on its way to storage.
    setUnsaved((latest) => (latest === snapped ? null : latest));
    onPreview?.(null);
  }

  function callOff() {
    setUnsaved(null);
    onPreview?.(null);
  }

  const track = usePressTarget({
    kind: 'slider',
    onDrag: (drag) => disabled || preview(valueAt(drag, range)),
    onDrop: (drag) => (drag && !disabled ? void commit(valueAt(drag, range)) : callOff()),
  });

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
          repeatable
          icon="remove"
          label={t('slider.less', { label })}
          testID={`${name}-less`}
          disabled={disabled || shown <= range.min}
          onPress={() => void commit(shown - range.step)}
        />
        {/* Screen readers and keyboards get the two buttons. */}
        <View testID={`${name}-slider`} style={[styles.track, disabled && styles.inactive]} {...track}>
          {/* It only draws: left to itself it would take a scroll or a bounce for a new value. */}
          <View {...unreachableProps(true)}>
            <Slider
              style={{ height: target }}
              minimumValue={range.min}
              maximumValue={range.max}
              value={shown}
              minimumTrackTintColor={COLORS.accent}
              maximumTrackTintColor={COLORS.outline}
              thumbTintColor={COLORS.text}
            />
          </View>
        </View>
        <RoundButton
          repeatable
          icon="add"
          label={t('slider.more', { label })}
          testID={`${name}-more`}
          disabled={disabled || shown >= range.max}
          onPress={() => void commit(shown + range.step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  inactive: { opacity: OPACITY.inactive },
  fill: { flex: 1 },
  track: { flex: 1, cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none' },
});
