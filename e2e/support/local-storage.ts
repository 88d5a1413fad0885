import type { Page } from '@playwright/test';

/** What the browser holds under keys that start with `prefix`. */
export function storedUnder(page: Page, prefix = ''): Promise<Record<string, string>> {
  return page.evaluate(
    (start) => Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith(start))),
    prefix,
  );
}
