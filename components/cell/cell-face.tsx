import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { stylesBy } from '@/components/ui/styles-by';
import { COLORS, LARGE_CARD, RADIUS } from '@/constants/theme';
import { usePicture } from '@/hooks/use-picture';
import { cardPadding, layOutCard } from '@/rules/layout/card-layout';
import { layOutMagnifiedCard } from '@/rules/layout/magnified-card';
import type { Growth } from '@/rules/layout/magnify';
import { bottomOf, rightOf } from '@/rules/layout/rects';
import { clamp } from '@/rules/numbers';
import type { Face } from '@/rules/story/face';
import type { Size } from '@/types/geometry';

import { CardLabel } from './card-label';
import { CardPicture } from './card-picture';

interface Props extends Size {
  face: Face;
  opacity?: number;
  /** How it came to this size, when it is magnified. */
  growth?: Growth;
  testID?: string;
  onPictureDrawn?(): void;
}

export function cardRadius({ width, height }: Size): number {
  const side = Math.min(width, height);
  return side >= LARGE_CARD ? RADIUS.card : Math.min(RADIUS.thumbnail, side / 6);
}

/** The one drawing of a card. Its opacity covers colour, picture and label as one layer. */
export function CellFace({ face, width, height, opacity = 1, growth, testID, onPictureDrawn }: Props) {
  const { imageId } = face;
  const loaded = usePicture(imageId);
  const content = {
    label: face.label || (loaded === null ? face.fallback : ''),
    pictureAspect: loaded === null ? null : (loaded?.aspect ?? 1),
  };
  const { label, picture } = growth
    ? layOutMagnifiedCard(content, growth)
    : layOutCard({ width, height }, content);
  const side = Math.min(width, height);
  const radius = cardRadius({ width, height });
  // Small cards come by the dozen, so their screen shows first and their pictures just after.
  const picturesDue = useDeferredValue(true, side >= LARGE_CARD || !imageId);

  return (
    <View
      testID={testID}
      needsOffscreenAlphaCompositing
      style={[
        styles.card,
        tinted(face.bgColor),
        { width, height, borderRadius: radius },
        opacity < 1 && { opacity },
        // The label is centred in its place, since the device's font may need fewer lines than were kept.
        label && {
          paddingLeft: label.left,
          paddingTop: label.top,
          paddingRight: width - rightOf(label),
          paddingBottom: height - bottomOf(label),
        },
      ]}
    >
      {picture && loaded && picturesDue && imageId && (
        <CardPicture
          key={imageId}
          imageId={imageId}
          source={loaded.source}
          {...picture}
          radius={radius / 2}
          onDrawn={onPictureDrawn}
        />
      )}
      {label && <CardLabel fit={label} />}
      {!label && !picture && (
        <Icon name={face.hasLink ? 'arrow-forward-circle' : 'volume-high'} size={side / 3} color="ground" />
      )}
      {face.hasLink && (label || picture) && (
        <Icon
          name="arrow-forward-circle"
          size={clamp(side / 9, 12, 36)}
          color="ground"
          style={[styles.link, { margin: cardPadding({ width, height }) / 2 }]}
        />
      )}
      {face.isCore && (
        <View style={[styles.coreEdge, { borderRadius: radius, borderWidth: clamp(side / 40, 2, 10) }]} />
      )}
    </View>
  );
}

const tinted = stylesBy((backgroundColor: string) => ({ backgroundColor }));
const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  link: { position: 'absolute', top: 0, right: 0 },
  coreEdge: { position: 'absolute', inset: 0, borderColor: COLORS.core },
});
