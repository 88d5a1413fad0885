import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HOLD_RING } from '@/constants/presses';
import { COLORS, RADIUS } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { countTo } from '@/rules/numbers';

import { usePresses } from './use-press-target';

const { size, width, edge, segments } = HOLD_RING;

/** Fills around the finger while "Hold to press" waits. */
export function HoldRing() {
  const hold = useStore(usePresses().tracker.feedback, (feedback) => feedback.hold);
  if (!hold) return null;
  return (
    <View
      aria-hidden
      testID="hold-ring"
      style={[styles.ring, { left: hold.point.x - size / 2, top: hold.point.y - size / 2 }]}
    >
      <View style={styles.track} />
      <Filling key={hold.key} ms={hold.ms} />
    </View>
  );
}

function Filling({ ms }: { ms: number }) {
  const { clock } = useApp().services;
  const [filled, setFilled] = useState(1);
  useEffect(() => {
    const timers = countTo(segments).map((index) =>
      clock.after((index * ms) / segments, () => setFilled(index + 1)),
    );
    return () => timers.forEach((stop) => stop());
  }, [clock, ms]);
  return countTo(filled).map((index) => (
    <View
      key={index}
      style={[
        styles.segment,
        {
          transform: [
            { rotate: `${((index + 0.5) * 360) / segments}deg` },
            { translateY: (width - size) / 2 },
          ],
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  track: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.round,
    borderWidth: width,
    borderColor: COLORS.ink,
  },
  segment: {
    position: 'absolute',
    width: Math.ceil((Math.PI * size) / segments),
    height: width - 2 * edge,
    backgroundColor: COLORS.accent,
  },
});
