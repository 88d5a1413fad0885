import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

/** A PDF holds Arabic in its joined shapes, and from left to right as it is drawn. */
const inReadingOrder = (text: string) =>
  text.replace(/\p{sc=Arabic}(?: ?\p{sc=Arabic})*/gu, (run) => [...run].reverse().join('')).normalize('NFKC');

/**
 * Saves the page as a PDF and reads that back: the text of each sheet, and the paper's size in points. PDF.js runs
 * in the browser, since it needs more than Node 20 has.
 */
export async function readAsPdf(page: Page) {
  const file = new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
  const script = readFileSync(require.resolve('unpdf/pdfjs'), 'utf8');
  const reader = await page.context().newPage();
  const { sheets: drawn, paper } = await reader.evaluate(
    async ({ data, source }) => {
      const address = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
      const { getDocument } = (await import(address)) as typeof import('unpdf/pdfjs');
      const pdf = await getDocument({ data }).promise;
      const sheets = [];
      for (let number = 1; number <= pdf.numPages; number += 1) {
        const { items } = await (await pdf.getPage(number)).getTextContent();
        sheets.push(items.map((item) => ('str' in item ? item.str : '')).join(''));
      }
      return { sheets, paper: (await pdf.getPage(1)).view.slice(2).map(Math.round) };
    },
    { data: file, source: script },
  );
  await reader.close();
  return { sheets: drawn.map(inReadingOrder), paper };
}
