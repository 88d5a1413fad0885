import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describe } from '@/components/cell/describe';
import { Thumbnail } from '@/components/cell/thumbnail';
import { AppText } from '@/components/ui/app-text';
import { TileGrid } from '@/components/ui/tile-grid';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useViewing } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { livePages, pageNumber } from '@/rules/story/story';
import type { Size } from '@/types/geometry';
import type { Page, Story } from '@/types/story';

import { PagePreview } from './page-preview';

interface Props {
  story: Story;
  width: number;
  chosenId: string | null;
  unreachable?: Set<string>;
  onChoose(pageId: string): void;
}

/** A story's pages as numbered previews, with the chosen one ringed. */
export function PageGrid({ story, width, chosenId, unreachable, onChoose }: Props) {
  const { scale } = useMetrics();
  const isSwipe = story.style === 'swipe';
  const heightFor = (tileWidth: number) => Math.round(tileWidth * (isSwipe ? 0.5 : 1));
  return (
    <TileGrid
      items={livePages(story)}
      revealId={chosenId}
      width={width}
      minTileWidth={(isSwipe ? 260 : 88) * scale}
      tileHeight={heightFor}
      renderTile={(page, tileWidth) => (
        <PageTile
          page={page}
          number={pageNumber(story, page)}
          width={tileWidth}
          height={heightFor(tileWidth)}
          chosen={page.id === chosenId}
          unreachable={unreachable?.has(page.id) ?? false}
          onChoose={onChoose}
        />
      )}
    />
  );
}

interface TileProps extends Size, Pick<Props, 'onChoose'> {
  page: Page;
  number: number;
  chosen: boolean;
  unreachable: boolean;
}

const PageTile = memo(function PageTile({
  page,
  number,
  width,
  height,
  chosen,
  unreachable,
  onChoose,
}: TileProps) {
  const viewing = useViewing();
  const name = t(page.isExtra ? 'pages.linkedPage' : 'pages.page', { number });
  const cells = page.cells.map((cell) => describe(cell, viewing, true)).join('; ');
  return (
    <Thumbnail
      tag={number}
      width={width}
      height={height}
      chosen={chosen}
      testID={`page-${number}`}
      aria-label={[name, unreachable && t('pages.unreachable'), cells].filter(Boolean).join(', ')}
      onPress={() => onChoose(page.id)}
    >
      {page.cells.length > 1 ? (
        // A frame shows where one page of eight cells ends and the next begins.
        <View style={styles.frame}>
          <PagePreview page={page} width={width - 2 * SPACE.s} height={height - 2 * SPACE.s} />
        </View>
      ) : (
        <PagePreview page={page} width={width} height={height} />
      )}
      {page.isExtra && (
        <AppText
          bold
          compact
          size="caption"
          color="ink"
          numberOfLines={1}
          style={[styles.flag, unreachable && styles.warning]}
        >
          {t(unreachable ? 'pages.unreachable' : 'pages.linked')}
        </AppText>
      )}
    </Thumbnail>
  );
});

const styles = StyleSheet.create({
  frame: { padding: SPACE.s, borderRadius: RADIUS.card, backgroundColor: COLORS.well },
  flag: {
    position: 'absolute',
    bottom: -SPACE.xs,
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.softText,
  },
  warning: { backgroundColor: COLORS.warning },
});
