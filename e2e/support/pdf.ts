import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

/** Saves the page as a PDF and reads that back: the text of each sheet, and the paper's size in points. */
export async function readAsPdf(page: Page) {
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const { text } = await extractText(pdf);
  const { view } = await pdf.getPage(1);
  return { sheets: text.map((sheet) => sheet.normalize('NFKC')), paper: view.slice(2).map(Math.round) };
}
