import { Fragment } from 'react';
import { View } from 'react-native';

import { editorTools } from '@/components/lazy-parts';
import { Scroller } from '@/components/ui/scroller';
import { SPACE } from '@/constants/theme';
import { useLazy } from '@/hooks/use-lazy';
import { useMetrics } from '@/hooks/use-metrics';
import { atOrigin } from '@/rules/layout/rects';
import { splitOffButton, tilePlaces } from '@/rules/layout/tile-layout';
import type { Style } from '@/types/story';

import { BANNER_HEIGHT, LibraryBanner, useBanner } from './library-banner';
import { TryButton } from './first-story';
import { SetTile } from './set-tile';
import { useShelf } from './use-shelf';

/** The tiles keep this share of the height, and the notes under them scroll in the rest. */
const LEAST_SHARE = 0.55;

interface Props {
  gap: number;
  /** Given while there is no story yet. */
  onTry?(style: Style): void;
}

/** The three styles, and under them whatever the Library has to say. */
export function Shelves({ gap, onTry }: Props) {
  const { body, target, landscape, scale } = useMetrics();
  const shelf = useShelf();
  const banner = useBanner();
  const firstStoryHeight = onTry && !landscape ? target + SPACE.s + gap : 0;
  const room = body.height - target - firstStoryHeight - 2 * gap;
  const notesHeight = (banner ? BANNER_HEIGHT * scale + gap : 0) + (shelf.editing ? target + gap : 0);
  const area = { width: body.width - 2 * gap, height: Math.max(room - notesHeight, room * LEAST_SHARE) };

  return (
    <>
      <View style={[area, { margin: gap }]}>
        {tilePlaces(area, gap, landscape).map(({ style, place }) => {
          const { tile, button } = splitOffButton(place, target, landscape);
          return (
            <Fragment key={style}>
              <SetTile
                style={style}
                shelf={shelf}
                rect={onTry ? tile : place}
                limit={atOrigin(area)}
                sketched={!!onTry}
              />
              {onTry && <TryButton style={style} rect={button} onPress={() => onTry(style)} />}
            </Fragment>
          );
        })}
      </View>
      {notesHeight > 0 && (
        <Scroller contentContainerStyle={{ gap, paddingHorizontal: gap, paddingBottom: gap }}>
          {banner && <LibraryBanner {...banner} />}
          {shelf.editing && <LazyLibraryFiles />}
        </Scroller>
      )}
    </>
  );
}

function LazyLibraryFiles() {
  const tools = useLazy(editorTools);
  return tools && <tools.LibraryFiles />;
}
