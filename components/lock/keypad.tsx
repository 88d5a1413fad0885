import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { COLORS, OPACITY, RADIUS, SPACE } from '@/constants/theme';

interface Props {
  disabled: boolean;
  onDigit(digit: string): void;
  onErase(): void;
}

export function Keypad({ disabled, onDigit, onErase }: Props) {
  const { t } = useTranslation();
  const digitKey = (digit: string) => (
    <Key key={digit} testID={`key-${digit}`} disabled={disabled} onPress={() => onDigit(digit)}>
      <AppText bold compact size="title">
        {digit}
      </AppText>
    </Key>
  );
  return (
    <View style={styles.pad}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits}>{[...digits].map(digitKey)}</Row>
      ))}
      <Row>
        <View style={styles.gap} />
        {digitKey('0')}
        <Key aria-label={t('lock.erase')} disabled={disabled} onPress={onErase}>
          <Icon name="backspace-outline" />
        </Key>
      </Row>
    </View>
  );
}

function Key(props: TouchableProps) {
  return <Touchable repeatable="keypad" style={[styles.key, props.disabled && styles.inactive]} {...props} />;
}

const styles = StyleSheet.create({
  // Centred, so that the keys stay where they are when the text beside them wraps.
  pad: { flexGrow: 1, minWidth: 220, justifyContent: 'center', gap: SPACE.s },
  gap: { flex: 1 },
  key: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.control,
  },
  inactive: { opacity: OPACITY.inactive },
});
