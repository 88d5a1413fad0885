import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useViewing } from '@/hooks/use-app';
import { faceOf } from '@/rules/face';
import { appearanceOf, asSaved } from '@/rules/visibility';
import type { Size } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

import { CellFace, cardRadius } from './cell-face';
import { EditorMark } from './editor-mark';

interface Props extends Size {
  item: Cell | Story;
  /** Adds the editor's marks. */
  marked?: boolean;
  zoom?: number;
  faceTestID?: string;
}

/** A cell or a story's slot as the visibility rule has it. One that is not drawn leaves its gap. */
export function Card({ item, width, height, marked, zoom, faceTestID }: Props) {
  const viewing = useViewing();
  const { drawn, opacity } = appearanceOf(item, viewing);
  const face = faceOf(item, viewing);
  return (
    <View style={[{ width, height, borderRadius: cardRadius({ width, height }) }, drawn && styles.ground]}>
      {drawn && (
        <CellFace
          face={face}
          width={width}
          height={height}
          opacity={opacity}
          zoom={zoom}
          testID={faceTestID}
        />
      )}
      {marked && (
        <EditorMark
          saved={appearanceOf(item, asSaved(viewing))}
          drawn={drawn}
          label={face.label}
          width={width}
          height={height}
        />
      )}
    </View>
  );
}

// Its own ground, so that a dimmed card looks the same in a sheet, or magnified over its neighbours.
const styles = StyleSheet.create({ ground: { backgroundColor: COLORS.ground } });
