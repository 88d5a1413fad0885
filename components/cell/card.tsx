import { View } from 'react-native';

import { useViewing } from '@/hooks/use-app';
import { faceOf } from '@/rules/face';
import { appearanceOf, asSaved } from '@/rules/visibility';
import type { Size } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

import { CellFace } from './cell-face';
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
    <View style={{ width, height }}>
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
