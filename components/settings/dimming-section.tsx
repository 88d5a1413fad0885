import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CellFace } from '@/components/cell/cell-face';
import { Hint } from '@/components/ui/app-text';
import { Row, Section } from '@/components/ui/layout';
import { DimControl } from '@/components/visibility/dim-control';
import { ShowEverythingToggle } from '@/components/visibility/show-everything-toggle';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useSettings } from '@/hooks/use-app';
import { faceOf } from '@/rules/story/face';
import { blankCell } from '@/rules/story/story';
import { appearanceOf, maskSettingsOf } from '@/rules/visibility/visibility';

export function DimmingSection() {
  const { t } = useTranslation();
  const { edits } = useApp();
  const settings = useSettings();
  const [preview, setPreview] = useState<number | null>(null);
  const maskSettings = { ...maskSettingsOf(settings), dimOpacity: preview ?? settings.dimOpacity };
  const samples = (['shown', 'dimmed'] as const).map((visibility) => ({
    ...blankCell(visibility),
    visibility,
    label: t(`states.${visibility}`),
  }));
  return (
    <Section title={t('visibility.dimmedCells')}>
      <Row aria-hidden style={styles.samples}>
        {samples.map((cell) => (
          <CellFace
            key={cell.id}
            face={faceOf(cell)}
            width={112}
            height={72}
            opacity={appearanceOf(cell, maskSettings).opacity}
          />
        ))}
      </Row>
      <DimControl
        dimOpacity={settings.dimOpacity}
        dimmedActive={settings.dimmedActive}
        onPreview={setPreview}
        onChange={edits.changeSettings}
      />
      <Hint>{t('visibility.dimmedCellsHint')}</Hint>
      <ShowEverythingToggle />
    </Section>
  );
}

const styles = StyleSheet.create({
  samples: {
    justifyContent: 'center',
    padding: SPACE.m,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.ground,
  },
});
