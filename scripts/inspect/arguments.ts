import { parseArgs } from 'node:util';

import { getToday, type IsoDate, isValidDate } from '@/lib/domain/dates';

export const USAGE =
  'Usage: npm run --silent inspect -- [--today YYYY-MM-DD] [--password TEXT] [--year YYYY] ' +
  '[--accept-proposals] [--timing] FILE...';

export class UsageError extends Error {}

export interface InspectOptions {
  today: IsoDate;
  passwords: string[];
  year: number | null;
  acceptsProposals: boolean;
  isTiming: boolean;
}

const FLAGS = {
  today: { type: 'string' },
  password: { type: 'string', multiple: true },
  year: { type: 'string' },
  'accept-proposals': { type: 'boolean' },
  timing: { type: 'boolean' },
} as const;

export function parseArguments(
  args: string[],
  now: Date,
): { filePaths: string[]; options: InspectOptions } {
  const { values, positionals: filePaths } = parseFlags(args);
  const { today = getToday(now), year } = values;
  if (!isValidDate(today)) {
    throw new UsageError(`--today must be a date as YYYY-MM-DD, got "${today}"`);
  }
  if (year !== undefined && !/^[12]\d{3}$/.test(year)) {
    throw new UsageError(`--year must be a year as YYYY, got "${year}"`);
  }
  if (filePaths.length === 0) throw new UsageError('Expected at least one FILE');

  return {
    filePaths,
    options: {
      today,
      passwords: values.password ?? [],
      year: year === undefined ? null : Number(year),
      acceptsProposals: values['accept-proposals'] ?? false,
      isTiming: values.timing ?? false,
    },
  };
}

function parseFlags(args: string[]) {
  try {
    return parseArgs({ args, options: FLAGS, allowPositionals: true });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}
