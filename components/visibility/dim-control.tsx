import { Button } from '@/components/ui/button';
import { StepSlider } from '@/components/ui/step-slider';
import { Toggle } from '@/components/ui/toggle';
import { DIM_OPACITY } from '@/constants/limits';
import { useSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { APP_DIMMING, hasOwnDimming } from '@/rules/visibility/masking';
import { toPercent } from '@/rules/numbers';
import type { Dimming } from '@/types/settings';
import type { Mask } from '@/types/story';

interface Props extends Dimming {
  onPreview(opacity: number | null): void;
  onChange(change: Partial<Dimming>): Promise<unknown>;
}

export function DimControl({ dimOpacity, dimmedActive, onPreview, onChange }: Props) {
  return (
    <>
      <StepSlider
        name="dim"
        label={t('visibility.opacity')}
        range={DIM_OPACITY}
        value={dimOpacity}
        format={(value) => t('common.percent', { percent: toPercent(value) })}
        onPreview={onPreview}
        onCommit={(value) => onChange({ dimOpacity: value })}
      />
      <Toggle
        testID="dimmed-active"
        label={t('visibility.active')}
        hint={t(dimmedActive ? 'visibility.activeOn' : 'visibility.activeOff')}
        value={dimmedActive}
        onChange={(value) => void onChange({ dimmedActive: value })}
      />
    </>
  );
}

interface OwnProps extends Pick<Props, 'onPreview'> {
  /** It shows the values of the first. */
  masks: Mask[];
  onChange(change: Partial<Mask>): Promise<unknown>;
}

/** Gives cells, or a slot, values of their own. Using it dims them. */
export function OwnDimControl({ masks, onPreview, onChange }: OwnProps) {
  const settings = useSettings();
  return (
    <>
      <DimControl
        dimOpacity={masks[0]?.dimOpacity ?? settings.dimOpacity}
        dimmedActive={masks[0]?.dimmedActive ?? settings.dimmedActive}
        onPreview={onPreview}
        onChange={(change) => onChange({ ...change, visibility: 'dimmed' })}
      />
      {/* Always there, so that the slider does not move from under a finger. */}
      <Button
        disabled={!masks.some(hasOwnDimming)}
        icon="refresh"
        label={t('visibility.useAppValues')}
        testID="use-app-values"
        onPress={() => void onChange(APP_DIMMING)}
      />
    </>
  );
}
