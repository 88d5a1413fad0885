import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { COLORS, LAYER, OPACITY, RADIUS } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { t } from '@/locales';

import { useTurnScreen } from './paging/use-paging';
import { usePlayerLayout } from './player-layout';

const SIDES = ['previous', 'next'] as const;
type Side = (typeof SIDES)[number];
const DIRECTIONS = { previous: -1, next: 1 } as const;

/** In Arrows a turn may follow a link. In the other styles it does what a swipe does. */
function useTurn(side: Side): Pick<TouchableProps, 'aria-label' | 'disabled' | 'onPress'> {
  const { player } = useApp();
  const { view, screens, screenIndex } = usePlayerLayout();
  const turnScreen = useTurnScreen();
  const direction = DIRECTIONS[side];
  const byCell = view.story.style === 'arrows';
  const canTurnCell = useAppState(() => byCell && player.canTurn(direction));
  return {
    'aria-label': t(`player.${side}`),
    disabled: byCell ? !canTurnCell : !screens[screenIndex + direction],
    onPress: () =>
      byCell ? void player.dispatch({ type: 'turn', direction }) : turnScreen(screenIndex, direction),
  };
}

/** Tall beside the card, and round while a magnified card lies under them. */
export function Arrows({ isCompact }: { isCompact: boolean }) {
  const { stage } = usePlayerLayout();
  return stage.arrows && SIDES.map((side) => <Arrow key={side} side={side} isCompact={isCompact} />);
}

function Arrow({ side, isCompact }: { side: Side; isCompact: boolean }) {
  const { stage } = usePlayerLayout();
  const turn = useTurn(side);
  const place = (isCompact ? stage.compactArrows : stage.arrows)?.[side];
  return (
    place && (
      <Touchable
        steady
        testID={side}
        layer={LAYER.control}
        {...turn}
        style={[styles.arrow, place, isCompact && styles.round, turn.disabled && styles.inactive]}
      >
        <Icon name={side === 'next' ? 'arrow-forward' : 'arrow-back'} size={Math.round(place.width * 0.6)} />
      </Touchable>
    )
  );
}

/** Over the cards that peek in. They keep still as the pages slide, so a quick tap cannot meet the wrong one. */
export function Peeks() {
  return SIDES.map((side) => <Peek key={side} side={side} />);
}

function Peek({ side }: { side: Side }) {
  const { stage } = usePlayerLayout();
  const turn = useTurn(side);
  return (
    <Touchable
      steady
      ownPressEffect
      testID={`peek-${side}`}
      {...turn}
      style={[styles.peek, stage.peeks?.[side]]}
    />
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.solidControl,
  },
  round: { borderRadius: RADIUS.round },
  inactive: { opacity: OPACITY.inactive },
  peek: { position: 'absolute' },
});
