import { request, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 900_000;

/** Metro builds the bundle on its first request, which can take longer than a test's timeout. */
export default async function waitForBundle({ projects }: FullConfig) {
  const client = await request.newContext({
    baseURL: projects[0].use.baseURL,
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await client.get(bundlePath);
  await client.dispose();
}
