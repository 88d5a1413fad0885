import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Section } from '@/components/ui/layout';
import { StepSlider } from '@/components/ui/step-slider';
import { Toggle } from '@/components/ui/toggle';
import { SPEECH_RATE } from '@/constants/limits';
import { useApp, useSettings } from '@/hooks/use-app';
import type { VoiceReport } from '@/services/interfaces/sound';
import type { VoiceGender } from '@/types/settings';

/** Why the voice in use is not the one asked for. */
function problemOf(voices: VoiceReport, wanted: VoiceGender) {
  if (voices.isShutDown) return 'speech.shut-down';
  if (!voices.any) return 'speech.no-voice';
  if (!voices[wanted]) return `voiceSettings.missingVoice.${wanted}` as const;
  return voices.replaced === wanted ? (`voiceSettings.replacedVoice.${wanted}` as const) : null;
}

export function VoiceSection() {
  const { t } = useTranslation();
  const { edits, voice, services } = useApp();
  const settings = useSettings();
  const [voices, setVoices] = useState<VoiceReport>();
  useEffect(() => services.speaker.watchVoices(setVoices), [services]);
  const problem = voices && problemOf(voices, settings.voice);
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
      {/* Below the button, which would otherwise move from under the finger that tries the voice. */}
      {problem && (
        <Hint testID="voice-missing" color="warningText">
          {t(problem)}
        </Hint>
      )}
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
