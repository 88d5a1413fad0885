import { StyleSheet, View } from 'react-native';

import { ScanRing } from '@/components/ui/ring';
import { COLORS, LAYER, RADIUS, TEXT_SIZE } from '@/constants/theme';
import { useMagnification } from '@/hooks/use-magnification';
import { magnify } from '@/rules/layout/magnify';
import type { Rect } from '@/types/geometry';

import { Sign } from './sign';

interface Props {
  testID: string;
  label: string;
  rect: Rect;
  limit: Rect;
}

/** A scan's last stop in a row or in the talk bar, drawn over it. */
export function WayOut({ testID, label, rect, limit }: Props) {
  const factor = useMagnification(true);
  const place = magnify(rect, limit, factor);
  return (
    <View testID={testID} style={[styles.wayOut, place]}>
      <Sign
        label={label}
        within={place}
        textSize={TEXT_SIZE.lead * factor}
        icon={{ name: 'return-up-back', size: TEXT_SIZE.display * factor, color: 'scan' }}
      />
      <ScanRing radius={RADIUS.thumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  wayOut: {
    position: 'absolute',
    zIndex: LAYER.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.sheet,
    pointerEvents: 'none',
  },
});
