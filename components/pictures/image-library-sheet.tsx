import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { EmptyState } from '@/components/ui/layout';
import { Loading } from '@/components/ui/loading';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { TileGrid } from '@/components/ui/tile-grid';
import { Touchable } from '@/components/ui/touchable';
import { MAX_LABEL_LENGTH } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useDraft } from '@/hooks/use-draft';
import { useLazy } from '@/hooks/use-lazy';
import { useMetrics } from '@/hooks/use-metrics';
import { textIn } from '@/rules/drafts/items';
import { libraryImageId } from '@/rules/story/media';
import { tidyText } from '@/rules/words/text';

import { pictureSearch } from './lazy-search';
import { PictureTile } from './picture-tile';
import { useItemPicture } from './use-item-picture';

export function ImageLibrarySheet({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { pick } = useItemPicture(itemId);
  const label = useDraft(({ now }) => textIn(now.story, { itemId, name: 'label' })) ?? '';
  const { scale } = useMetrics();
  const width = useSheetWidth();
  const [query, setQuery] = useState(tidyText(label).slice(0, MAX_LABEL_LENGTH));
  const pictures = useLazy(pictureSearch)?.searchPictures(query);
  return (
    <BottomSheet tall title={t('pictures.library')}>
      <View style={styles.search}>
        <Field
          labelHidden
          selectTextOnFocus
          label={t('pictures.search')}
          placeholder={t('pictures.search')}
          testID="picture-search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {!pictures ? (
        <Loading />
      ) : (
        <TileGrid
          items={pictures}
          query={query}
          width={width}
          minTileWidth={88 * scale}
          tileHeight={(side) => side}
          empty={
            <EmptyState icon="search" title={t('pictures.noMatch')} detail={t('pictures.noMatchDetail')} />
          }
          renderTile={({ id, name }, side) => (
            <Touchable testID="picture" aria-label={name} onPress={() => pick(libraryImageId(id))}>
              <PictureTile imageId={libraryImageId(id)} label={name} side={side} />
            </Touchable>
          )}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.m, paddingTop: SPACE.s } });
