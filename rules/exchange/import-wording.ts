import { t } from '@/locales';
import { everyCell, findCell, findCellIn, isBlank, liveCells } from '@/rules/story/story';
import type { Content } from '@/types/content';
import { OMISSIONS, type ImportOffer, type LeftOut, type Parcel } from '@/types/exchange';
import type { Story } from '@/types/story';

import { differingSettings, type Merge } from './merge';

type Thing = 'stories' | 'cells' | 'sidePages' | 'pictures' | 'recordings' | 'words';
type Finding = 'hidden' | 'inBin' | 'identical' | 'differing' | 'unseated' | 'deadLinks';

const distinct = (names: (string | null | undefined)[]) => new Set(names.filter(Boolean)).size;

const findings = (counts: Partial<Record<Finding, number>>) =>
  Object.entries(counts).flatMap(([name, count]) =>
    count ? t(`importing.found.${name as Finding}`, { count }) : [],
  );

function inventory({ kind, stories, images, words }: Parcel): string[] {
  const cells = stories.flatMap(everyCell).filter((cell) => !isBlank(cell));
  const counts: Record<Thing, number> = {
    stories: kind === 'backup' ? stories.length : 0,
    cells: cells.length,
    sidePages: stories.flatMap(({ sidePages }) => sidePages).length,
    pictures: distinct([...cells.map(({ imageId }) => imageId), ...images.map(({ id }) => id)]),
    recordings: distinct([...stories, ...cells].map(({ audio }) => audio?.localUri)),
    words: words?.length ?? 0,
  };
  const things = Object.entries(counts).flatMap(([name, count]) =>
    count ? t(`importing.things.${name as Thing}`, { count }) : [],
  );
  return things.length > 0 ? [t('importing.holds', { things: things.join(', ') })] : [];
}

const placeOf = ({ title, style, slotIndex }: Story) => ({
  title,
  style: t(`styles.${style}`),
  slot: slotIndex + 1,
});

function aboutStory(story: Story, { among, arrived: [placed], identical, differing }: Merge): string[] {
  const cells = liveCells(placed ?? story).filter((cell) => !isBlank(cell));
  const isSeated = placed && !placed.deletedAt;
  const deadLinks = cells.filter(
    ({ linkCellId }) =>
      linkCellId && !findCell(placed ?? story, linkCellId) && !findCellIn(among, linkCellId),
  );
  return [
    ...findings({
      hidden: cells.filter(({ visibility }) => visibility === 'hidden').length,
      deadLinks: deadLinks.length,
    }),
    ...(story.visibility === 'hidden' ? [t('importing.hiddenStory')] : []),
    ...(identical.length > 0 ? [t('importing.alreadyHere')] : []),
    ...(differing > 0 ? [t('importing.otherVersion')] : []),
    isSeated ? t('importing.goesTo', placeOf(placed)) : t('importing.goesToBin'),
  ];
}

function aboutBackup({ stories }: Parcel, { identical, differing, unseated }: Merge): string[] {
  const hidden = stories
    .flatMap(liveCells)
    .filter((cell) => cell.visibility === 'hidden' && !isBlank(cell)).length;
  const inBin = stories.filter(({ deletedAt }) => deletedAt).length;
  return findings({ hidden, inBin, identical: identical.length, differing, unseated });
}

/** What a file holds, what will become of it and what cannot come. */
export function offerFor(before: Content, parcel: Parcel, merged: Merge, leftOut: LeftOut): ImportOffer {
  const story = parcel.kind === 'backup' ? undefined : parcel.stories[0];
  const hasOtherSettings = Object.keys(differingSettings(before.settings, parcel)).length > 0;
  return {
    title: story ? t('importing.askStory', { title: story.title }) : t('importing.askBackup'),
    found: [...inventory(parcel), ...(story ? aboutStory(story, merged) : aboutBackup(parcel, merged))],
    leftOut: OMISSIONS.flatMap((name) => {
      const count = leftOut[name];
      return count ? t(`importing.leftOut.${name}`, { count }) : [];
    }),
    confirmLabel: t(
      !story ? 'importing.restore' : merged.identical.length > 0 ? 'importing.addCopy' : 'importing.add',
    ),
    takesSettings: hasOtherSettings ? Object.keys(before.stories).length === 0 : null,
  };
}

export function outcomeOf({ kind }: Parcel, { arrived }: Merge): string {
  const [story] = arrived;
  if (kind === 'backup') return t('importing.restored', { count: arrived.length });
  return story && !story.deletedAt ? t('importing.added', placeOf(story)) : t('importing.addedToBin');
}
