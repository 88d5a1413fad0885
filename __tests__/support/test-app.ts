import { changedRecords } from '@/rules/storage/records';
import { baseCells } from '@/rules/story/story';
import { openRecordStore } from '@/services/record-store';
import { contentOf } from '@/store/app-state';
import { createApp, type App } from '@/store/create-app';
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

export const cellAt = (story: Story, position: number): Cell => present(baseCells(story)[position - 1]);
export const pageIdAt = (story: Story, number: number): string => present(story.basePages[number - 1]).id;

export async function diskWith(stories: Story[], settings: Partial<Settings> = {}): Promise<Disk> {
  const disk = copyOf();
  const records = await openRecordStore(createFakeStorage(disk).services.store);
  await records.commit(changedRecords(makeContent([]), makeContent(stories, settings)));
  return disk;
}

/** The whole app but for its screens, started on `disk`. */
export async function launch(disk: Disk = copyOf(), now?: number) {
  const device = createFakeDevice(disk, now);
  const app: App = createApp(device.services, {
    toLibrary: () => app.setScreen({ name: 'Library', params: undefined }),
    toGrid: (style) => app.setScreen({ name: 'HomeGrid', params: { style } }),
    toPlayer: () => app.setScreen({ name: 'Player', params: undefined }),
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
    notice: () => state().notice?.text,
  };
}

export type TestApp = Awaited<ReturnType<typeof launch>>;

export const launchWith = async (stories: Story[], settings?: Partial<Settings>) =>
  launch(await diskWith(stories, settings));

export const relaunch = ({ disk, clock }: TestApp) => launch(copyOf(disk), clock.now());
