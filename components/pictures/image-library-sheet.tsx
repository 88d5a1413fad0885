import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { EmptyState, Loading } from '@/components/ui/layout';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { TileGrid } from '@/components/ui/tile-grid';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { useLazy } from '@/hooks/use-lazy';
import { useMetrics } from '@/hooks/use-metrics';
import { libraryImageId } from '@/rules/story/media';
import type { PictureRequest } from '@/types/overlay';

import { pictureSearch } from './lazy-search';
import { PictureTile } from './picture-tile';
import { usePictureRequest } from './use-picture-request';

export function ImageLibrarySheet(request: PictureRequest) {
  const { t } = useTranslation();
  const { pick } = usePictureRequest(request);
  const { scale } = useMetrics();
  const width = useSheetWidth();
  const [query, setQuery] = useState(request.label.trim());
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
