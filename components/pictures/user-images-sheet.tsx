import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/layout';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { RoundButton } from '@/components/ui/round-button';
import { TileGrid } from '@/components/ui/tile-grid';
import { Touchable } from '@/components/ui/touchable';
import { COLORS } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useDraft, useDraftsState } from '@/hooks/use-draft';
import { dateAndTime } from '@/rules/dates';
import { mediaInDraft } from '@/rules/drafts/draft';
import { mediaInStories, mediaOf } from '@/rules/story/media';

import { PictureTile } from './picture-tile';
import { useItemPicture } from './use-item-picture';

export function UserImagesSheet({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { overlays, edits, media } = useApp();
  const { pick } = useItemPicture(itemId);
  const stories = useAppState((state) => state.stories);
  const saved = useAppState((state) => state.images);
  const drafts = useDraftsState((state) => state.drafts);
  const open = useDraft((draft) => draft);
  const inForm = new Set(open && mediaOf(open.now.story));
  const unsaved = media.attachedPhotos(open?.id ?? '').filter(({ id }) => inForm.has(id));
  const images = [...Object.values(saved), ...unsaved].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  const used = new Set([...mediaInStories({ stories }), ...drafts.flatMap(mediaInDraft)]);

  const askToDelete = (imageId: string) =>
    overlays.ask({
      title: t('pictures.deleteTitle'),
      detail: t('bin.cannotBeUndone'),
      confirmLabel: t('bin.deleteForever'),
      onConfirm: () => void edits.deleteImage(imageId),
    });

  return (
    <BottomSheet tall title={t('pictures.user')}>
      <TileGrid
        items={images}
        width={useSheetWidth()}
        minTileWidth={130}
        tileHeight={(side) => side}
        empty={
          <EmptyState
            icon="images-outline"
            title={t('pictures.noUserImages')}
            detail={t('pictures.noUserImagesDetail')}
          />
        }
        renderTile={({ id, createdAt }, side) => (
          <View>
            <Touchable
              testID="picture"
              aria-label={t('pictures.photoFrom', { date: dateAndTime(createdAt) })}
              onPress={() => pick(id)}
            >
              <PictureTile imageId={id} side={side} />
            </Touchable>
            {id in saved && !used.has(id) && (
              <RoundButton
                icon="trash"
                label={t('pictures.delete')}
                testID="delete-picture"
                style={styles.delete}
                onPress={() => askToDelete(id)}
              />
            )}
          </View>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  delete: { position: 'absolute', right: 0, bottom: 0, backgroundColor: COLORS.sheet },
});
