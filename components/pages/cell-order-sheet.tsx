import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/cell/card';
import { nameOf } from '@/components/cell/describe';
import { AppText } from '@/components/ui/app-text';
import { HistoryButtons } from '@/components/history/history-buttons';
import { Fill, Form, Row } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { RoundButton } from '@/components/ui/round-button';
import { useApp } from '@/hooks/use-app';
import { pageOf } from '@/rules/story/pages';
import type { Story } from '@/types/story';

/** The cells of the page that holds `cellId`. */
export function CellOrderSheet({ story, cellId }: { story: Story; cellId: string }) {
  const { t } = useTranslation();
  const { edits } = useApp();
  const cells = pageOf(story, cellId)?.cells ?? [];
  return (
    <BottomSheet title={t('pages.reorderCells')} actions={<HistoryButtons />}>
      <Form>
        {cells.map((cell, index) => (
          <Row key={cell.id}>
            <View aria-hidden>
              <Card marked item={cell} width={64} height={48} />
            </View>
            <Fill>
              <AppText numberOfLines={2}>{nameOf(cell)}</AppText>
            </Fill>
            {([-1, 1] as const).map((direction) => (
              <RoundButton
                key={direction}
                repeatable
                testID={`${direction < 0 ? 'earlier' : 'later'}-${index + 1}`}
                icon={direction < 0 ? 'arrow-up' : 'arrow-down'}
                label={t(direction < 0 ? 'pages.cellEarlier' : 'pages.cellLater', { position: index + 1 })}
                disabled={!cells[index + direction]}
                onPress={() => void edits.moveCell(story.id, cell.id, direction)}
              />
            ))}
          </Row>
        ))}
      </Form>
    </BottomSheet>
  );
}
