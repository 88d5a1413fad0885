import type { Page } from '@playwright/test';

import type { Driver } from './driver';

/** From the Library, unlocked. `file` is a path, or the content of a file that has no extension. */
export async function chooseFile(app: Driver, file: string | Uint8Array) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('import-file')]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'FILE', mimeType: '', buffer: Buffer.from(file) },
  );
}

/** Taps a Print button, and opens in a page of its own what the browser was asked to print. */
export async function printedPage(app: Driver, testID: string): Promise<Page> {
  const request = await app.page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const catchPrint = ({ target }: Event) => {
        const view = target instanceof HTMLIFrameElement && target.contentWindow;
        if (view) view.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', catchPrint, true);
    }),
  }));
  await app.tap(testID);
  const content = await request.evaluate(({ html }) => html);
  const page = await app.page.context().newPage();
  await page.setContent(content);
  return page;
}
