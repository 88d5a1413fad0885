import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CellFace } from '@/components/cell/cell-face';
import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ScanRing } from '@/components/ui/ring';
import { Touchable } from '@/components/ui/touchable';
import { GRID_SIDE } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useScanFocus, useSlots, useMaskSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { faceOf } from '@/rules/story/face';
import { scanId } from '@/rules/scanning/scan-targets';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { Size } from '@/types/geometry';
import type { Story, Style } from '@/types/story';

const STYLE_ICONS: Record<Style, IconName> = { arrows: 'swap-horizontal', pages: 'book', swipe: 'hand-left' };

export function SetTile({ style, width, height }: Size & { style: Style }) {
  const { navigator } = useApp();
  const maskSettings = useMaskSettings();
  const slots = useSlots(style);
  const scanned = useScanFocus(scanId.set(style));
  const count = t('library.stories', {
    count: slots.filter((story) => story && appearanceOf(story, maskSettings).drawn).length,
  });
  const upright = height > width * 0.9;
  const roomy = upright ? height > 300 : height > 140 && width > 280;
  const side = upright
    ? Math.min(width, height - (roomy ? 110 : 56)) - 2 * SPACE.m
    : Math.min(height - 2 * SPACE.m, width - 150, width * 0.44);

  return (
    <Touchable
      steady
      testID={`set-${style}`}
      // A browser names it by its own words, but iOS would read out the thumbnail's letters too.
      aria-label={Platform.OS === 'web' ? undefined : `${t(`styles.${style}`)}, ${count}`}
      onPress={() => navigator.toGrid(style)}
      style={[styles.tile, { width, height }, !upright && styles.lying]}
    >
      <View aria-hidden style={[styles.grid, { width: side, height: side }]}>
        {slots.map((story, index) => (
          <MiniSlot
            key={index}
            story={story}
            index={index}
            pitch={side / GRID_SIDE}
            maskSettings={maskSettings}
          />
        ))}
      </View>
      <View style={upright ? styles.below : styles.beside}>
        <Row>
          <Icon name={STYLE_ICONS[style]} size={roomy ? 26 : 20} color="accent" />
          <AppText bold compact size={roomy ? 'title' : 'lead'}>
            {t(`styles.${style}`)}
          </AppText>
        </Row>
        {roomy && (
          <Hint compact centered={upright} style={upright && styles.twoLines}>
            {t(`library.about.${style}`)}
          </Hint>
        )}
        <AppText compact size="small">
          {count}
        </AppText>
      </View>
      {scanned && <ScanRing radius={RADIUS.card} />}
    </Touchable>
  );
}

interface MiniSlotProps {
  story: Story | undefined;
  index: number;
  pitch: number;
  maskSettings: MaskSettings;
}

const MiniSlot = memo(function MiniSlot({ story, index, pitch, maskSettings }: MiniSlotProps) {
  const side = pitch * 0.86;
  const margin = (pitch - side) / 2;
  const place = {
    left: (index % GRID_SIDE) * pitch + margin,
    top: Math.floor(index / GRID_SIDE) * pitch + margin,
  };
  const appearance = story && appearanceOf(story, maskSettings);
  if (!appearance?.drawn || !story)
    return <View style={[styles.gap, place, { width: side, height: side, borderRadius: side / 5 }]} />;
  return (
    <View style={[styles.slot, place]}>
      <CellFace
        face={{ ...faceOf(story), label: '', fallback: story.title }}
        width={side}
        height={side}
        opacity={appearance.opacity}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.panel,
  },
  lying: { flexDirection: 'row', gap: SPACE.l },
  grid: { borderRadius: RADIUS.thumbnail },
  slot: { position: 'absolute' },
  gap: { position: 'absolute', backgroundColor: COLORS.panel },
  below: { alignItems: 'center', gap: SPACE.xs },
  twoLines: { minHeight: 44 },
  beside: { flex: 1, gap: SPACE.xs },
});
