import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, OPACITY, RADIUS } from '@/constants/theme';
import { useAppState, useScanFocus } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';

import { Icon, type IconName } from './icon';
import { ScanRing } from './ring';
import { square } from './target-styles';
import { Touchable, type TouchableProps } from './touchable';

// Just outside its corner, so that the highlight around a magnified button stays on the screen.
const ORIGINS = {
  'left top': ['-12%', '-12%', 0],
  'right top': ['112%', '-12%', 0],
  'left bottom': ['-12%', '112%', 0],
};

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  accent?: boolean;
  scan?: { id: string; growsFrom: keyof typeof ORIGINS };
  children?: ReactNode;
}

export function RoundButton({ icon, label, accent, scan, style, children, ...rest }: Props) {
  const { target } = useMetrics();
  const scanned = useScanFocus(scan?.id);
  const scale = useAppState((state) => (scanned ? state.settings.magnification : 1));
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        square(target),
        accent && styles.accent,
        rest.disabled && styles.inactive,
        scale > 1 && [
          styles.magnified,
          { transform: [{ scale }], transformOrigin: scan && ORIGINS[scan.growsFrom] },
        ],
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} size={target / 2} color={accent ? 'ink' : 'text'} />
      {scanned && <ScanRing radius={RADIUS.round} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.control,
  },
  accent: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
  inactive: { opacity: OPACITY.inactive },
  magnified: { zIndex: 1, backgroundColor: COLORS.ground },
});
