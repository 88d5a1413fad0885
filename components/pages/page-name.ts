import { t } from '@/locales';
import type { FoundCell } from '@/rules/story/story';
import type { Page } from '@/types/story';

export const pageName = ({ kind, number }: Pick<Page, 'kind' | 'number'>) =>
  t(kind === 'side' ? 'pages.sidePage' : 'pages.page', { number });

/** As "Cell 9", or "Side page 2". */
export const placeName = ({ story, sidePage, position }: FoundCell) =>
  sidePage
    ? pageName({ kind: 'side', number: story.sidePages.indexOf(sidePage) + 1 })
    : t('common.cell', { position });
