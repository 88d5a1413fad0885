import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, RADIUS, SPACE, TEXT_SIZE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

import { AppText, Hint, fontFamily } from './app-text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** The placeholder or a neighbour already says what the field is. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, labelHidden, error, hint, before, after, onFocus, ...input }: FieldProps) {
  const { target, scale } = useMetrics();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && <Hint aria-hidden>{label}</Hint>}
      <View style={styles.row}>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={COLORS.softText}
          selectionColor={COLORS.accent}
          disableFullscreenUI
          style={[
            styles.input,
            {
              minHeight: input.multiline ? target * 1.5 : target,
              fontSize: Math.round(TEXT_SIZE.lead * scale),
            },
            focused && styles.focused,
            !!error && styles.wrong,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {after}
      </View>
      {error && (
        <AppText role="alert" size="small" color="warningText">
          {error}
        </AppText>
      )}
      {hint && <Hint>{hint}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 2,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.panel,
    color: COLORS.text,
    fontFamily,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: COLORS.accent },
  wrong: { borderColor: COLORS.warning },
});
