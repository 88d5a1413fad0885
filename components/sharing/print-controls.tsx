import { useState } from 'react';

import { Hint } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { TaskButton } from '@/components/ui/task-button';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';
import { usualPaper } from '@/rules/exchange/sharing';
import type { Paper, PrintLayout } from '@/types/exchange';
import type { Story } from '@/types/story';

import { ShareGroup } from './share-group';

export function PrintControls({ story }: { story: Story }) {
  const { exchange } = useApp();
  const [cellsPerSheet, setCellsPerSheet] = useState<PrintLayout['cellsPerSheet']>(8);
  const [paper, setPaper] = useState(() => usualPaper());
  return (
    <ShareGroup>
      <TaskButton
        icon="print"
        label={t('print.action')}
        testID="print"
        onPress={() => exchange.printStory(story, { paper, cellsPerSheet })}
      />
      <Hint>{t('print.about')}</Hint>
      <Choice<PrintLayout['cellsPerSheet']>
        quiet
        label={t('print.layout')}
        options={[
          { value: 8, label: t('print.eight'), testID: 'print-eight' },
          { value: 1, label: t('print.one'), testID: 'print-one' },
        ]}
        value={cellsPerSheet}
        onChange={setCellsPerSheet}
      />
      <Choice<Paper>
        quiet
        label={t('print.paper')}
        options={[
          { value: 'letter', label: t('print.letter'), testID: 'paper-letter' },
          { value: 'a4', label: t('print.a4'), testID: 'paper-a4' },
        ]}
        value={paper}
        onChange={setPaper}
      />
    </ShareGroup>
  );
}
