import * as v from 'valibot';

// Open Board Format as other apps really write it: a field that is missing or of another type counts as empty.

const text = v.fallback(v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim()), '');

/** Without control characters, at which a speech engine may stop. */
const words = v.nullish(
  v.pipe(
    text,
    v.transform((value) => value.replace(/[\0-\x08\x0e-\x1f\x7f]/g, '')),
  ),
  '',
);

const flag = v.optional(
  v.pipe(
    v.unknown(),
    v.transform((value) => /^(?:true|1)$/i.test(String(value))),
  ),
  false,
);

const listOf = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(v.object(entries)), null)), []),
    v.transform((items) => items.filter((item) => item !== null)),
  );

const paths = v.pipe(
  v.fallback(v.record(v.string(), text), {}),
  v.transform((record) => new Map(Object.entries(record))),
);

export const manifestSchema = v.nullish(
  v.object({
    root: text,
    paths: v.nullish(
      v.object({ boards: v.nullish(paths, {}), images: v.nullish(paths, {}), sounds: v.nullish(paths, {}) }),
      {},
    ),
  }),
  { root: '' },
);

const mediaList = v.nullish(
  listOf({ id: text, data: text, path: text, url: text, data_url: text, duration: text }),
  [],
);

/** What makes a piece of JSON a board. */
export const boardOutlineSchema = v.object({ buttons: v.array(v.unknown()) });

export const boardSchema = v.object({
  id: text,
  name: words,
  buttons: listOf({
    id: text,
    label: words,
    vocalization: words,
    hidden: flag,
    background_color: text,
    image_id: text,
    sound_id: text,
    action: text,
    actions: v.fallback(v.array(text), []),
    load_board: v.fallback(v.nullable(v.object({ id: text, path: text })), null),
  }),
  images: mediaList,
  sounds: mediaList,
  grid: v.fallback(v.object({ order: v.array(v.fallback(v.array(text), [])) }), { order: [] }),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type Board = v.InferOutput<typeof boardSchema>;
export type Button = Board['buttons'][number];
