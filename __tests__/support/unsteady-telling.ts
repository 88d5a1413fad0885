import type { Rect, Size } from '@/types/geometry';
import type { Style } from '@/types/story';

import { LABELS } from './stories';
import { liftPalm, restPalm, stroke, tremors, unsteadyPress, type RawTouch } from './unsteady-hand';

/** A touch screen with the app on it: in a browser, under Jest, or over the bare press rule. */
export interface Glass {
  size: Size;
  shows(testID: string): Promise<boolean>;
  boundsOf(testID: string): Promise<Rect>;
  /** `meant` is the control that these touches are meant for, or `swipe`. Resolves once the app has answered. */
  play(touches: RawTouch[], meant?: string): Promise<void>;
}

/** From the Library to the Home Grid, by way of every cell of the first story. A palm rests for part of it. */
export async function tellUnsteadily(glass: Glass, style: Style, seed: number) {
  const { width, height } = glass.size;
  const hand = tremors(seed, 2 * LABELS.length + 3);
  const palm = { x: width * (0.3 + (seed % 7) / 10), y: height * (0.5 + (seed % 5) / 10) };
  const palmFrom = 1 + (seed % 3);
  const palmStays = seed % 2 === 1;

  async function press(testID: string) {
    const tremor = hand.pop();
    if (!tremor) throw new Error('The hand has run out of presses');
    await glass.play(unsteadyPress(await glass.boundsOf(testID), tremor), testID);
  }

  /** A flick or a slow drag, after which the finger comes down again. */
  async function swipe(isFlick: boolean) {
    const from = { x: width * 0.75, y: height * 0.45 };
    const way = isFlick ? { dx: -110, dy: 25, ms: 200 } : { dx: -210, dy: -40, ms: 1800 };
    const bounce = stroke({ x: from.x + way.dx + 10, y: from.y + way.dy }, { afterMs: 50 });
    await glass.play([...stroke(from, way), ...bounce], 'swipe');
  }

  await press(`set-${style}`);
  await press('slot-1');
  for (let position = 1; position <= LABELS.length; position += 1) {
    if (position === palmFrom) await glass.play(restPalm(palm));
    if (!(await glass.shows(`cell-${position}`)))
      await (style === 'arrows' ? press('next') : swipe(position % 2 === 0));
    await press(`cell-${position}`);
    if (position === palmFrom + 3 && !palmStays) await glass.play(liftPalm(palm));
  }
  await press('home');
  if (palmStays) await glass.play(liftPalm(palm));
}
