import { APP_URL } from './environment';

/** Metro bundles on the first request, which can take longer than a test's timeout. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${APP_URL} has no script element`);

  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
