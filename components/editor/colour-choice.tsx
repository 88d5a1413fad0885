import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { CARD_COLORS, RADIUS } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

const NAMES = Object.keys(CARD_COLORS) as (keyof typeof CARD_COLORS)[];

export function ColourChoice({ value, onChange }: { value: string; onChange(colour: string): void }) {
  const { t } = useTranslation();
  const { target } = useMetrics();
  return (
    <Row role="radiogroup" aria-label={t('cellEditor.colour')} style={styles.swatches}>
      {NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`colours.${name}`)}
          aria-checked={CARD_COLORS[name] === value}
          onPress={() => onChange(CARD_COLORS[name])}
          style={[styles.swatch, { height: target, backgroundColor: CARD_COLORS[name] }]}
        >
          {CARD_COLORS[name] === value && <Icon name="checkmark" color="ink" />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatches: { flexWrap: 'wrap' },
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
  },
});
