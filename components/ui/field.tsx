import { useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_PASTE_LENGTH } from '@/constants/limits';
import { COLORS, RADIUS, SPACE, TEXT_SIZE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useBulkInsertion } from '@/hooks/use-bulk-insertion';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';

import { AppText, Hint, fontFamily } from './app-text';

const BORDER = 2;
const MOST_LINES = 14;
/** The platform cuts a huge paste down to this before it lays it out. That is still too long, and is refused. */
const CUT_OFF = MAX_PASTE_LENGTH + 100;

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

/** A multiline field grows with its text. Every field refuses a paste that would freeze the app. */
export function Field({
  label,
  labelHidden,
  error,
  hint,
  before,
  after,
  onFocus,
  onChangeText,
  ...input
}: FieldProps) {
  const { overlays } = useApp();
  const { target, scale } = useMetrics();
  const [focused, setFocused] = useState(false);
  const lineHeight = target / 2;
  const text = {
    fontSize: Math.round(TEXT_SIZE.lead * scale),
    minHeight: target,
    ...(input.multiline && {
      lineHeight,
      paddingVertical: lineHeight / 2 - BORDER,
      maxHeight: MOST_LINES * lineHeight,
    }),
  };
  const needsSizer = input.multiline && Platform.OS === 'web';

  const box = useRef<View>(null);
  const refuse = () =>
    overlays.warn(t('form.pasteTooLong', { limit: MAX_PASTE_LENGTH.toLocaleString('en') }), 'paste');
  useBulkInsertion(box, refuse);

  function accept(typed: string) {
    if (typed.length > MAX_PASTE_LENGTH) return refuse();
    overlays.succeeded('paste');
    onChangeText?.(typed);
  }

  return (
    <View style={styles.field}>
      {!labelHidden && <Hint aria-hidden>{label}</Hint>}
      <View style={styles.row}>
        {before}
        <View ref={box} style={styles.box}>
          {/* A browser's text area does not grow by itself, so an unseen copy of the text sets its height. */}
          {needsSizer && (
            <Text aria-hidden style={[styles.input, text, styles.sizer]}>{`${input.value} `}</Text>
          )}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            placeholderTextColor={COLORS.softText}
            selectionColor={COLORS.accent}
            disableFullscreenUI
            maxLength={CUT_OFF}
            style={[
              styles.input,
              text,
              needsSizer && StyleSheet.absoluteFill,
              !input.value && styles.placeholder,
              focused && styles.focused,
              !!error && styles.wrong,
            ]}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={() => setFocused(false)}
            onChangeText={accept}
            {...input}
          />
        </View>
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
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
  box: { flex: 1, minWidth: 0 },
  sizer: { opacity: 0 },
  input: {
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
  // A placeholder needs its contrast, so its slant tells it from typed text.
  placeholder: { fontStyle: 'italic' },
  focused: { borderColor: COLORS.accent },
  wrong: { borderColor: COLORS.warning },
});
