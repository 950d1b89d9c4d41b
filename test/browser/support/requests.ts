import type { Page } from '@playwright/test';

/**
 * Leaves the requests that match `urlPattern` pending. The returned function fails them, and every
 * later one until `page.unroute(urlPattern)`.
 */
export async function stallRequests(page: Page, urlPattern: string) {
  let failRequests = () => {};
  const failurePromise = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failurePromise.then(() => route.abort()));
  return failRequests;
}
