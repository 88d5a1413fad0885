import { changedRecords } from '@/rules/storage/records';
import { openRecordStore } from '@/services/record-store';
import { contentOf } from '@/store/app-state';
import { createApp, type App } from '@/store/create-app';
import type { CurrentScreen } from '@/types/navigation';
import type { Settings } from '@/types/settings';
import type { Cell, Story } from '@/types/story';

import { createFakeDevice } from './fake-device';
import { copyOf, createFakeStorage, type Disk } from './fake-storage';
import { settled } from './manual-clock';
import { makeContent } from './stories';

export function present<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new Error('Expected a value');
  return value;
}

export const cellAt = (story: Story, position: number): Cell => present(story.line[position - 1]);

export async function diskWith(stories: Story[], settings: Partial<Settings> = {}): Promise<Disk> {
  const disk = copyOf();
  const records = await openRecordStore(createFakeStorage(disk).services.store);
  await records.commit(changedRecords(makeContent([]), makeContent(stories, settings)));
  return disk;
}

/** The whole app but for its screens, started on `disk`. */
export async function launch(disk: Disk = copyOf(), now?: number) {
  const device = createFakeDevice(disk, now);
  const screens: CurrentScreen[] = [{ name: 'Library', params: undefined }];
  const report = () => app.setScreen(present(screens.at(-1)));
  function goTo(screen: CurrentScreen) {
    const index = screens.findIndex(({ name }) => name === screen.name);
    screens.splice(index < 0 ? screens.length : index, Infinity, screen);
    report();
  }
  const app: App = createApp(device.services, {
    toLibrary: () => goTo({ name: 'Library', params: undefined }),
    toGrid: (style) => goTo({ name: 'HomeGrid', params: { style } }),
    toPlayer: () => goTo({ name: 'Player', params: undefined }),
    push(screen) {
      screens.push(screen);
      report();
    },
    back() {
      screens.pop();
      report();
    },
  });
  await app.start();
  await settled();
  const state = app.state.getState;
  return {
    ...device,
    app,
    state,
    content: () => contentOf(state()),
    story: (id: string) => present(state().stories[id]),
    async unlock() {
      app.state.setState({ editing: true });
      await settled();
    },
    notice: () => state().notice?.text,
  };
}

export type TestApp = Awaited<ReturnType<typeof launch>>;

export const launchWith = async (stories: Story[], settings?: Partial<Settings>) =>
  launch(await diskWith(stories, settings));

export const relaunch = ({ disk, clock }: TestApp) => launch(copyOf(disk), clock.now());
