import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Section } from '@/components/ui/layout';
import { StepSlider } from '@/components/ui/step-slider';
import { Toggle } from '@/components/ui/toggle';
import { SPEECH_RATE } from '@/constants/limits';
import { useApp, useSettings } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';

export function VoiceSection() {
  const { t } = useTranslation();
  const { edits, voice, services } = useApp();
  const settings = useSettings();
  const voices = useAsync(services.speaker, (speaker) => speaker.voices());
  const lacksVoice = voices.status === 'ready' && !voices.value[settings.voice];
  return (
    <Section title={t('voiceSettings.voice')}>
      <Choice
        label={t('voiceSettings.voice')}
        options={(['female', 'male'] as const).map((value) => ({
          value,
          label: t(`voiceSettings.${value}`),
          testID: `voice-${value}`,
        }))}
        value={settings.voice}
        onChange={(value) => void edits.changeSettings({ voice: value })}
      />
      {lacksVoice && (
        <Hint testID="voice-missing" color="warningText">
          {t(voices.value.any ? `voiceSettings.missingVoice.${settings.voice}` : 'speech.noVoice')}
        </Hint>
      )}
      <StepSlider
        name="rate"
        label={t('voiceSettings.rate')}
        range={SPEECH_RATE}
        value={settings.rate}
        format={(rate) => `${rate.toFixed(1)}×`}
        onCommit={(rate) => edits.changeSettings({ rate })}
      />
      <Button
        icon="volume-high"
        label={t('voiceSettings.tryVoice')}
        testID="try-voice"
        onPress={() => void voice.say({ text: t('voiceSettings.sampleSentence') })}
      />
      <Toggle
        testID="finish-sentences"
        label={t('voiceSettings.finishSentences')}
        hint={t('voiceSettings.finishSentencesHint')}
        value={settings.finishSentences}
        onChange={(finishSentences) => void edits.changeSettings({ finishSentences })}
      />
    </Section>
  );
}
