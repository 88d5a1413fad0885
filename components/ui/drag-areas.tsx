import { View, type ViewProps } from 'react-native';

import { steadyProps } from './platform-props';
import { usePressTarget } from './presses/use-press-target';

interface SwipeAreaProps extends ViewProps {
  pageWidth: number;
  onLand?(): void;
  /** A finger is this far to the right of where it landed. It may yet turn out to be a tap. */
  onDrag(dx: number): void;
  /** The drag is over: 1 is a swipe on to the next page, -1 a swipe back, and 0 no swipe. */
  onRelease(turn: 1 | -1 | 0): void;
}

/** Pages that a finger turns. While swiping is off every press in it is a tap. */
export function SwipeArea({ pageWidth, onLand, onDrag, onRelease, ...rest }: SwipeAreaProps) {
  const target = usePressTarget({
    kind: 'pages',
    pageWidth,
    onLand,
    onDrag: ({ dx }) => onDrag(dx),
    onDrop: (drag) => onRelease(!drag ? 0 : drag.dx < 0 ? 1 : -1),
  });
  return <View {...steadyProps} {...target} {...rest} />;
}

interface DragHandleProps extends ViewProps {
  /** A finger is this far below where it landed. */
  onDrag(dy: number): void;
  /** Null when the drag was called off. */
  onDrop(dy: number | null): void;
}

/** Something to drag a row by. A `Scroller` around it stays still meanwhile. */
export function DragHandle({ onDrag, onDrop, ...rest }: DragHandleProps) {
  const target = usePressTarget({
    kind: 'handle',
    onDrag: ({ dy }) => onDrag(dy),
    onDrop: (drag) => onDrop(drag && drag.dy),
  });
  return <View {...steadyProps} {...target} {...rest} />;
}
