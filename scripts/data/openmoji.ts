import { readPackageFile } from './project-files';

export interface Picture {
  id: string;
  name: string;
  tags: string;
  svg: string;
}

interface Entry {
  hexcode: string;
  group: string;
  subgroups: string;
  annotation: string;
  tags: string;
  openmoji_tags: string;
  skintone: string | number;
}

/** The sections that ship, in browsing order. Flags, components, logos and interface icons match none. */
const SECTIONS = [
  /^people-body\/person$/,
  /\/(face-.*|smileys-emotion)$/,
  /^people-body\/(person-(gesture|activity|resting|sport)|family)$/,
  /food-drink/,
  /animals-nature/,
  /^activities\//,
  /travel-places/,
  /^objects\/|\/(objects|gardening|technology)$/,
  /^people-body\/|\/people$/,
  /^smileys-emotion\//,
  /\/(healthcare|emergency|climate-environment)$/,
  /^symbols\/(transport-sign|warning|religion|math|punctuation|keycap)$/,
];

/** Useful in a story, though the rest of their section is not. */
const ALSO_KEPT = new RegExp(
  '^((up|down|left|right) arrow|(red|orange|yellow|green|blue|purple|brown|black|white) circle|' +
    'check mark( button)?|cross mark|chequered flag|recycling symbol|splatter|people dialogue)$',
);

/** Real people, trade marks, an insult and marks that mean nothing alone. */
const LEFT_OUT = new RegExp(
  '^(trump|Greta Thunberg|guy fawkes mask|tardis|HAL 9000|raspberry pi|arduino|ibeacon|middle finger|' +
    'wireframes|code editor|wavy dash|keycap: [#*]|warning strip.*|.* stencil)$',
);

export function openMojiSvg(hexcode: string): string {
  return readPackageFile(`openmoji/color/svg/${hexcode}.svg`);
}

function sectionOf(entry: Entry): number {
  if (ALSO_KEPT.test(entry.annotation)) return SECTIONS.length;
  return SECTIONS.findIndex((section) => section.test(`${entry.group}/${entry.subgroups}`));
}

export function openMojiPictures(): Picture[] {
  const entries: Entry[] = JSON.parse(readPackageFile('openmoji/data/openmoji.json'));
  return entries
    .filter((entry) => !entry.skintone && sectionOf(entry) >= 0 && !LEFT_OUT.test(entry.annotation))
    .sort((a, b) => sectionOf(a) - sectionOf(b))
    .map((entry) => ({
      // Android drops hyphens from drawable names and keeps underscores.
      id: entry.hexcode.toLowerCase().replaceAll('-', '_'),
      name: entry.annotation.replace('keycap:', 'number').trim(),
      tags: `${entry.tags} ${entry.openmoji_tags}`,
      svg: openMojiSvg(entry.hexcode),
    }));
}
