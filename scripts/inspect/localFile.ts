import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PickedFile } from '@/lib/services/types';

import { UsageError } from './arguments';

export function pickLocalFile(filePath: string): PickedFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new UsageError(`FILE "${filePath}" does not exist`);
  if (stats.isDirectory()) throw new UsageError(`FILE "${filePath}" is a directory`);
  return {
    name: path.basename(filePath),
    size: stats.size,
    readBytes: async () => new Uint8Array(await readFile(filePath)),
  };
}
