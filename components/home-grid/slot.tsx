import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CardButton } from '@/components/cell/card-button';
import { FittedText } from '@/components/cell/card-label';
import { describe } from '@/components/cell/describe';
import { AppText, fontFamily } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { maskNotes } from '@/components/visibility/mask-notes';
import { COLORS, RADIUS } from '@/constants/theme';
import { TIMING } from '@/constants/timing';
import { useApp, useEditing, useMaskSettings } from '@/hooks/use-app';
import { useRoutes } from '@/hooks/use-routes';
import { useStorageReview } from '@/hooks/use-storage-health';
import { t } from '@/locales';
import { fitLine } from '@/rules/layout/label-fit';
import type { Room } from '@/rules/layout/magnify';
import { clamp } from '@/rules/numbers';
import { scanId } from '@/rules/scanning/scan-targets';
import type { Rect } from '@/types/geometry';
import type { SlotAddress, Story } from '@/types/story';

const ROOM_FOR_WORDS = 100;

const slotHandle = (slotIndex: number) => `slot-${slotIndex + 1}`;

interface StorySlotProps {
  story: Story;
  rect: Rect;
  room: Room;
  /** Its row is magnified as a whole, and `room` is its place there. */
  inLargeRow: boolean;
}

/** Its props outlast an edit to another story, which therefore does not draw it again. */
export const StorySlot = memo(function StorySlot({ story, rect, room, inLargeRow }: StorySlotProps) {
  const { width, height } = rect;
  const { player, overlays } = useApp();
  const editing = useEditing();
  const maskSettings = useMaskSettings();
  const notes = editing ? maskNotes(story, maskSettings) : null;
  const openMenu = () => overlays.openSheet({ kind: 'slot-menu', storyId: story.id });
  const fontSize = clamp(Math.min(width, height) / 8, 10, 13);
  const lineHeight = Math.ceil(fontSize * 1.35);
  // A narrow slot breaks the counts between them, never between a number and its word.
  const counts = width < fontSize * 11 ? notes?.masked?.split(/(?<=· )/) : [notes?.masked];
  const lines = [...(counts ?? []), notes?.warning].filter((line) => typeof line === 'string');

  return (
    <CardButton
      item={story}
      rect={rect}
      room={room}
      staysLarge={inLargeRow}
      footHeight={lines.length * lineHeight}
      scanId={scanId.slot(story.slotIndex)}
      testID={slotHandle(story.slotIndex)}
      // An editor hears its marks and notes as they are written.
      {...(editing && { 'aria-label': undefined, accessibilityHint: describe(story, maskSettings, editing) })}
      hold={editing ? { ms: TIMING.slotHold, label: t('slotMenu.open'), onHold: openMenu } : undefined}
      onPress={() => void player.open(story)}
    >
      {lines.map((line) => (
        <FittedText
          key={line}
          fit={fitLine(line, { width, height: lineHeight }, fontSize)}
          style={[styles.note, line === notes?.warning && styles.warning]}
        />
      ))}
    </CardButton>
  );
});

export const EmptySlot = memo(function EmptySlot({ style, slotIndex, rect }: SlotAddress & { rect: Rect }) {
  const routes = useRoutes();
  return (
    <Touchable
      testID={slotHandle(slotIndex)}
      aria-label={t('grid.addStory', { slot: slotIndex + 1 })}
      onPress={() => routes.navigate('StoryForm', { style, slotIndex })}
      style={[styles.empty, rect]}
    >
      <Text allowFontScaling={false} style={styles.plus}>
        +
      </Text>
    </Touchable>
  );
});

/** It holds a story that could not be read, so nothing new may take it. */
export function DamagedSlot({ slotIndex, rect }: { slotIndex: number; rect: Rect }) {
  const review = useStorageReview();
  return (
    <Touchable
      testID={`damaged-${slotHandle(slotIndex)}`}
      aria-label={t('storage.damagedSlotLabel', { number: slotIndex + 1 })}
      onPress={review}
      style={[styles.empty, rect]}
    >
      <Icon name="alert-circle" color="warningText" />
      {Math.min(rect.width, rect.height) >= ROOM_FOR_WORDS && (
        <AppText compact centered size="caption" color="warningText">
          {t('storage.damagedSlot')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'center' },
  warning: { borderRadius: RADIUS.thumbnail, color: COLORS.ink, backgroundColor: COLORS.warning },
  empty: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.panel,
  },
  plus: { fontFamily, fontSize: 28, color: COLORS.softText },
});
