import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLayers } from '@/components/cell/card';
import { Thumbnail } from '@/components/cell/thumbnail';
import { Hint } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { Form, Row } from '@/components/ui/layout';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { GRID_SIDE } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useSlots } from '@/hooks/use-app';
import { t } from '@/locales';
import { STYLES, type Story } from '@/types/story';

/** Moves a story to any slot of any style. */
export function MoveSheet({ story }: { story: Story }) {
  const { edits, overlays } = useApp();
  const [style, setStyle] = useState(story.style);
  const slots = useSlots(style);
  const side = Math.floor((useSheetWidth() - (GRID_SIDE - 1) * SPACE.s) / GRID_SIDE);
  const { title } = story;

  async function moveTo(slotIndex: number) {
    const other = slots[slotIndex];
    overlays.closeSheet();
    if (other === story || !(await edits.moveStory(story.id, { style, slotIndex }))) return;
    const place = { title, style: t(`styles.${style}`), slot: slotIndex + 1 };
    overlays.notify(other ? t('move.swapped', { ...place, other: other.title }) : t('move.moved', place));
  }

  return (
    <BottomSheet asks title={t('move.title', { title })}>
      <Form>
        <Choice
          label={t('move.style')}
          options={STYLES.map((value) => ({ value, label: t(`styles.${value}`), testID: `move-${value}` }))}
          value={style}
          onChange={(value) => setStyle(value)}
        />
        <Row role="radiogroup" aria-label={t('move.hint')} style={styles.slots}>
          {slots.map((held, index) => (
            <Thumbnail
              key={index}
              tag={index + 1}
              width={side}
              height={side}
              chosen={held === story}
              testID={`move-slot-${index + 1}`}
              aria-label={t(held ? 'move.fullSlot' : 'move.emptySlot', {
                slot: index + 1,
                title: held?.title,
              })}
              onPress={() => void moveTo(index)}
            >
              {held ? (
                <CardLayers marked item={held} width={side} height={side} />
              ) : (
                <View style={styles.empty} />
              )}
            </Thumbnail>
          ))}
        </Row>
        <Hint>{t('move.hint')}</Hint>
      </Form>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  slots: { flexWrap: 'wrap' },
  empty: { flex: 1, borderRadius: RADIUS.thumbnail, backgroundColor: COLORS.panel },
});
