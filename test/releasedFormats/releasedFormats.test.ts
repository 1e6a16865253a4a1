// The files beside this test are what a release stored, with one record of each type. Never edit them.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openRecordStore } from '@/lib/db/recordStore';
import { parseExport } from '@/lib/domain/export/exportFile';
import { listRecords } from '@/lib/domain/recordSet';
import { systemClock } from '@/lib/services/device/clock';

import { createSqlJsDatabaseService } from '../sqlJsDatabase';
import exportVersion1 from './exportVersion1.json';

async function openDatabaseDump(fileName: string) {
  const executor = await createSqlJsDatabaseService().openDatabase('user');
  const dump = readFileSync(path.join(__dirname, fileName), 'utf8');
  for (const statement of dump.trim().split(';\n')) await executor.execute(statement, []);
  return openRecordStore(executor, systemClock);
}

test('reads every record of a version 1 export', () => {
  const { records } = parseExport(JSON.stringify(exportVersion1));

  expect(records).toMatchObject(exportVersion1.records);
});

test('reads every record of a version 1 phone database', async () => {
  const store = await openDatabaseDump('databaseVersion1.sql');

  expect(listRecords(store.getSnapshot().records)).toEqual(
    expect.arrayContaining(exportVersion1.records.map((record) => expect.objectContaining(record))),
  );
});
