import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureButton } from '@/components/pictures/picture-button';
import { AppText } from '@/components/ui/app-text';
import { DragHandle } from '@/components/ui/drag-areas';
import { Icon } from '@/components/ui/icon';
import { square } from '@/components/ui/target-styles';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraftItem } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { splitRow } from '@/rules/drafts/pasting';
import { pasteRows } from '@/rules/drafts/rows';

import { DraftField } from '../draft-field';
import { chooseField, useFormFocus } from '../form-focus';
import { goesOnFrom, insertAndFocus } from './row-actions';
import { RowDetails } from './row-details';
import type { RowDrag } from './row-drag';

const PLACEHOLDERS = t('storyForm.placeholders', { returnObjects: true });

interface Props {
  cellId: string;
  position: number;
  drag: RowDrag;
}

/** It reads its own cell, so typing redraws this row alone. */
export const StoryRow = memo(function StoryRow({ cellId, position, drag }: Props) {
  const { drafts } = useApp();
  const { target } = useMetrics();
  const cell = useDraftItem(cellId);
  const isChosen = useFormFocus(({ field }) => field?.itemId === cellId);
  const color = isChosen ? 'ink' : 'text';

  function spreadPaste(typed: string, previous: string): boolean {
    // A line break that is typed at the end starts a new row, as one that is pasted does.
    if (previous !== '' && typed === `${previous}\n`) {
      insertAndFocus(drafts, position);
      return true;
    }
    const splitting = splitRow(typed, previous);
    if (splitting.kind === 'split')
      drafts.change((story, context) => pasteRows(story, cellId, splitting.labels, context));
    return splitting.kind !== 'keep';
  }

  return (
    <View ref={(view) => drag.register(cellId, view)} testID={`story-row-${position}`} style={styles.row}>
      <DraftField
        itemId={cellId}
        name="label"
        labelHidden
        label={t('common.cell', { position })}
        placeholder={PLACEHOLDERS[position - 1]}
        testID={`story-label-${position}`}
        intercept={spreadPaste}
        {...goesOnFrom(drafts, cellId)}
        before={
          <DragHandle onDrag={(dy) => drag.move(cellId, dy)} onDrop={(dy) => drag.drop(cellId, dy)}>
            <Touchable
              aria-label={t('storyForm.handle', { position })}
              testID={`story-drag-${position}`}
              style={[styles.handle, square(target), isChosen && styles.chosen]}
              onPress={() => chooseField({ itemId: cellId, name: 'label' })}
            >
              <Icon name="reorder-two" size={16} color={color} />
              <AppText bold compact color={color}>
                {position}
              </AppText>
            </Touchable>
          </DragHandle>
        }
        after={
          <PictureButton
            itemId={cellId}
            name={t('storyForm.picture', { position })}
            testID={`story-picture-${position}`}
          />
        }
      />
      <View style={[styles.details, { marginLeft: target + SPACE.xs }]}>
        {cell && <RowDetails item={cell} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.xs, gap: SPACE.xs },
  details: { gap: SPACE.xs },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.well,
  },
  chosen: { backgroundColor: COLORS.accent },
});
