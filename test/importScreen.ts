import { openRecordStore, RecordStore } from '@/lib/db/recordStore';
import type { SyncRecord } from '@/lib/domain/records';
import { loadPdfjs } from '@/lib/import/pdf/loadPdfjs';

import { TEST_CREDENTIALS } from './fakeApi';
import { createPickedFile } from './importer';
import { renderApp } from './renderApp';
import { pressButton } from './screenActions';

export const EMPTY_HISTORY_TEXT = 'Cada importação aparece aqui e pode ser desfeita.';

const PDFJS_LOAD_TIMEOUT_MS = 300_000;

// With a cold cache, Babel takes longer to compile pdf.js than a query waits.
beforeAll(loadPdfjs, PDFJS_LOAD_TIMEOUT_MS);

export async function openImport(records: readonly SyncRecord[] = []) {
  const services = await renderApp({ path: '/import', records });
  const saveRecords = jest.spyOn(RecordStore.prototype, 'saveRecords').mockClear();

  return {
    services,
    saveRecords,
    /** The file type is detected from the content, so any source button serves. */
    async pickFiles(...contents: (Uint8Array | string)[]) {
      const files = contents.map((content, index) => createPickedFile(content, `arquivo-${index}`));
      services.filePicker.pickFiles.mockResolvedValue(files);
      await pressButton(/Nota de corretagem/);
    },
    /** Reads the device's database over a second connection. */
    async getSavedRecords() {
      const { user } = await services.api.login(TEST_CREDENTIALS);
      const database = await services.database.openDatabase(user.id);
      const store = await openRecordStore(database, services.clock);
      return store.getSnapshot().records;
    },
  };
}
