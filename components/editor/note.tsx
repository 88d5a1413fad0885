import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';

interface Props {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  testID?: string;
  /** Buttons, after the text. */
  children?: ReactNode;
}

/** One thing that a cell holds or does beside its label. */
export function Note({ icon, text, isWarning, testID, children }: Props) {
  const color = isWarning ? 'warningText' : 'softText';
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Hint testID={testID} color={color} numberOfLines={6} style={styles.text}>
        {text}
      </Hint>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ note: { gap: SPACE.xs }, text: { flex: 1 } });
