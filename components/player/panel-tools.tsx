import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useApp } from '@/hooks/use-app';
import { useRoutes } from '@/hooks/use-routes';
import { t } from '@/locales';

/** The ways from the edit panel to the story's other screens and sheets. */
export function PanelTools({ storyId, cellId }: { storyId: string; cellId: string }) {
  const { overlays } = useApp();
  const routes = useRoutes();
  return (
    <Row style={styles.row}>
      <Button
        stacked
        tone="quiet"
        icon="create"
        label={t('player.editCell')}
        testID="edit-cell"
        onPress={() => routes.navigate('CellEditor', { storyId, cellId })}
      />
      <Button
        stacked
        tone="quiet"
        icon="options"
        label={t('visibility.title')}
        testID="open-visibility"
        onPress={() => overlays.openSheet({ kind: 'visibility', storyId, cellId })}
      />
      <Button
        stacked
        tone="quiet"
        icon="albums"
        label={t('pages.arrange')}
        testID="open-pages"
        onPress={() => routes.navigate('PageManager', { storyId })}
      />
      <Button
        stacked
        tone="quiet"
        icon="share-social"
        label={t('share.short')}
        aria-label={t('share.title')}
        testID="share"
        onPress={() => overlays.openSheet({ kind: 'share', storyId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 } });
