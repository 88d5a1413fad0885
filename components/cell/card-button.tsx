import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Ring, ScanRing } from '@/components/ui/ring';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useAppState, useEditing, useScanFocus, useMaskSettings } from '@/hooks/use-app';
import { magnify } from '@/rules/layout/magnify';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { Rect, Size } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

import { CardLayers } from './card';
import { cardRadius } from './cell-face';
import { describe } from './describe';

interface Props extends Omit<TouchableProps, 'children'> {
  item: Cell | Story;
  rect: Rect;
  /** The space that it may grow into. */
  area: Size;
  scanId: string;
  status?: 'speaking' | 'failed' | 'current';
  /** It lies in a row that is magnified as a whole. */
  rowZoom?: number;
  /** Room at its foot that the card leaves to `children`. */
  footHeight?: number;
  faceTestID?: string;
  children?: ReactNode;
}

const STATUS_COLORS = { speaking: 'accent', failed: 'warning', current: 'outline' } as const;

/** A card that the communicator can press, magnified while it is touched, speaking or highlighted. */
export function CardButton({
  item,
  rect,
  area,
  scanId,
  status,
  rowZoom = 1,
  footHeight = 0,
  faceTestID,
  children,
  ...touch
}: Props) {
  const editing = useEditing();
  const maskSettings = useMaskSettings();
  const scanned = useScanFocus(scanId);
  const [touched, setTouched] = useState(false);
  const { drawn, responds } = appearanceOf(item, maskSettings);
  const pressed = touched && responds;
  const zoom = useAppState(({ scanFocus, settings }) =>
    !editing && (pressed || scanned || (status === 'speaking' && scanFocus === null))
      ? settings.magnification
      : 1,
  );
  if (!drawn && !editing) return null;

  const place = magnify(rect, area, zoom);
  const radius = cardRadius(place);
  return (
    <Touchable
      steady
      ownPressEffect
      aria-label={describe(item, maskSettings, editing)}
      disabled={!responds && !editing}
      onPressChange={setTouched}
      style={[
        styles.card,
        place,
        { borderRadius: radius },
        zoom * rowZoom > 1 && styles.magnified,
        scanned && styles.above,
      ]}
      {...touch}
    >
      <CardLayers
        item={item}
        width={place.width}
        height={place.height - footHeight}
        marked={editing}
        zoom={zoom * rowZoom}
        faceTestID={faceTestID}
      />
      {children}
      {scanned ? (
        <ScanRing radius={radius} />
      ) : (
        (pressed || status) && (
          <Ring
            color={
              status && !pressed && !(editing && status === 'current') ? STATUS_COLORS[status] : 'accent'
            }
            radius={radius}
            gap={2}
          />
        )
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', justifyContent: 'flex-end' },
  magnified: { zIndex: 1 },
  above: { zIndex: 2 },
});
