// Runs a TypeScript script as one bundle: `node scripts/runBundled.js ENTRY [ARGUMENT...]`.
// tsx routes every call between modules through two getters, which the app does not have and
// which distort timings.
const { rmSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const NODE_OPTIONS = { platform: 'node', packages: 'external' };
/** Takes each package's build without Node APIs, as the app does: SHA-1 is then JavaScript. */
const BROWSER_OPTIONS = {
  platform: 'browser',
  external: ['node:*', 'esbuild', 'sql.js', 'pdfjs-dist'],
};

const [entryPath] = process.argv.splice(2, 1);
// Inside the project, so that external packages resolve.
const bundlePath = path.join(__dirname, `../node_modules/.cache/scripts/${process.pid}.cjs`);

buildSync({
  ...(process.env.BUNDLE_PLATFORM === 'browser' ? BROWSER_OPTIONS : NODE_OPTIONS),
  entryPoints: [entryPath],
  outfile: bundlePath,
  bundle: true,
  format: 'cjs',
  logLevel: 'error',
});
try {
  require(bundlePath);
} finally {
  rmSync(bundlePath);
}
