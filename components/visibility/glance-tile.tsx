import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLayers } from '@/components/cell/card';
import { describe } from '@/components/cell/describe';
import { Thumbnail } from '@/components/cell/thumbnail';
import { AppText, Hint } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useMaskSettings } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { APP_DIMMING, hasOwnDimming, previewing } from '@/rules/visibility/masking';
import { toPercent } from '@/rules/numbers';
import type { FoundCell } from '@/rules/story/story';
import { appearanceOf, asSaved } from '@/rules/visibility/visibility';
import type { Size } from '@/types/geometry';

interface Props extends Size, FoundCell {
  picked: boolean;
  /** The opacity under the finger on the slider. */
  preview: number | null;
  onPick(cellId: string): void;
}

/** A cell in the Visibility sheet, with whose dimming it follows. */
export const GlanceTile = memo(function GlanceTile({
  story,
  sidePage,
  position,
  cell,
  picked,
  preview,
  width,
  height,
  onPick,
}: Props) {
  const { masks } = useApp();
  const maskSettings = useMaskSettings();
  const { target } = useMetrics();
  const shown = previewing(cell, preview);
  const { state, opacity } = appearanceOf(shown, asSaved(maskSettings));
  const tag = sidePage ? `s${story.sidePages.indexOf(sidePage) + 1}.${position}` : position;
  const percent = toPercent(opacity);

  return (
    <View style={{ width, height: height + target }}>
      <Thumbnail
        tag={tag}
        width={width}
        height={height}
        chosen={picked}
        testID={`pick-${tag}`}
        aria-label={`${tag}: ${describe(shown, maskSettings, true)}`}
        onPress={() => onPick(cell.id)}
      >
        <CardLayers marked item={shown} width={width} height={height} />
      </Thumbnail>
      {state === 'dimmed' && hasOwnDimming(shown) ? (
        <Touchable
          testID={`reset-${tag}`}
          aria-label={t('visibility.resetCell', { tag, percent })}
          onPress={() => void masks.maskCells(story.id, [cell.id], APP_DIMMING)}
          style={styles.caption}
        >
          <Row style={styles.chip}>
            <AppText compact size="caption" numberOfLines={1}>
              {t('visibility.own')}
            </AppText>
            <Icon name="refresh" size={14} color="accent" />
          </Row>
        </Touchable>
      ) : (
        state === 'dimmed' && (
          <Hint compact centered size="caption" numberOfLines={1} style={styles.words}>
            {t('visibility.apps')}
          </Hint>
        )
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { flex: 1, alignItems: 'center', paddingTop: SPACE.s },
  words: { paddingTop: SPACE.s + SPACE.xs },
  chip: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.control,
  },
});
