import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/exchange/backup-section';
import { TalkBarSettings } from '@/components/talk-bar/talk-bar-settings';
import { Button } from '@/components/ui/button';
import { Form, Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Toggle } from '@/components/ui/toggle';
import { useApp, useSettings } from '@/hooks/use-app';
import type { ScreenProps } from '@/hooks/use-routes';

import { BackupToggle } from './backup-toggle';
import { DimmingSection } from './dimming-section';
import { MagnificationSetting } from './magnification-setting';
import { OfflineSection } from './offline-section';
import { PressSettings } from './press-settings';
import { VoiceSection } from './voice-section';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { edits, overlays } = useApp();
  const settings = useSettings();
  return (
    <Screen title={t('settings.title')}>
      <Form>
        <DimmingSection />
        <VoiceSection />
        <Section title={t('settings.access')}>
          <MagnificationSetting />
          <Button
            icon="scan"
            label={t('scanSetup.title')}
            testID="open-scan-setup"
            onPress={() => navigation.navigate('ScanSetup')}
          />
          <PressSettings />
          <TalkBarSettings />
        </Section>
        <Section title={t('settings.words')}>
          <Toggle
            testID="word-learning"
            label={t('settings.wordLearning')}
            hint={t('settings.wordLearningHint')}
            value={settings.wordLearning}
            onChange={(wordLearning) => void edits.changeSettings({ wordLearning })}
          />
          <Button
            icon="text"
            label={t('words.title')}
            testID="open-words"
            onPress={() => navigation.navigate('LearnedWords')}
          />
        </Section>
        <Section title={t('settings.privacy')}>
          <Toggle
            testID="tracking"
            label={t('settings.tracking')}
            hint={t('settings.trackingHint')}
            value={settings.tracking}
            onChange={(tracking) => void edits.changeSettings({ tracking })}
          />
          <Button
            icon="list"
            label={t('log.title')}
            testID="open-log"
            onPress={() => navigation.navigate('ActivityLog')}
          />
          <BackupSection />
          <BackupToggle />
          <Button
            icon="keypad"
            label={t('settings.changeCode')}
            testID="change-code"
            onPress={() => overlays.openSheet({ kind: 'change-code' })}
          />
        </Section>
        <OfflineSection />
        <Button
          icon="ribbon"
          label={t('credits.title')}
          testID="open-credits"
          onPress={() => navigation.navigate('Credits')}
        />
      </Form>
    </Screen>
  );
}
