import { StyleSheet, View } from 'react-native';

import { describe } from '@/components/cell/describe';
import { Thumbnail } from '@/components/cell/thumbnail';
import { AppText, Hint } from '@/components/ui/app-text';
import { Fill } from '@/components/ui/layout';
import { TileGrid } from '@/components/ui/tile-grid';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useMaskSettings } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { linePages, sidePagesOf } from '@/rules/story/pages';
import { findCell } from '@/rules/story/story';
import type { Size } from '@/types/geometry';
import type { Page, Story } from '@/types/story';

import { pageName } from './page-name';
import { PagePreview } from './page-preview';

interface Props {
  story: Story;
  width: number;
  chosenId: string | null;
  /** The ids of the side pages that no link leads to. */
  unreachable?: Set<string>;
  onChoose(pageId: string): void;
}

/** A story's pages as numbered previews, in the order in which they are told, and its side pages apart. */
export function PageGrid({ story, width, chosenId, unreachable, onChoose }: Props) {
  const { scale, landscape } = useMetrics();
  const sidePages = sidePagesOf(story);
  const sideBySide = landscape && sidePages.length > 0;

  function grid(pages: Page[]) {
    const isWide = pages.some(({ cells }) => cells.length > 1);
    const heightFor = (tileWidth: number) => Math.round(tileWidth * (isWide ? 0.5 : 1));
    return (
      <TileGrid
        items={pages}
        revealId={chosenId}
        width={sideBySide ? width / 2 - SPACE.m : width}
        minTileWidth={(isWide ? 260 : 88) * scale}
        tileHeight={heightFor}
        renderTile={(page, tileWidth) => (
          <PageTile
            page={page}
            width={tileWidth}
            height={heightFor(tileWidth)}
            chosen={page.id === chosenId}
            unreachable={!!unreachable?.has(findCell(story, page.id)?.sidePage?.id ?? '')}
            onChoose={onChoose}
          />
        )}
      />
    );
  }

  return (
    <Fill style={sideBySide && styles.sideBySide}>
      <Fill style={!sideBySide && styles.line}>{grid(linePages(story))}</Fill>
      {sidePages.length > 0 && (
        <Fill style={styles.sidePages}>
          <Hint role="heading" compact style={styles.heading}>
            {t('pages.sidePages')}
          </Hint>
          {grid(sidePages)}
        </Fill>
      )}
    </Fill>
  );
}

interface TileProps extends Size, Pick<Props, 'onChoose'> {
  page: Page;
  chosen: boolean;
  unreachable: boolean;
}

function PageTile({ page, width, height, chosen, unreachable, onChoose }: TileProps) {
  const maskSettings = useMaskSettings();
  const { kind, number } = page;
  const cells = page.cells.map((cell) => describe(cell, maskSettings, true)).join('; ');
  return (
    <Thumbnail
      tag={kind === 'side' ? t('pages.sideTag', { number }) : number}
      width={width}
      height={height}
      chosen={chosen}
      testID={`${kind === 'side' ? 'side' : 'page'}-${number}`}
      aria-label={[pageName(page), unreachable && t('pages.unreachable'), cells].filter(Boolean).join(', ')}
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
      {unreachable && (
        <AppText bold compact size="caption" color="ink" numberOfLines={1} style={styles.flag}>
          {t('pages.unreachable')}
        </AppText>
      )}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  line: { flex: 2 },
  sidePages: { backgroundColor: COLORS.well },
  heading: { paddingHorizontal: SPACE.m, paddingTop: SPACE.s },
  frame: { padding: SPACE.s, borderRadius: RADIUS.card, backgroundColor: COLORS.well },
  flag: {
    position: 'absolute',
    bottom: -SPACE.xs,
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.warning,
  },
});
