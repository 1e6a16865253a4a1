import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../app');

const routeKeys = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .map((fileName) => `./${fileName}`);

// Loaded on import, which has no timeout: with a cold cache, Babel takes longer than a test may.
const routeModules = new Map(
  routeKeys.map((key) => [key, jest.requireActual(path.join(ROUTE_DIRECTORY, key))]),
);

/**
 * Jest's equivalent of Metro's `require.context('app')`. The one in expo-router's testing library
 * also replaces Reanimated with a mock that lacks the hooks this app uses.
 */
export const routeContext = Object.assign((key: string) => routeModules.get(key), {
  id: ROUTE_DIRECTORY,
  keys: () => routeKeys,
  resolve: (key: string) => key,
});
