import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { COLORS, LARGE_CARD, RADIUS, SPACE } from '@/constants/theme';
import { t } from '@/locales';
import { toPercent } from '@/rules/numbers';
import type { Appearance } from '@/rules/visibility/visibility';
import type { Size } from '@/types/geometry';

import { cardRadius } from './cell-face';

export const STATE_ICONS: Record<Appearance['state'], IconName> = {
  shown: 'eye',
  dimmed: 'contrast',
  hidden: 'eye-off',
  blank: 'add',
};

interface Props extends Size {
  saved: Appearance;
  /** Whether the card is drawn under the mark. */
  drawn: boolean;
  label: string;
}

/** Tells the states apart by outline, icon and word, at full strength however dim the card is. */
export function EditorMark({ saved, drawn, label, width, height }: Props) {
  const { state, responds, opacity } = saved;
  const large = Math.min(width, height) >= LARGE_CARD;
  const tiny = Math.min(width, height) < 40;
  const outline = [
    styles.outline,
    { width, height, borderRadius: cardRadius({ width, height }) },
    state !== 'dimmed' && styles.dashed,
  ];

  if (!drawn) {
    return (
      <View style={[outline, styles.placeholder]}>
        {height >= 60 && label !== '' && (
          <Hint
            compact
            centered
            size={large ? 'body' : 'caption'}
            numberOfLines={large ? 2 : 1}
            style={styles.label}
          >
            {label}
          </Hint>
        )}
        <Icon name={STATE_ICONS[state]} size={large ? 40 : 16} color="softText" />
        {!tiny && (
          <AppText compact size={large ? 'lead' : 'caption'} color="softText" numberOfLines={1}>
            {t(`states.${state}`)}
          </AppText>
        )}
      </View>
    );
  }

  const silent = state === 'dimmed' && !responds;
  const percent = toPercent(opacity);
  const words =
    state !== 'dimmed'
      ? t(`states.${state}`)
      : t(!large ? 'common.percent' : silent ? 'marks.disabled' : 'marks.active', { percent });
  return (
    <View style={outline}>
      <View style={[styles.badge, large && styles.largeBadge, silent && styles.silent]}>
        <Icon
          name={silent ? 'volume-mute' : STATE_ICONS[state]}
          size={large ? 18 : 12}
          color={silent ? 'ink' : 'text'}
        />
        <AppText
          bold
          compact
          size={large ? 'small' : 'caption'}
          color={silent ? 'ink' : 'text'}
          numberOfLines={large ? 2 : 1}
          style={styles.words}
        >
          {words}
        </AppText>
      </View>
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
  placeholder: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  label: { paddingHorizontal: SPACE.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.sheet,
  },
  largeBadge: {
    alignSelf: 'center',
    maxWidth: '94%',
    marginTop: SPACE.s,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  silent: { backgroundColor: COLORS.warning },
  words: { flexShrink: 1 },
});
