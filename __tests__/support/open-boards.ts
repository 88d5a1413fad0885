import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

type Json = Record<string, unknown>;

/** Another app's board, with its buttons in one row. A string stands for a button with that label. */
export function board(buttons: (string | Json)[], rest: Json = {}) {
  return {
    format: 'open-board-0.1',
    name: 'Feelings',
    buttons: buttons.map((button, id) => ({
      id,
      ...(typeof button === 'string' ? { label: button } : button),
    })),
    grid: { rows: 1, columns: buttons.length, order: [buttons.map((_, id) => id)] },
    ...rest,
  };
}

export const bytesOf = (content: unknown): Uint8Array =>
  ArrayBuffer.isView(content)
    ? (content as Uint8Array)
    : strToU8(typeof content === 'string' ? content : JSON.stringify(content));

export const zipOf = (entries: Json, level: 0 | 6 = 6) =>
  zipSync(
    Object.fromEntries(Object.entries(entries).map(([name, each]) => [name, [bytesOf(each), { level }]])),
  );

export const jsonIn = <Shape = Json>(zip: Uint8Array, path: string) =>
  JSON.parse(strFromU8(unzipSync(zip)[path] ?? new Uint8Array())) as Shape;

/** The zip with a text replaced in its boards and its manifest. */
export function withReplaced(zip: Uint8Array, from: string | RegExp, to: string) {
  const entries = Object.entries(unzipSync(zip)).map(([name, bytes]) => [
    name,
    /\.(obf|json)$/.test(name) ? strFromU8(bytes).replaceAll(from, to) : bytes,
  ]);
  return zipOf(Object.fromEntries(entries));
}

export const dataUri = (content: string) =>
  `data:image/png;base64,${Buffer.from(content).toString('base64')}`;
