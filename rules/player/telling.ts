import { hasMessage } from '@/rules/story/story';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

/** Whether the cells with these ids are all that the communicator can say of a story's line. */
export function isWholeTelling({ line }: Story, said: Set<string>, maskSettings: MaskSettings): boolean {
  const sayable = line.filter((cell) => appearanceOf(cell, maskSettings).responds && hasMessage(cell));
  return sayable.length > 0 && sayable.every(({ id }) => said.has(id));
}
