import { Icon, type IconName } from '@/components/ui/icon';
import type { COLORS } from '@/constants/theme';
import { fitLabel, measureLabel } from '@/rules/layout/label-fit';
import type { Size } from '@/types/geometry';

import { FittedText } from './card-label';

interface Props {
  label: string;
  /** The control that it fills. */
  within: Size;
  /** This and the icon's size are kept to as far as they fit. */
  textSize: number;
  icon?: { name: IconName; size: number; color?: keyof typeof COLORS };
}

/** An icon over words, for a control that can be magnified. */
export function Sign({ label, within, textSize, icon }: Props) {
  const iconSize = Math.floor(Math.min(icon?.size ?? 0, within.width / 2, within.height * 0.45));
  const box = { width: within.width * 0.9, height: within.height * 0.86 - iconSize };
  return (
    <>
      {icon && <Icon {...icon} size={iconSize} />}
      <FittedText
        fit={fitLabel(
          measureLabel(label, () => true),
          box,
          textSize,
        )}
      />
    </>
  );
}
