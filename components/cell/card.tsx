import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useMaskSettings } from '@/hooks/use-app';
import type { Growth } from '@/rules/layout/magnify';
import { faceOf } from '@/rules/story/face';
import { appearanceOf, asSaved } from '@/rules/visibility/visibility';
import type { Size } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

import { CellFace, cardRadius } from './cell-face';
import { EditorMark } from './editor-mark';

interface Props extends Size {
  item: Cell | Story;
  /** Adds the editor's marks. */
  marked?: boolean;
  growth?: Growth;
  faceTestID?: string;
}

/** A cell or a story's slot as the visibility rule has it. One that is not drawn leaves its gap. */
export function Card(props: Props) {
  return (
    <View style={{ width: props.width, height: props.height }}>
      <CardLayers {...props} />
    </View>
  );
}

/** The same, for a parent that already has the card's place: it is drawn from the top left corner. */
export const CardLayers = memo(function CardLayers({
  item,
  width,
  height,
  marked,
  growth,
  faceTestID,
}: Props) {
  const maskSettings = useMaskSettings();
  const { drawn, opacity } = appearanceOf(item, maskSettings);
  const saved = appearanceOf(item, asSaved(maskSettings));
  const face = faceOf(item);
  return (
    <>
      {drawn && opacity < 1 && (
        <View style={[styles.ground, { width, height, borderRadius: cardRadius({ width, height }) }]} />
      )}
      {drawn && (
        <CellFace
          face={face}
          width={width}
          height={height}
          opacity={opacity}
          growth={growth}
          testID={faceTestID}
        />
      )}
      {marked && saved.state !== 'shown' && (
        <EditorMark saved={saved} opacity={opacity} face={face} width={width} height={height} />
      )}
    </>
  );
});

// Its own ground, so that a dimmed card looks the same in a sheet, or magnified over its neighbours.
const styles = StyleSheet.create({
  ground: { position: 'absolute', top: 0, left: 0, backgroundColor: COLORS.ground },
});
