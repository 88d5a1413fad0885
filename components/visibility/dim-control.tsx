import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { StepSlider } from '@/components/ui/step-slider';
import { Toggle } from '@/components/ui/toggle';
import { DIM_OPACITY } from '@/constants/limits';
import { useMaskSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { toPercent } from '@/rules/numbers';
import { DEFAULT_DIMMING, sharedValue } from '@/rules/visibility/masking';
import type { Dimming } from '@/types/settings';
import type { Mask } from '@/types/story';

interface Props extends Dimming {
  /** Said after each control's name: where its value comes from, or that the cells differ in it. */
  sources?: Record<keyof Dimming, 'default' | 'custom' | 'mixed'>;
  /** All that is ringed is hidden, and these controls pass over it. */
  isHidden?: boolean;
  onPreview(opacity: number | null): void;
  onChange(change: Partial<Dimming>): Promise<unknown>;
}

export function DimControl({ dimOpacity, dimmedActive, sources, isHidden, onPreview, onChange }: Props) {
  const [isSliding, setSliding] = useState(false);
  const label = (name: keyof Dimming) =>
    sources && sources[name] !== 'mixed'
      ? `${t(`visibility.${name}`)} · ${t(`visibility.${sources[name]}`)}`
      : t(`visibility.${name}`);
  const isActiveMixed = sources?.dimmedActive === 'mixed';
  const activeHint = isHidden
    ? 'passesOver'
    : isActiveMixed
      ? 'mixed'
      : dimmedActive
        ? 'activeOn'
        : 'activeOff';

  function format(value: number) {
    if (isHidden) return t('states.hidden');
    const isMixed = sources?.dimOpacity === 'mixed' && !isSliding;
    return isMixed ? t('visibility.mixed') : t('common.percent', { percent: toPercent(value) });
  }

  function preview(opacity: number | null) {
    setSliding(opacity !== null);
    onPreview(opacity);
  }

  return (
    <>
      <StepSlider
        name="dim"
        label={label('dimOpacity')}
        range={DIM_OPACITY}
        value={dimOpacity}
        disabled={isHidden}
        format={format}
        onPreview={preview}
        onCommit={(value) => onChange({ dimOpacity: value })}
      />
      <Toggle
        testID="dimmed-active"
        label={label('dimmedActive')}
        hint={t(`visibility.${activeHint}`)}
        disabled={isHidden}
        value={dimmedActive && !isHidden && !isActiveMixed}
        onChange={(value) => void onChange({ dimmedActive: value })}
      />
    </>
  );
}

interface OwnProps extends Pick<Props, 'onPreview'> {
  masks: Mask[];
  onChange(change: Partial<Mask>): Promise<unknown>;
}

/** Gives cells, or a slot, values of their own. Using it dims those that are not hidden. */
export function OwnDimControl({ masks, onPreview, onChange }: OwnProps) {
  const settings = useMaskSettings();
  const drawn = masks.filter(({ visibility }) => visibility !== 'hidden');
  const [first] = drawn;

  function sourceOf(name: keyof Dimming) {
    if (sharedValue(drawn, (mask) => `${mask.visibility} ${mask[name]}`) === undefined) return 'mixed';
    return first?.[name] === null ? 'default' : 'custom';
  }

  return (
    <>
      <DimControl
        dimOpacity={first?.dimOpacity ?? settings.dimOpacity}
        dimmedActive={first?.dimmedActive ?? settings.dimmedActive}
        sources={first && { dimOpacity: sourceOf('dimOpacity'), dimmedActive: sourceOf('dimmedActive') }}
        isHidden={!first}
        onPreview={onPreview}
        onChange={onChange}
      />
      {/* Always there, so that the slider does not move from under a finger. */}
      <Button
        disabled={drawn.every(({ dimOpacity, dimmedActive }) => dimOpacity === null && dimmedActive === null)}
        icon="refresh"
        label={t('visibility.useDefaults')}
        testID="use-app-values"
        onPress={() => void onChange(DEFAULT_DIMMING)}
      />
    </>
  );
}
