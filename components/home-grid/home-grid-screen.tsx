import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import { useEditing, useMaskSettings, useSlots } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useRoutes, type ScreenProps } from '@/hooks/use-routes';
import { t } from '@/locales';
import { gridLayout } from '@/rules/layout/grid-layout';
import { atOrigin } from '@/rules/layout/rects';
import { appearanceOf } from '@/rules/visibility/visibility';

import { GridRow } from './grid-row';

const HINT_HEIGHT = 24;

function useGrid() {
  const { body, gutter } = useMetrics();
  // Its room is kept in use mode too, so that locking moves nothing.
  const hasHint = body.height > 450;
  const area = { width: body.width - 2 * gutter, height: body.height - gutter - (hasHint ? HINT_HEIGHT : 0) };
  return { hasHint, area, rows: gridLayout(area), room: { limit: atOrigin(area), controls: [] } };
}

export function HomeGridScreen({ route }: ScreenProps<'HomeGrid'>) {
  const routes = useRoutes();
  const { style } = route.params;
  const maskSettings = useMaskSettings();
  const editing = useEditing();
  const slots = useSlots(style);
  const { hasHint, area, rows, room } = useGrid();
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
          {rows.map((places, row) => (
            <GridRow key={row} style={style} row={row} slots={slots} places={places} room={room} />
          ))}
        </View>
      ) : (
        <EmptyState icon="albums-outline" title={t('grid.empty')} detail={t('grid.emptyDetail')} />
      )}
      {editing && hasHint && (
        <Hint compact centered numberOfLines={1} style={styles.hint}>
          {t('grid.hint')}
        </Hint>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ area: { alignSelf: 'center' }, hint: { paddingTop: SPACE.xs } });
