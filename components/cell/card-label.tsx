import { StyleSheet, Text, type TextProps } from 'react-native';

import { fontFamily } from '@/components/ui/app-text';
import { COLORS, WEIGHT } from '@/constants/theme';
import type { LabelFit } from '@/rules/layout/label-fit';
import { markCoreWords } from '@/rules/words/core-words';

/** Text at the size that `fitLabel` found, which is already the largest that fits. */
export function FittedText({ fit, style, children }: TextProps & { fit: LabelFit }) {
  const { fontSize, lineHeight, squeeze } = fit;
  const width = fit.width / squeeze;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={fit.whole ? undefined : fit.lines}
      textBreakStrategy="simple"
      style={[
        styles.text,
        style,
        { width, fontSize, lineHeight },
        squeeze < 1 && { maxWidth: width, transform: [{ scaleX: squeeze }] },
      ]}
    >
      {children ?? fit.text}
    </Text>
  );
}

export function CardLabel({ fit }: { fit: LabelFit }) {
  return (
    <FittedText fit={fit} style={styles.label}>
      {markCoreWords(fit.text).map((run, index) =>
        run.isCore ? (
          <Text key={index} style={styles.coreWord}>
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily,
    fontWeight: WEIGHT.bold,
    color: COLORS.text,
    textAlign: 'center',
    includeFontPadding: false,
  },
  label: { fontWeight: WEIGHT.label, color: COLORS.ink },
  coreWord: { fontWeight: WEIGHT.core },
});
