import { test as base, expect } from '@playwright/test';

import { Driver } from './driver';

/** Every browser test also fails on an uncaught error, and on any request that leaves the app. */
export const test = base.extend<{ app: Driver }>({
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !/^(blob|data):/.test(url)) faults.push(`Request to ${url}`);
    });
    await provide(new Driver(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
