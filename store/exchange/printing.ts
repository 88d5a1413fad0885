import { t } from '@/locales';
import { toDataUri } from '@/rules/exchange/data-uri';
import { mediaTypeOf } from '@/rules/exchange/media-types';
import { reportPage, storyPage } from '@/rules/exchange/print';
import { cellsToShare, usualPaper } from '@/rules/exchange/sharing';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import type { PrintLayout, Report } from '@/types/exchange';
import type { Story } from '@/types/story';

import type { Needs } from './needs';
import { readMedia } from './read-media';

export function createPrinting(needs: Needs) {
  const { state, overlays, tools } = needs;
  return {
    async printStory(story: Story, layout: PrintLayout) {
      const { stories, settings } = state.getState();
      const cells = cellsToShare(stories, story, maskSettingsOf(settings));
      if (cells.length === 0) return overlays.warn(t('share.nothing'));
      const files = await readMedia(needs, [...new Set(cells.flatMap(({ cell }) => cell.imageId ?? []))]);
      const pictures = new Map(
        [...files].map(([name, bytes]) => [name, toDataUri(bytes, mediaTypeOf(name))]),
      );
      // The system's dialog must not open over a locked app.
      if (state.getState().editing)
        await tools.print(storyPage(story.title, cells, pictures, layout), layout.paper);
    },

    printReport: (report: Report) => tools.print(reportPage(report, usualPaper()), usualPaper()),
  };
}
