import { openMojiSvg, type Picture } from './openmoji';

// OpenMoji's palette, 72-unit grid and 2-unit line.
const RED = '#EA5A47';
const BLUE = '#92D3F5';
const GREEN = '#B1CC33';
const YELLOW = '#FCEA2B';
const BROWN = '#F4AA41';
const GREY = '#D0CFCE';
const WHITE = '#FFFFFF';

const HAND_POINTING = '1F449';
const HAND_PALM_UP = '1FAF4';
const HAND_PALM_DOWN = '1FAF3';

const path = (d: string, fill = 'none') => `<path d="${d}" fill="${fill}"/>`;
const ball = (x: number, y: number, r: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const block = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1" fill="${fill}"/>`;
const dot = (x: number, y: number) => `<circle cx="${x}" cy="${y}" r="1.3" fill="#000" stroke="none"/>`;

/** An arrow with its tip at x, y. At 0 degrees it points right. */
const arrow = (x: number, y: number, degrees: number, length = 18, fill = RED) =>
  `<g transform="translate(${x} ${y}) rotate(${degrees})">${path(`M0 0l-9-8v5H${-length}v6H-9v5z`, fill)}</g>`;

/** An OpenMoji picture made smaller, with its line kept at full weight. */
function part(hexcode: string, x: number, y: number, scale: number): string {
  const shapes = openMojiSvg(hexcode)
    .replace(/<\/?svg[^>]*>/g, '')
    .replaceAll('stroke-width="2"', `stroke-width="${2 / scale}"`);
  return `<g stroke="none" fill="#000" transform="translate(${x} ${y}) scale(${scale})">${shapes}</g>`;
}

const person = (x: number, y: number, shirt: string) =>
  path(`M${x - 13} ${y + 38}v-15q0-10 10-10h6q10 0 10 10v15z`, shirt) +
  ball(x, y, 10, YELLOW) +
  dot(x - 3.5, y - 1.5) +
  dot(x + 3.5, y - 1.5) +
  path(`M${x - 3.5} ${y + 4}q3.5 2.5 7 0`);

const QUESTION_MARK =
  '<path d="M51 26c0-10 14-10 14-1c0 6-7 6-7 14" stroke-width="7"/>' +
  `<path d="M51 26c0-10 14-10 14-1c0 6-7 6-7 14" stroke-width="3" stroke="${RED}"/>` +
  ball(58, 49, 3, RED);

const clock = (x: number, y: number, r: number) =>
  ball(x, y, r, WHITE) + path(`M${x} ${y - r * 0.65}V${y}l${r * 0.45} ${r * 0.3}`);

const SIX_PLACES = [20, 36, 52].flatMap((x) => [28, 44].map((y) => [x, y] as const));
const sixBalls = (filled: number) =>
  SIX_PLACES.map(([x, y], index) => ball(x, y, 6, index < filled ? RED : WHITE)).join('');

const threeCards = (marked: number) =>
  [0, 1, 2].map((index) => block(7 + index * 21, 36, 16, 20, index === marked ? RED : WHITE)).join('');

const OPEN_BOX = block(18, 36, 36, 26, BROWN) + path('M18 36l-9-7M54 36l9-7');

const DRAWINGS: Record<string, string> = {
  I: person(42, 22, BLUE) + part(HAND_POINTING, 3, 24, 0.6),
  want:
    person(19, 22, BLUE) +
    ball(59, 45, 8, RED) +
    path('M21 42h21l3-3q5 1 4 6t-7 4H21q-4-3.5 0-7z', YELLOW) +
    path('M59 32v-5M52 33l-2-4M66 33l2-4'),
  go:
    ball(36, 36, 27, GREEN) +
    `<g transform="translate(55 36) scale(2)" stroke-width="1">${arrow(0, 0, 0, 18, WHITE)}</g>`,
  more:
    block(7, 48, 13, 13, BLUE) +
    arrow(38, 40, 0, 17) +
    [48, 35, 22].map((y) => block(41, y, 12, 13, BLUE) + block(53, y, 12, 13, BLUE)).join('') +
    block(47, 9, 12, 13, BLUE),
  we: person(22, 22, BLUE) + person(50, 22, GREEN) + path('M22 44q14 8 28 0v6q-14 8-28 0z', YELLOW),
  my:
    person(36, 20, BLUE) +
    ball(36, 48, 9, RED) +
    path('M21 43q-2 14 12 12q4-4-1-6q-5 0-5-6zM51 43q2 14-12 12q-4-4 1-6q5 0 5-6z', YELLOW),
  he: part('1F468', 14, 4, 0.9) + arrow(24, 32, 0),
  she: part('1F469', 14, 4, 0.9) + arrow(23, 32, 0),
  it: block(38, 23, 26, 26, BLUE) + arrow(32, 36, 0, 24),
  get: part(HAND_PALM_UP, 6, 22, 0.8) + ball(40, 34, 7, BLUE) + arrow(40, 24, 90),
  put:
    path('M8 63h56') +
    block(24, 30, 15, 15, BLUE) +
    part(HAND_PALM_DOWN, 4, -6, 0.75) +
    arrow(52, 58, 90, 20),
  make:
    block(12, 46, 16, 16, BLUE) +
    block(28, 46, 16, 16, GREEN) +
    block(44, 46, 16, 16, BLUE) +
    block(20, 30, 16, 16, YELLOW) +
    block(36, 30, 16, 16, BROWN) +
    path('M22 23L36 8l14 15z', RED),
  turn: path('M18 62V34q0-16 16-16h10V9l17 14l-17 14v-9h-9q-7 0-7 7v27z', GREEN),
  open:
    block(16, 38, 40, 24, BROWN) +
    `<g transform="rotate(-38 16 38)">${block(16, 31, 42, 7, BROWN)}</g>` +
    arrow(59, 14, -90),
  in: ball(36, 39, 9, BLUE) + OPEN_BOX + arrow(36, 26, 90),
  out: OPEN_BOX + arrow(41, 18, -55, 19) + ball(53, 13, 7, BLUE),
  on: block(10, 38, 52, 6, BROWN) + path('M16 44v18M56 44v18') + ball(36, 27, 11, RED),
  under: block(10, 18, 52, 6, BROWN) + path('M16 24v34M56 24v34') + ball(36, 47, 11, RED),
  all: `<rect x="7" y="15" width="58" height="42" rx="12" fill="${YELLOW}"/>${sixBalls(6)}`,
  some: `<rect x="11" y="15" width="17.5" height="42" rx="8" fill="${YELLOW}"/>${sixBalls(2)}`,
  same: block(5, 26, 20, 20, BLUE) + block(47, 26, 20, 20, BLUE) + path('M31 33h10M31 39h10'),
  different:
    block(5, 26, 20, 20, BLUE) + path('M46 46l11-21l11 21z', RED) + path('M31 33h10M31 39h10M39 28l-6 16'),
  big: ball(44, 38, 22, RED) + ball(12, 54, 6, WHITE),
  little: ball(46, 39, 21, WHITE) + ball(13, 54, 6, RED) + arrow(13, 43, 90),
  first: threeCards(0) + arrow(15, 31, 90),
  next:
    block(7, 36, 16, 20, GREY) +
    block(28, 36, 16, 20, RED) +
    block(49, 36, 16, 20, WHITE) +
    path('M15 30c2-15 19-15 21 0M31 26l5 5l4-6'),
  last: threeCards(2) + arrow(57, 31, 90),
  was: clock(36, 42, 19) + path('M60 26C50 10 26 8 13 25M12 16l1 9l9-1'),
  who: path('M11 60v-15q0-10 10-10h6q10 0 10 10v15z', GREY) + ball(24, 22, 10, GREY) + QUESTION_MARK,
  when: clock(25, 36, 19) + QUESTION_MARK,
  where:
    path('M6 30l13-4l13 4l13-4v28l-13 4l-13-4l-13 4z', GREEN) +
    path('M19 26v28M32 30v28') +
    path('M25 44c-15-18-9-29 0-29s15 11 0 29z', RED) +
    ball(25, 24, 3, WHITE) +
    QUESTION_MARK,
};

/** Pictures for the words that OpenMoji lacks. */
export function drawnPictures(): Picture[] {
  return Object.entries(DRAWINGS).map(([name, shapes]) => ({
    id: `word_${name.toLowerCase()}`,
    name,
    tags: '',
    svg:
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72" fill="none" stroke="#000" stroke-width="2" ' +
      `stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`,
  }));
}
