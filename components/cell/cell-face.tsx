import { useDeferredValue } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamily } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { stylesBy } from '@/components/ui/styles-by';
import { COLORS, LARGE_CARD, RADIUS, WEIGHT } from '@/constants/theme';
import { usePicture } from '@/hooks/use-picture';
import { layOutCard } from '@/rules/layout/card-layout';
import { markCoreWords } from '@/rules/words/core-words';
import type { Face } from '@/rules/story/face';
import { clamp } from '@/rules/numbers';
import type { Size } from '@/types/geometry';

import { CardPicture } from './card-picture';

interface Props extends Size {
  face: Face;
  opacity?: number;
  /** How far the label is magnified. */
  zoom?: number;
  testID?: string;
  onPictureDrawn?(): void;
}

export function cardRadius({ width, height }: Size): number {
  const side = Math.min(width, height);
  return side >= LARGE_CARD ? RADIUS.card : Math.min(RADIUS.thumbnail, side / 5);
}

/** The one drawing of a card. Its opacity covers colour, picture and label as one layer. */
export function CellFace({ face, width, height, opacity = 1, zoom = 1, testID, onPictureDrawn }: Props) {
  const { imageId } = face;
  const picture = usePicture(imageId);
  const text = face.label || (picture === null ? face.fallback : '');
  const layout = layOutCard({ width, height }, text, picture === null ? null : (picture?.aspect ?? 1), zoom);
  const side = Math.min(width, height);
  const radius = cardRadius({ width, height });
  const { label } = layout;
  // Small cards come by the dozen, so their screen shows first and their pictures just after.
  const picturesDue = useDeferredValue(true, side >= LARGE_CARD || !imageId);
  const gap = layout.padding / (layout.sideBySide ? 1 : 2);
  const roomForPicture =
    layout.picture &&
    !(picture && picturesDue) &&
    (layout.sideBySide
      ? { paddingLeft: layout.picture.width + gap }
      : { paddingTop: layout.picture.height + (label ? gap : 0) });

  return (
    <View
      testID={testID}
      needsOffscreenAlphaCompositing
      style={[
        styles.card,
        tinted(face.bgColor),
        layout.sideBySide && styles.sideBySide,
        { width, height, gap, borderRadius: radius },
        opacity < 1 && { opacity },
        roomForPicture,
      ]}
    >
      {layout.picture && picture && picturesDue && imageId && (
        <CardPicture
          key={imageId}
          imageId={imageId}
          source={picture.source}
          width={layout.picture.width}
          height={layout.picture.height}
          radius={radius / 2}
          onDrawn={onPictureDrawn}
        />
      )}
      {label && (
        <Text
          // The size is already the largest that fits.
          allowFontScaling={false}
          numberOfLines={label.whole ? undefined : label.lines}
          textBreakStrategy="simple"
          style={[
            styles.label,
            { width: label.width, fontSize: label.fontSize, lineHeight: label.lineHeight },
          ]}
        >
          {markCoreWords(label.text).map((run, index) =>
            run.isCore ? (
              <Text key={index} style={styles.coreWord}>
                {run.text}
              </Text>
            ) : (
              run.text
            ),
          )}
        </Text>
      )}
      {!label && !layout.picture && (
        <Icon name={face.hasLink ? 'arrow-forward-circle' : 'volume-high'} size={side / 3} color="ground" />
      )}
      {face.hasLink && (label || layout.picture) && (
        <Icon
          name="arrow-forward-circle"
          size={clamp(side / 9, 12, 36)}
          color="ground"
          style={[styles.link, { margin: layout.padding / 3 }]}
        />
      )}
      {face.isCore && (
        <View style={[styles.coreEdge, { borderRadius: radius, borderWidth: clamp(side / 36, 2, 10) }]} />
      )}
    </View>
  );
}

const tinted = stylesBy((backgroundColor: string) => ({ backgroundColor }));
const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  label: {
    fontFamily,
    fontWeight: WEIGHT.label,
    color: COLORS.ink,
    textAlign: 'center',
    includeFontPadding: false,
  },
  coreWord: { fontWeight: WEIGHT.core },
  link: { position: 'absolute', top: 0, right: 0 },
  coreEdge: { position: 'absolute', inset: 0, borderColor: COLORS.core },
});
