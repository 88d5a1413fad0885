import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { Form, Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { StepSlider } from '@/components/ui/step-slider';
import { Toggle } from '@/components/ui/toggle';
import { SCAN_INTERVAL_MS, SCAN_PAUSES_MS } from '@/constants/limits';
import { useApp, useSettings } from '@/hooks/use-app';

import { SwitchMapping } from './switch-mapping';

const COUNT_NAMES = { 1: 'one', 2: 'two' } as const;

export function ScanSetupScreen() {
  const { t } = useTranslation();
  const { changeSettings } = useApp().edits;
  const settings = useSettings();
  const { switchCount, scanInput } = settings;
  return (
    <Screen title={t('scanSetup.title')}>
      <Form>
        <Toggle
          testID="scanning"
          label={t('scanSetup.scanning')}
          hint={t('scanSetup.scanningHint')}
          value={settings.scanning}
          onChange={(scanning) => void changeSettings({ scanning })}
        />
        <Section title={t('scanSetup.switches')}>
          <Choice
            label={t('scanSetup.switches')}
            options={([1, 2] as const).map((value) => ({
              value,
              label: t(`scanSetup.count.${COUNT_NAMES[value]}`),
              testID: `switch-count-${value}`,
            }))}
            value={switchCount}
            onChange={(value) => void changeSettings({ switchCount: value })}
          />
          <Hint>{t(`scanSetup.countHint.${COUNT_NAMES[switchCount]}`)}</Hint>
          <Choice
            label={t('scanSetup.input')}
            options={(['bluetooth', 'touch'] as const).map((value) => ({
              value,
              label: t(`scanSetup.${value}`),
              testID: `scan-input-${value}`,
            }))}
            value={scanInput}
            onChange={(value) => void changeSettings({ scanInput: value })}
          />
          {scanInput === 'bluetooth' ? (
            <SwitchMapping />
          ) : (
            <Hint>{t(`scanSetup.touchHint.${COUNT_NAMES[switchCount]}`)}</Hint>
          )}
        </Section>
        <Section title={t('scanSetup.pattern')}>
          <Choice
            label={t('scanSetup.pattern')}
            options={(['sequential', 'rowcol'] as const).map((value) => ({
              value,
              label: t(`scanSetup.${value}`),
              testID: `scan-pattern-${value}`,
            }))}
            value={settings.scanPattern}
            onChange={(scanPattern) => void changeSettings({ scanPattern })}
          />
          {switchCount === 1 && (
            <StepSlider
              name="interval"
              label={t('scanSetup.interval')}
              range={SCAN_INTERVAL_MS}
              value={settings.scanIntervalMs}
              format={(ms) => t('scanSetup.seconds', { seconds: ms / 1000 })}
              onCommit={(scanIntervalMs) => changeSettings({ scanIntervalMs })}
            />
          )}
          {switchCount === 1 && (
            <>
              <View>
                <AppText>{t('scanSetup.pause')}</AppText>
                <Hint>{t('scanSetup.pauseHint')}</Hint>
              </View>
              <Choice
                label={t('scanSetup.pause')}
                options={SCAN_PAUSES_MS.map((value) => ({
                  value,
                  label: value ? t('scanSetup.seconds', { seconds: value / 1000 }) : t('scanSetup.off'),
                  testID: `scan-pause-${value / 1000}`,
                }))}
                value={settings.scanPauseMs}
                onChange={(scanPauseMs) => void changeSettings({ scanPauseMs })}
              />
            </>
          )}
          <Toggle
            testID="auditory-preview"
            label={t('scanSetup.preview')}
            hint={t('scanSetup.previewHint')}
            value={settings.auditoryPreview}
            onChange={(auditoryPreview) => void changeSettings({ auditoryPreview })}
          />
        </Section>
      </Form>
    </Screen>
  );
}
