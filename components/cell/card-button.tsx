import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Ring, ScanRing } from '@/components/ui/ring';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { LAYER, RING_ROOM } from '@/constants/theme';
import { useEditing, useMaskSettings, useScanFocus } from '@/hooks/use-app';
import { useCover, useMagnification } from '@/hooks/use-magnification';
import { magnify, type Growth, type Room } from '@/rules/layout/magnify';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { Rect } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

import { CardLayers } from './card';
import { cardRadius } from './cell-face';
import { describe } from './describe';

interface Props extends Omit<TouchableProps, 'children'> {
  item: Cell | Story;
  rect: Rect;
  room: Room;
  scanId: string;
  status?: 'speaking' | 'failed' | 'current';
  /** It is magnified without being touched or highlighted itself. */
  staysLarge?: boolean;
  /** Room at its foot that the card leaves to `children`. */
  footHeight?: number;
  faceTestID?: string;
  children?: ReactNode;
}

const STATUS_COLORS = { speaking: 'accent', failed: 'warning', current: 'outline' } as const;

function useGrowth(from: Rect, room: Room, isActive: boolean): Growth | undefined {
  const factor = useMagnification(isActive);
  useCover(factor > 1);
  return factor > 1 ? { from, room, factor } : undefined;
}

/** A card that the communicator can press, magnified while it is touched or highlighted. */
export function CardButton({
  item,
  rect,
  room,
  scanId,
  status,
  staysLarge = false,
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
  const growth = useGrowth(rect, room, !editing && (pressed || scanned || staysLarge));
  if (!drawn && !editing) return null;

  const place = magnify(rect, room.limit, growth?.factor ?? 1);
  const radius = cardRadius(place);
  const isRinged = scanned || pressed || !!status;
  return (
    <Touchable
      steady
      ownPressEffect
      aria-label={describe(item, maskSettings, editing)}
      disabled={!responds && !editing}
      layer={growth && LAYER.magnified}
      onPressChange={setTouched}
      style={[
        styles.card,
        place,
        { borderRadius: radius },
        growth && styles.magnified,
        (scanned || (growth && pressed)) && styles.above,
      ]}
      {...touch}
    >
      {/* A strip of ground sets the ring off from the cards that lie beneath a magnified one. */}
      {growth && isRinged && <Ring color="ground" radius={radius} width={RING_ROOM} />}
      <CardLayers
        item={item}
        width={place.width}
        height={place.height - footHeight}
        marked={editing}
        growth={growth}
        faceTestID={faceTestID}
      />
      {children}
      {scanned ? (
        <ScanRing radius={radius} />
      ) : (
        isRinged && (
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
  magnified: { zIndex: LAYER.magnified },
  above: { zIndex: LAYER.control },
});
