import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Later, Row } from '@/components/ui/layout';
import { ScanRing } from '@/components/ui/ring';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, LAYER, OPACITY, RADIUS, TEXT_SIZE } from '@/constants/theme';
import { useApp, useScanFocus } from '@/hooks/use-app';
import { useMagnification } from '@/hooks/use-magnification';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { magnify } from '@/rules/layout/magnify';
import { TILE_PADDING, layOutTile, magnifyTile } from '@/rules/layout/tile-layout';
import { scanId } from '@/rules/scanning/scan-targets';
import { slotsOf } from '@/rules/story/story';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { Rect } from '@/types/geometry';
import type { Style } from '@/types/story';

import { MiniGrid } from './mini-grid';
import { StyleSketch } from './style-sketch';
import type { Shelf } from './use-shelf';

const STYLE_ICONS: Record<Style, IconName> = { arrows: 'swap-horizontal', pages: 'book', swipe: 'hand-left' };

interface Props {
  style: Style;
  shelf: Shelf;
  rect: Rect;
  /** The space that it may grow into. */
  limit: Rect;
  /** It shows how the style looks, in place of a grid that is empty. */
  sketched: boolean;
}

export function SetTile({ style, shelf, rect, limit, sketched }: Props) {
  const { navigator } = useApp();
  const { scale } = useMetrics();
  const scanned = useScanFocus(scanId.set(style));
  const [touched, setTouched] = useState(false);
  const factor = useMagnification(scanned || (touched && !shelf.editing));
  const slots = slotsOf(shelf.stories, style).map((story) =>
    story && appearanceOf(story, shelf).drawn ? story : undefined,
  );
  const count = t('library.stories', { count: slots.filter(Boolean).length });
  const place = magnify(rect, limit, factor);
  const { upright, side, nameSize, described } = magnifyTile(layOutTile(rect, scale), place, factor);
  const countSize = Math.max(TEXT_SIZE.small * scale, (nameSize * TEXT_SIZE.small) / TEXT_SIZE.title);

  return (
    <Touchable
      steady
      ownPressEffect
      testID={`set-${style}`}
      // A browser names it by its own words, but iOS would read out the thumbnail's letters too.
      aria-label={Platform.OS === 'web' ? undefined : `${t(`styles.${style}`)}, ${count}`}
      layer={factor > 1 ? LAYER.magnified : undefined}
      onPressChange={setTouched}
      onPress={() => navigator.toGrid(style)}
      style={[
        styles.tile,
        place,
        !upright && styles.lying,
        factor > 1 ? styles.magnified : touched && styles.pressed,
      ]}
    >
      <View aria-hidden style={{ width: side, height: side }}>
        <Later>
          {sketched ? (
            <StyleSketch style={style} shelf={shelf} side={side} />
          ) : (
            <MiniGrid slots={slots} shelf={shelf} side={side} />
          )}
        </Later>
      </View>
      <View style={upright ? styles.below : styles.beside}>
        <Row>
          <Icon name={STYLE_ICONS[style]} size={nameSize} color="accent" />
          <AppText bold compact allowFontScaling={factor === 1} style={{ fontSize: nameSize }}>
            {t(`styles.${style}`)}
          </AppText>
        </Row>
        {described && (
          <Hint
            compact
            centered={upright}
            style={[styles.about, upright && { minHeight: 3 * countSize, maxWidth: 12 * countSize }]}
          >
            {t(`library.about.${style}`)}
          </Hint>
        )}
        <AppText compact allowFontScaling={factor === 1} style={{ fontSize: countSize }}>
          {count}
        </AppText>
      </View>
      {scanned && <ScanRing radius={RADIUS.card} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: TILE_PADDING,
    paddingHorizontal: TILE_PADDING - 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.solidPanel,
  },
  lying: { flexDirection: 'row' },
  pressed: { opacity: OPACITY.pressed },
  magnified: { zIndex: LAYER.magnified },
  below: { alignItems: 'center' },
  beside: { flex: 1 },
  about: { marginVertical: 2 },
});
