import { use, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { COLORS, LAYER, OPACITY, RADIUS } from '@/constants/theme';
import { useScanFocus } from '@/hooks/use-app';
import { CoverContext, useMagnification } from '@/hooks/use-magnification';
import { useMetrics } from '@/hooks/use-metrics';

import { Icon, type IconName } from './icon';
import { ScanRing } from './ring';
import { square } from './target-styles';
import { Touchable, type TouchableProps } from './touchable';

export type Corner = `${'left' | 'right'} ${'top' | 'bottom'}`;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  accent?: boolean;
  scan?: { id: string; growsFrom: Corner };
  children?: ReactNode;
}

/** Its margins give back what it gains, so that its neighbours keep their places. */
function grownFrom(corner: Corner, usual: number, side: number): ViewStyle {
  return {
    width: side,
    height: side,
    [corner.startsWith('left') ? 'marginRight' : 'marginLeft']: usual - side,
    [corner.endsWith('top') ? 'marginBottom' : 'marginTop']: usual - side,
  };
}

export function RoundButton({ icon, label, accent, scan, style, children, ...rest }: Props) {
  const { target } = useMetrics();
  const scanned = useScanFocus(scan?.id);
  const side = target * useMagnification(scanned);
  const liesOverCards = use(CoverContext) !== null || side > target;
  return (
    <Touchable
      aria-label={label}
      layer={liesOverCards ? LAYER.control : undefined}
      style={[
        styles.button,
        square(target),
        liesOverCards && styles.solid,
        accent && styles.accent,
        rest.disabled && styles.inactive,
        scan && side > target && [styles.magnified, grownFrom(scan.growsFrom, target, side)],
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} size={side / 2} color={accent ? 'ink' : 'text'} />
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
  solid: { backgroundColor: COLORS.solidControl },
  accent: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
  inactive: { opacity: OPACITY.inactive },
  magnified: { zIndex: LAYER.magnified },
});
