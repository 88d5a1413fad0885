import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeArea } from '@/components/ui/drag-areas';

import { usePlayerLayout } from '../player-layout';
import { Peeks } from '../turn-buttons';
import { SlidingContext } from './page';
import { PlainTrack } from './plain-track';
import type { TrackHandle } from './track';
import { useCarousel } from './use-carousel';
import { usePaging } from './use-paging';

/** The pages of a story in any style. Only those within reach are mounted, however long the story is. */
export function Pager({ isCovered }: { isCovered: boolean }) {
  const { stage, screens, screenIndex } = usePlayerLayout();
  const track = useRef<TrackHandle>(null);
  const { isSliding, wasTouched, ...finger } = usePaging(track);
  const { Track } = useCarousel(wasTouched) ?? { Track: PlainTrack };

  const pages = (
    <SlidingContext value={isSliding}>
      <Track
        ref={track}
        stage={stage}
        count={screens.length}
        index={screenIndex}
        reach={stage.peeks ? 2 : 1}
      />
    </SlidingContext>
  );
  return stage.arrows ? (
    <View testID="pages" style={styles.pages}>
      {pages}
    </View>
  ) : (
    <SwipeArea testID="pages" pageWidth={stage.page.width} {...finger} style={styles.pages}>
      {pages}
      {stage.peeks && !isCovered && <Peeks />}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
