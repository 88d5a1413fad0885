import type { Settings } from '@/types/settings';
import type { Style } from '@/types/story';

import { makeStory, type StoryPlan } from './stories';
import { launchWith, type TestApp } from './test-app';

export const STEP = 1500;
export const GUARD = 350;
export const [A, B] = ['Space', 'Enter'];

/** Works an app by switch, as someone who never presses within the repeat time. */
export function bySwitch(test: TestApp) {
  const hasTwo = () => test.state().settings.switchCount === 2;
  const focus = () => test.state().scanFocus;

  async function step() {
    if (hasTwo()) return test.pressKey(A);
    // A preview is heard out, but not a message.
    if (test.state().messageSince === null) await test.sound.finish();
    await test.clock.advance(STEP);
  }

  async function select() {
    await test.pressKey(hasTwo() ? B : A);
    await test.clock.advance(GUARD);
  }

  return {
    ...test,
    focus,
    step,
    select,
    async tell() {
      await select();
      await test.sound.finish();
    },
    /** What is highlighted now and at each further step. */
    async watch(steps: number) {
      const seen = [focus()];
      for (let taken = 0; taken < steps; taken += 1) {
        await step();
        seen.push(focus());
      }
      return seen;
    },
  };
}

export async function scanning(
  style: Style,
  settings: Partial<Settings> = {},
  plans: StoryPlan[] = [{ id: 'park' }],
) {
  const stories = plans.map((plan) => makeStory(style, plan));
  return bySwitch(await launchWith(stories, { scanning: true, ...settings }));
}

export async function inPlayer(style: Style, settings?: Partial<Settings>, plan?: StoryPlan) {
  const test = await scanning(style, settings, [{ id: 'park', ...plan }]);
  await test.clock.advance(1000);
  test.app.player.show('park');
  return test;
}
