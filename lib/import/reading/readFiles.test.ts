import { createPickedFile } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildTradesSheet } from '@/test/sheets/buildSheets';

import { readFiles } from './readFiles';

const MEGABYTE = 1024 * 1024;
const EXPORT = '{"formatVersion": 1, "exportedAt": "2026-01-01T00:00:00.000Z", "records": []}';
const NOTE = { lines: [{ side: 'buy', security: 'VALE ON NM', quantity: 100, unitPrice: 60_00 }] };

function createOptions(overrides = {}) {
  return {
    requestPassword: jest.fn().mockResolvedValue(null),
    errorReporter: { reportError: jest.fn() },
    ...overrides,
  };
}

async function pickProtectedPdf(password: string, name = 'nota.pdf') {
  return createPickedFile(await buildNotePdf([NOTE], { password }), name);
}

describe('readFiles', () => {
  it('detects the type of each file by its content, not by its name', async () => {
    const files = [
      createPickedFile(await buildNotePdf([NOTE]), 'a.xlsx'),
      createPickedFile(buildTradesSheet([{}]), 'b.json'),
      createPickedFile(`\uFEFF\n${EXPORT}`, 'c.pdf'),
    ];

    const parsedFiles = await readFiles(files, createOptions());

    expect(parsedFiles.map(({ content }) => content?.layout)).toEqual([
      'notes',
      'trades',
      'export',
    ]);
  });

  it('reads the files after an unreadable one', async () => {
    const unreadableFile = {
      name: 'a',
      size: 1,
      readBytes: () => Promise.reject(new Error('I/O')),
    };

    const parsedFiles = await readFiles(
      [unreadableFile, createPickedFile(EXPORT)],
      createOptions(),
    );

    expect(parsedFiles.map(({ failures }) => failures)).toEqual([[{ code: 'unreadableFile' }], []]);
  });

  it.each([
    ['', 'emptyFile'],
    ['{"formatVersion": 1, "rec', 'invalidExport'],
    ['[1, 2]', 'invalidExport'],
    ['{"formatVersion": 2}', 'unsupportedExportVersion'],
  ])('refuses the content %j as %s', async (content, code) => {
    const [parsedFile] = await readFiles([createPickedFile(content)], createOptions());

    expect(parsedFile).toMatchObject({ content: null, failures: [{ code }] });
  });

  it.each([
    ['nota.PDF', 20 * MEGABYTE],
    ['negociacao.xlsx', 20 * MEGABYTE],
    ['dados.json', 200 * MEGABYTE],
  ])('refuses %s above %i bytes without reading it', async (name, limit) => {
    const file = { name, size: limit + 1, readBytes: jest.fn() };

    const [parsedFile] = await readFiles([file], createOptions());

    expect(parsedFile.failures).toEqual([{ code: 'fileTooLarge', limit }]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('applies the limit of a PDF whatever its name', async () => {
    const file = createPickedFile('%PDF-1.7'.padEnd(20 * MEGABYTE + 1), 'dados.json');

    const [parsedFile] = await readFiles([file], createOptions());

    expect(parsedFile.failures).toEqual([{ code: 'fileTooLarge', limit: 20 * MEGABYTE }]);
  });

  it('reports a failure with no name or text of the file', async () => {
    const options = createOptions();

    await readFiles([createPickedFile('{"cpf": "52998224725"}', 'maria.json')], options);

    expect(options.errorReporter.reportError.mock.calls).toEqual([
      [{ area: 'import', code: 'invalidExport' }],
    ]);
  });

  it('reports progress by file and page', async () => {
    const pdf = await buildNotePdf([NOTE, { ...NOTE, noteNumber: '2' }]);
    const onProgress = jest.fn();

    await readFiles(
      [createPickedFile(EXPORT), createPickedFile(pdf)],
      createOptions({ onProgress }),
    );

    expect(onProgress.mock.calls.flat()).toEqual([
      { fileIndex: 0, pages: null },
      { fileIndex: 1, pages: null },
      { fileIndex: 1, pages: { page: 1, pageCount: 2 } },
      { fileIndex: 1, pages: { page: 2, pageCount: 2 } },
    ]);
  });

  it('rejects when cancelled, and reports no failure', async () => {
    const controller = new AbortController();
    const options = createOptions({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    const reading = readFiles([createPickedFile(await buildNotePdf([NOTE]))], options);

    await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
    expect(options.errorReporter.reportError).not.toHaveBeenCalled();
  });
});

describe('readFiles with protected PDFs', () => {
  it('reuses a password for the other files of the batch', async () => {
    const requestPassword = jest.fn().mockResolvedValue('123');
    const files = [await pickProtectedPdf('123'), await pickProtectedPdf('123')];

    const parsedFiles = await readFiles(files, createOptions({ requestPassword }));

    expect(parsedFiles.map(({ content }) => content?.layout)).toEqual(['notes', 'notes']);
    expect(requestPassword).toHaveBeenCalledTimes(1);
  });

  it('asks again after a wrong password', async () => {
    const requestPassword = jest.fn().mockResolvedValueOnce('999').mockResolvedValueOnce('123');

    await readFiles([await pickProtectedPdf('123')], createOptions({ requestPassword }));

    expect(requestPassword.mock.calls.flat()).toEqual([
      { fileName: 'nota.pdf', isRetry: false },
      { fileName: 'nota.pdf', isRetry: true },
    ]);
  });

  it.each([
    { passwords: [], code: 'passwordRequired' },
    { passwords: ['999'], code: 'wrongPassword' },
  ])('fails with $code when the user cancels after $passwords', async ({ passwords, code }) => {
    const requestPassword = async () => passwords.shift() ?? null;

    const [parsedFile] = await readFiles(
      [await pickProtectedPdf('123')],
      createOptions({ requestPassword }),
    );

    expect(parsedFile.failures).toEqual([{ code }]);
  });
});
