import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Form, Row } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { LARGE_CARD } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { libraryPictureId } from '@/rules/story/media';
import type { PictureSheetKind } from '@/types/draft';

import { PictureTile } from './picture-tile';
import { useItemPicture } from './use-item-picture';

export function PictureSources({ itemId }: { itemId: string }) {
  const { overlays, drafts } = useApp();
  const { imageId, pick, closeOnceAdded } = useItemPicture(itemId);
  const isAdding = useDraft(({ photos }) => photos !== null);
  const open = (kind: PictureSheetKind) => overlays.openSheet({ kind, itemId });
  return (
    <>
      <Row>
        <Button
          stacked
          icon="camera"
          label={t('pictures.camera')}
          testID="source-camera"
          onPress={() => open('camera')}
        />
        <Button
          stacked
          icon="happy"
          label={t('pictures.library')}
          testID="source-library"
          onPress={() => open('image-library')}
        />
      </Row>
      <Row>
        <Button
          stacked
          icon="images"
          label={t(isAdding ? 'pictures.importing' : 'pictures.device')}
          testID="source-device"
          disabled={isAdding}
          onPress={() => void closeOnceAdded(drafts.photos.pick(itemId))}
        />
        <Button
          stacked
          icon="folder-open"
          label={t('pictures.user')}
          testID="source-user"
          onPress={() => open('user-images')}
        />
      </Row>
      {imageId && (
        <Row>
          {libraryPictureId(imageId) === null && (
            <Button
              stacked
              icon="refresh"
              label={t('pictures.turn')}
              testID="turn-picture"
              onPress={() => void drafts.photos.turn(itemId)}
            />
          )}
          <Button
            stacked
            icon="close"
            label={t('pictures.remove')}
            testID="remove-picture"
            onPress={() => pick(null)}
          />
        </Row>
      )}
    </>
  );
}

export function PictureSourceSheet({ itemId }: { itemId: string }) {
  const { imageId } = useItemPicture(itemId);
  return (
    <BottomSheet title={t('pictures.title')}>
      <Form>
        {imageId && (
          <View testID="picture-preview" style={styles.preview}>
            <PictureTile imageId={imageId} side={LARGE_CARD} />
          </View>
        )}
        <PictureSources itemId={itemId} />
      </Form>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ preview: { alignSelf: 'center' } });
