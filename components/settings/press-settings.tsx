import { AppText, Hint } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { StepSlider } from '@/components/ui/step-slider';
import { Toggle } from '@/components/ui/toggle';
import { HOLD_TO_PRESS_MS, REPEAT_GUARDS_MS } from '@/constants/limits';
import { useApp, useSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { swipesTurnPages } from '@/rules/presses/press-settings';

const timeText = (ms: number) => (ms === 0 ? t('presses.off') : t('presses.seconds', { seconds: ms / 1000 }));

export function PressSettings() {
  const { edits } = useApp();
  const settings = useSettings();
  const holds = settings.holdToPressMs > 0;
  return (
    <>
      <AppText>{t('presses.repeats')}</AppText>
      <Choice
        label={t('presses.repeats')}
        options={REPEAT_GUARDS_MS.map((value) => ({
          value,
          label: timeText(value),
          testID: `repeat-guard-${value}`,
        }))}
        value={settings.repeatGuardMs}
        onChange={(repeatGuardMs) => void edits.changeSettings({ repeatGuardMs })}
      />
      <Hint>{t('presses.repeatsHint')}</Hint>
      <StepSlider
        name="hold-to-press"
        label={t('presses.hold')}
        range={HOLD_TO_PRESS_MS}
        value={settings.holdToPressMs}
        format={timeText}
        onCommit={(holdToPressMs) => edits.changeSettings({ holdToPressMs })}
      />
      <Hint>{t('presses.holdHint')}</Hint>
      <Toggle
        testID="swiping"
        label={t('presses.swiping')}
        hint={t(holds ? 'presses.swipingHeld' : 'presses.swipingHint')}
        value={swipesTurnPages(settings)}
        disabled={holds}
        onChange={(swiping) => void edits.changeSettings({ swiping })}
      />
    </>
  );
}
