import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { COLORS, LARGE_CARD, RADIUS, SPACE } from '@/constants/theme';
import { t } from '@/locales';
import { toPercent } from '@/rules/numbers';
import type { Face } from '@/rules/story/face';
import type { Appearance } from '@/rules/visibility/visibility';
import type { Size } from '@/types/geometry';

import { CellFace, cardRadius } from './cell-face';

export const STATE_ICONS: Record<Appearance['state'], IconName> = {
  shown: 'eye',
  dimmed: 'contrast',
  hidden: 'eye-off',
  blank: 'add',
};

/** Below this opacity a card's own words cannot be read. */
const FAINT = 0.35;
/** From this height on, a card that is not drawn has room to name its state under its words. */
const ROOM_FOR_STATE = 64;
/** How far the badges on a small card's top edge reach into it. */
const BADGE_REACH = SPACE.s;

interface Props extends Size {
  saved: Appearance;
  /** The opacity at which the card is drawn under the mark. */
  opacity: number;
  face: Face;
}

/** Tells the states apart by outline, icon and word, and keeps a masked card recognisable however dim it is. */
export function EditorMark({ saved, opacity, face, width, height }: Props) {
  const { state } = saved;
  const large = Math.min(width, height) >= LARGE_CARD;
  const namesState = opacity === 0 && (height >= ROOM_FOR_STATE || state === 'blank');
  const shape = { width, height, borderRadius: cardRadius({ width, height }) };
  return (
    <View style={[styles.outline, shape, state !== 'dimmed' && styles.dashed]}>
      {opacity < FAINT && (
        <View
          style={[
            styles.inside,
            large && styles.roomy,
            !namesState && styles.underBadges,
            opacity > 0 && styles.atFoot,
          ]}
        >
          {namesState && <Icon name={STATE_ICONS[state]} size={large ? 32 : 14} color="softText" />}
          <Reminder
            face={face}
            width={width}
            height={namesState || large ? height / 2 : height - BADGE_REACH}
            large={large}
            onCard={opacity > 0}
          />
          {namesState && width >= 40 && (
            <Hint compact size={large ? 'lead' : 'caption'} numberOfLines={1}>
              {t(`states.${state}`)}
            </Hint>
          )}
        </View>
      )}
      {!namesState && <Badge saved={saved} large={large} />}
    </View>
  );
}

/** The card's words, or its picture if it has none. */
function Reminder({
  face,
  width,
  height,
  large,
  onCard,
}: Size & { face: Face; large: boolean; onCard: boolean }) {
  const words = face.label || (face.imageId ? '' : face.fallback);
  const side = Math.floor(Math.min(width * 0.7, height * 0.7, LARGE_CARD));
  if (!words) return face.imageId && <CellFace face={face} width={side} height={side} />;
  return (
    <AppText
      centered
      allowFontScaling={false}
      size={large ? 'lead' : 'caption'}
      numberOfLines={Math.max(1, Math.floor(height / (large ? 30 : 18)))}
      style={onCard && [styles.onCard, large && styles.padded]}
    >
      {words}
    </AppText>
  );
}

function Badge({ saved: { state, responds, opacity }, large }: { saved: Appearance; large: boolean }) {
  const silent = state === 'dimmed' && !responds;
  const color = silent ? 'ink' : 'text';
  const dimming = t(!large ? 'common.percent' : silent ? 'marks.disabled' : 'marks.active', {
    percent: toPercent(opacity),
  });
  const words = state === 'dimmed' ? dimming : large && t(`states.${state}`);
  return (
    <View
      style={[
        styles.badge,
        large ? [styles.largeBadge, styles.padded] : styles.onEdge,
        silent && styles.silent,
      ]}
    >
      <Icon name={silent ? 'volume-mute' : STATE_ICONS[state]} size={large ? 18 : 12} color={color} />
      {words && (
        <AppText
          bold
          compact
          size={large ? 'small' : 'caption'}
          color={color}
          numberOfLines={large ? 2 : 1}
          style={styles.words}
        >
          {words}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 2,
    borderColor: COLORS.outline,
    pointerEvents: 'none',
  },
  dashed: { borderStyle: 'dashed' },
  inside: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  roomy: { gap: SPACE.xs, padding: SPACE.s },
  underBadges: { top: BADGE_REACH },
  atFoot: { justifyContent: 'flex-end' },
  onCard: { overflow: 'hidden', borderRadius: SPACE.s, backgroundColor: COLORS.ground },
  padded: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SPACE.l,
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.sheet,
  },
  // Half off a small card, so that it covers none of its words.
  onEdge: { position: 'absolute', top: -SPACE.s - 1, right: -SPACE.xs },
  largeBadge: { alignSelf: 'center', maxWidth: '94%', marginTop: SPACE.s, gap: SPACE.xs },
  silent: { backgroundColor: COLORS.warning },
  words: { flexShrink: 1 },
});
