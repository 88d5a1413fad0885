import { PAPERS, PRINT_COLORS, PRINT_MARGIN } from '@/constants/exchange';
import { COLORS, FONT_FAMILY } from '@/constants/theme';
import { t } from '@/locales';
import { clamp, countTo } from '@/rules/numbers';
import { libraryPictureId } from '@/rules/story/media';
import type { Paper, PrintLayout, Report } from '@/types/exchange';

import { asRgb } from './colours';
import type { SharedCell } from './sharing';

/** In points, and short enough for both papers, since the system's dialog has the last word on which is used. */
const SHEET_HEIGHT = 660;
const CARDS_HEIGHT = 580;

/** Two columns put a label beside its picture, and one puts it below. */
const LAYOUTS = {
  1: { columns: 1, rows: 1, largest: 44, textWidth: 490, textHeight: 200 },
  8: { columns: 2, rows: 4, largest: 18, textWidth: 226, textHeight: 104 },
};

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
const element = (tag: string, text: string, style = '') =>
  `<${tag} dir="auto" style="${style}">${escaped(text)}</${tag}>`;

function page(title: string, paper: Paper, styles: string, body: string): string {
  const { width, height } = PAPERS[paper];
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escaped(title)}</title><style>
@page { size: ${width}pt ${height}pt; margin: ${PRINT_MARGIN}pt }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { background: ${PRINT_COLORS.paper}; color: ${COLORS.ink}; font-family: ${FONT_FAMILY.web};
  font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere }
${styles}</style></head><body>${body}</body></html>`;
}

/** A run longer than this is no word, and may be broken. */
const LONGEST_WORD = 20;

/** The size at which a text fits a box, were each character as wide as it is tall, and no word need be broken. */
function fitted(text: string, width: number, height: number, largest: number): string {
  const longest = text.split(/\s/).reduce((most, { length }) => Math.max(most, length), 1);
  const byArea = Math.sqrt((width * height) / (1.3 * [...text].length));
  const byWord = width / (0.62 * Math.min(longest, LONGEST_WORD));
  return `font-size: ${clamp(Math.floor(Math.min(byArea, byWord)), 7, largest)}pt`;
}

/** `pictures` holds a data URI for each image id. */
export function storyPage(
  title: string,
  cells: SharedCell[],
  pictures: ReadonlyMap<string | null, string>,
  { paper, cellsPerSheet }: PrintLayout,
): string {
  const { columns, rows, largest, textWidth, textHeight } = LAYOUTS[cellsPerSheet];
  const sheetCount = Math.ceil(cells.length / cellsPerSheet);

  function card({ cell, opacity }: SharedCell, number: number) {
    const picture = pictures.get(cell.imageId);
    const text = cell.label || (picture ? '' : cell.spokenText);
    const style = `background: ${asRgb(cell.bgColor)}; opacity: ${opacity}`;
    return `<li class="${cell.isCore ? 'core' : ''}" style="${style}"><small>${number}</small>
${picture ? `<figure><img alt="" src="${picture}"></figure>` : ''}
${text && element('p', text, fitted(text, picture ? textWidth / columns : textWidth, textHeight, largest))}</li>`;
  }

  function sheet(index: number) {
    const first = index * cellsPerSheet;
    const own = cells.slice(first, first + cellsPerSheet);
    const credit = own.some(({ cell }) => libraryPictureId(cell.imageId ?? '')) ? t('print.credit') : '';
    return `<section>${element('h1', title, fitted(title, 500, 36, 20))}
<ol>${own.map((each, at) => card(each, first + at + 1)).join('')}</ol>${element('footer', credit)}</section>`;
  }

  const styles = `section { height: ${SHEET_HEIGHT}pt; break-inside: avoid }
section + section { break-before: page }
h1 { height: 48pt; text-align: center }
ol { display: grid; height: ${CARDS_HEIGHT}pt; padding: 0; gap: 10pt;
  grid-template: repeat(${rows}, minmax(0, 1fr)) / repeat(${columns}, minmax(0, 1fr)) }
li { position: relative; display: flex; flex-direction: ${columns === 1 ? 'column' : 'row'}; align-items: center;
  justify-content: center; gap: 8pt; padding: 20pt 8pt 8pt; border: 1pt solid ${PRINT_COLORS.rule}; border-radius: 12pt }
li.core { border: 3pt solid ${COLORS.core}; font-weight: bold }
small { position: absolute; top: 4pt; left: 8pt; font-size: 11pt; font-weight: bold }
figure { position: relative; flex: 1; align-self: stretch }
img { position: absolute; width: 100%; height: 100%; object-fit: contain }
p { position: relative; flex: ${columns === 1 ? 'none' : 1}; text-align: center; line-height: 1.25 }
footer { padding-top: 10pt; font-size: 8pt; text-align: center; color: ${PRINT_COLORS.note} }`;
  return page(title, paper, styles, countTo(sheetCount).map(sheet).join(''));
}

/** One page, however many rows it has: the type shrinks to fit. */
export function reportPage({ title, notes, tables }: Report, paper: Paper): string {
  const lines = tables.reduce((count, { rows }) => count + rows.length + 5, 0);
  const size = Math.min(12, SHEET_HEIGHT / (1.5 * (lines + 2 * notes.length + 5)));
  const row = (tag: string, texts: string[]) =>
    `<tr>${texts.map((text) => element(tag, text)).join('')}</tr>`;
  const table = ({ heading, columns, rows }: Report['tables'][number]) =>
    `${element('h2', heading)}<table>${row('th', columns)}${rows.map((texts) => row('td', texts)).join('')}</table>`;
  const styles = `body { font-size: ${size.toFixed(2)}pt; line-height: 1.5 }
h1 { font-size: 1.6em }
h2 { padding-top: 1em; font-size: 1.15em; break-after: avoid }
table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: inherit }
th, td { padding: 0 0.5em 0 0; text-align: left; box-shadow: inset 0 -0.5pt ${PRINT_COLORS.rule} }
td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }`;
  const head = [element('h1', title), ...notes.map((note) => element('p', note))].join('');
  return page(title, paper, styles, `${head}<main>${tables.map(table).join('')}</main>`);
}
