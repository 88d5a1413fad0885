import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { EmptyState, Row } from '@/components/ui/layout';
import { ScanRing } from '@/components/ui/ring';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { GRID_SIDE } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useAppState, useEditing, useScanFocus, useSlots, useMaskSettings } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useRoutes, type ScreenProps } from '@/hooks/use-routes';
import { t } from '@/locales';
import { gridLayout } from '@/rules/layout/grid-layout';
import { magnify } from '@/rules/layout/magnify';
import { countTo } from '@/rules/numbers';
import { scanId } from '@/rules/scanning/scan-targets';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { Size } from '@/types/geometry';
import type { Story, Style } from '@/types/story';

import { EmptySlot, StorySlot } from './slot';

const HINT_HEIGHT = 24;

export function HomeGridScreen({ route }: ScreenProps<'HomeGrid'>) {
  const routes = useRoutes();
  const { style } = route.params;
  const maskSettings = useMaskSettings();
  const editing = useEditing();
  const { body, gutter } = useMetrics();
  const slots = useSlots(style);
  // Kept in use mode too, so that locking moves nothing.
  const hintHeight = body.height > 450 ? HINT_HEIGHT : 0;
  const area = { width: body.width - 2 * gutter, height: body.height - gutter - hintHeight };
  const anyDrawn = slots.some((story) => story && appearanceOf(story, maskSettings).drawn);

  return (
    <Screen
      title={t(`styles.${style}`)}
      actions={
        editing && (
          <RoundButton
            icon="trash-bin"
            label={t('bin.title')}
            testID="open-bin"
            onPress={() => routes.navigate('RestoreBin')}
          />
        )
      }
    >
      {editing || anyDrawn ? (
        <View style={[area, styles.area]}>
          {countTo(GRID_SIDE).map((row) => (
            <GridRow key={row} style={style} row={row} slots={slots} area={area} editing={editing} />
          ))}
        </View>
      ) : (
        <EmptyState icon="albums-outline" title={t('grid.empty')} detail={t('grid.emptyDetail')} />
      )}
      {editing && hintHeight > 0 && (
        <Hint compact centered numberOfLines={1} style={styles.hint}>
          {t('grid.hint')}
        </Hint>
      )}
    </Screen>
  );
}

interface RowProps {
  style: Style;
  row: number;
  slots: (Story | undefined)[];
  area: Size;
  editing: boolean;
}

// The slots of all rows are siblings, so that a magnified one can rise above every other.
function GridRow({ style, row, slots, area, editing }: RowProps) {
  const scanned = useScanFocus(scanId.row(row));
  const leaving = useScanFocus(scanId.leaveRow(row));
  const zoom = useAppState((state) => (scanned ? state.settings.magnification : 1));
  const layout = gridLayout(area);
  const rect = magnify(layout.row(row), area, zoom);
  return (
    <>
      {zoom > 1 && <View style={[styles.rowGround, rect]} />}
      {countTo(GRID_SIDE).map((column) => {
        const slotIndex = row * GRID_SIDE + column;
        const story = slots[slotIndex];
        const place = layout.slot(rect, column);
        if (story)
          return (
            <StorySlot
              key={column}
              story={story}
              {...place}
              areaWidth={area.width}
              areaHeight={area.height}
              rowZoom={zoom}
            />
          );
        return editing && <EmptySlot key={column} style={style} slotIndex={slotIndex} {...place} />;
      })}
      {(scanned || leaving) && (
        <View
          testID={leaving ? 'leave-row' : `row-${row + 1}`}
          style={[styles.rowHighlight, rect, leaving && styles.leaving]}
        >
          {leaving && (
            <Row>
              <Icon name="return-up-back" size={32} color="scan" />
              <AppText bold compact size="lead">
                {t('scan.leave-row')}
              </AppText>
            </Row>
          )}
          <ScanRing radius={RADIUS.thumbnail} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: 'center' },
  hint: { paddingTop: SPACE.xs },
  rowGround: { position: 'absolute', zIndex: 1, backgroundColor: COLORS.ground },
  rowHighlight: {
    position: 'absolute',
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  leaving: { gap: SPACE.s, borderRadius: RADIUS.thumbnail, backgroundColor: COLORS.sheet },
});
