import { CARD_COLORS } from '@/constants/theme';
import { t } from '@/locales';
import { libraryImageId } from '@/rules/story/media';
import { blankCell, blankStory } from '@/rules/story/story';
import type { Story, Style } from '@/types/story';

// It gets attention, tells what happened and hands over the turn. The lines that invite an answer are tinted.
const LINES = [
  ['attention', '1f44b', 'yellow'],
  ['where', '1f3d6', 'white'],
  ['what', '1f366', 'white'],
  ['who', '1f426', 'white'],
  ['guess', '1f914', 'yellow'],
  ['twist', '1f631', 'white'],
  ['feeling', '1f602', 'white'],
  ['handOver', '1faf5', 'yellow'],
] as const;

export const SAMPLE_IMAGE_IDS = LINES.map(([, picture]) => libraryImageId(picture));

/** A story to try a style on. Only the player ever holds it, so it is never stored, logged or found. */
export const sampleStory = (style: Style): Story => ({
  ...blankStory({ style, slotIndex: 0 }, { now: '', newId: () => 'sample', reservedSlots: [] }),
  title: t('sample.title'),
  line: LINES.map(([name, picture, color]) => ({
    ...blankCell(`sample-${name}`),
    label: t(`sample.${name}`),
    imageId: libraryImageId(picture),
    bgColor: CARD_COLORS[color],
  })),
});
