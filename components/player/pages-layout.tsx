import { insideRing, type LayoutProps } from './layout-props';
import { Pager } from './pager';
import { PlayerCell } from './player-cell';

export function PagesLayout(props: LayoutProps) {
  const { story, cells } = props.view;
  const area = insideRing(props);
  return (
    <Pager
      {...props}
      pageWidth={props.width}
      renderPosition={(position) => {
        const cell = cells[position - 1];
        return (
          cell && (
            <PlayerCell
              key={position}
              story={story}
              cell={cell}
              position={position}
              left={0}
              top={0}
              {...area}
              areaWidth={area.width}
              areaHeight={area.height}
            />
          )
        );
      }}
    />
  );
}
