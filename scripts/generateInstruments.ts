import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseInstrumentCsv } from './instruments/parseInstrumentCsv';
import { renderInstrumentTables } from './instruments/renderInstrumentTables';

const OUTPUT_DIRECTORY = path.join(__dirname, '../lib/domain/instruments');

function generateInstruments(csvPath: string | undefined): void {
  if (!csvPath) throw new Error('Usage: npm run generate:instruments -- FILE.csv');
  const rows = parseInstrumentCsv(readFileSync(csvPath, 'utf8'));
  for (const [fileName, source] of Object.entries(renderInstrumentTables(rows))) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), source);
  }
  console.log(`Wrote the instrument tables from ${rows.length} rows`);
}

try {
  generateInstruments(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
