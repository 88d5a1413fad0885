import { libraryPictureId, mediaOf } from '@/rules/story/media';
import { everyCell } from '@/rules/story/story';
import type { Content } from '@/types/content';
import type { ByteSource } from '@/types/exchange';
import type { Settings } from '@/types/settings';
import type { ImageAsset, Story } from '@/types/story';

import { settled } from './manual-clock';
import { editContext, makeContent } from './stories';
import { launch, present, type TestApp } from './test-app';

export const photoRecord = (id: string): ImageAsset => ({
  id,
  source: 'camera',
  width: 800,
  height: 600,
  createdAt: editContext.now,
});

export const recording = (localUri: string) => ({ localUri, durationMs: 1500 });

export function unlocked(test: TestApp) {
  test.app.state.setState({ editing: true });
  return test;
}

/** Unlocked, with this content and these files, and nothing to undo. */
export async function deviceHolding(content: Content, files: Record<string, string>) {
  const test = unlocked(await launch());
  for (const [name, bytes] of Object.entries(files)) test.disk.media.set(name, bytes);
  await test.app.saving.save(({ history }) => ({ content, history }));
  return test;
}

/** Each photo and recording that the stories name is there, and holds its own name unless `files` says otherwise. */
export function deviceWith(
  stories: Story[] = [],
  settings: Partial<Settings> = {},
  files: Record<string, string> = {},
) {
  const names = stories.flatMap(mediaOf).filter((name) => !libraryPictureId(name));
  const photos = names.filter((name) => name.endsWith('.webp')).map((id) => [id, photoRecord(id)]);
  return deviceHolding(
    { ...makeContent(stories, settings), images: Object.fromEntries(photos) },
    { ...Object.fromEntries(names.map((name) => [name, `bytes of ${name}`])), ...files },
  );
}

export async function backupOf(test: TestApp) {
  await test.app.exchange.backUp();
  return present(test.exchange.sent.at(-1)).bytes;
}

export async function storyFileOf(test: TestApp, { id }: Story) {
  await test.app.exchange.shareStory(test.story(id));
  return present(test.exchange.sent.at(-1)).bytes;
}

/** Picks the file, and stops at the question, or at the refusal. */
export async function beginImport({ app, exchange, state }: TestApp, file: Uint8Array | ByteSource) {
  exchange.choose(file);
  const ended = app.exchange.chooseFile();
  await settled();
  const { transfer } = app.exchange.state.getState();
  return { ended, question: state().sheet && transfer?.step === 'asking' ? transfer : undefined };
}

/** Answers the question as it stands, and gives what it said. */
export async function importInto(test: TestApp, file: Uint8Array | ByteSource, takesSettings?: boolean) {
  const { ended, question } = await beginImport(test, file);
  question?.accept(takesSettings ?? question.offer.takesSettings ?? false);
  await ended;
  return question?.offer;
}

export const storiesOn = (test: TestApp) => Object.values(test.state().stories);

export function hasUniqueCellIds(test: TestApp) {
  const ids = storiesOn(test).flatMap((story) => everyCell(story).map(({ id }) => id));
  return new Set(ids).size === ids.length;
}
