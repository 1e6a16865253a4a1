import { i18n } from '@/lib/i18n/i18n';
import { IMPORT_ERROR_CODES } from '@/lib/import/errors';

import { describeFailure } from './describeFailure';

jest.mock('expo-localization', () => ({}));

const t = i18n.getFixedT('en', 'import');

describe('describeFailure', () => {
  it.each([
    [{ code: 'totalsMismatch', page: 3 }, 'Could not read note on page 3'],
    [{ code: 'invalidCell', row: 7, column: 'Preço' }, 'Could not read “Preço” in row 7'],
    [{ code: 'malformedRow', row: 7 }, 'Could not read row 7'],
    [{ code: 'invalidRecord', row: 12 }, 'Could not read record 12'],
    [{ code: 'corruptFile' }, 'Could not read the file'],
  ] as const)('names the location of %j', (failure, expectedTitle) => {
    expect(describeFailure(failure, t).title).toBe(expectedTitle);
  });

  it.each([
    [{ code: 'fileTooLarge', limit: 20 * 1024 * 1024 }, '20 MB'],
    [{ code: 'tooManyPages', limit: 500 }, '500 pages'],
    [{ code: 'tooManyRows', limit: 200_000 }, '200.000 rows'],
  ] as const)('names the limit of %j', (failure, expectedText) => {
    expect(describeFailure(failure, t).cause).toContain(expectedText);
  });

  it.each(['pt-BR', 'en'])('gives each error code its own sentence in %s', (language) => {
    const translate = i18n.getFixedT(language, 'import');

    const causes = IMPORT_ERROR_CODES.map((code) => describeFailure({ code }, translate).cause);

    expect(new Set(causes.filter((cause) => cause.endsWith('.'))).size).toBe(
      IMPORT_ERROR_CODES.length,
    );
  });
});
