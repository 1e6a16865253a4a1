import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|scripts)\//;
const PRODUCTION_ROOT_SOURCE = /^\/?lib\/Root\.tsx$/;

/** Fails unless the platform's export is Hermes bytecode built from production sources alone. */
function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const bytecodeFile = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeFile) throw new Error(`${bundleDirectory} has no Hermes bytecode`);

  const sourceMapPath = path.join(bundleDirectory, `${bytecodeFile}.map`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => PRODUCTION_ROOT_SOURCE.test(source))) {
    throw new Error(`${sourceMapPath} does not list lib/Root.tsx`);
  }

  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: Hermes bytecode from ${sources.length} production modules`);
}

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: checkBundles.ts EXPORT_DIRECTORY');
PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));
