import type { TFunction } from 'i18next';

import type { ImportFailure } from '@/lib/import/errors';
import { BYTES_PER_MEGABYTE } from '@/lib/import/reading/fileType';

function getTitle({ code, page, row, column }: ImportFailure, t: TFunction<'import'>): string {
  if (page !== undefined) return t('failures.pageTitle', { page });
  if (row === undefined) return t('failures.fileTitle');
  if (code === 'invalidRecord') return t('failures.recordTitle', { row });
  if (column === undefined || code === 'missingColumn') return t('failures.rowTitle', { row });
  return t('failures.cellTitle', { row, column });
}

/** `title` says where reading failed, and `cause` says why and what to do. */
export function describeFailure(
  failure: ImportFailure,
  t: TFunction<'import'>,
): { title: string; cause: string } {
  const { code, column, limit = 0 } = failure;
  const displayedLimit = code === 'fileTooLarge' ? limit / BYTES_PER_MEGABYTE : limit;
  return {
    title: getTitle(failure, t),
    cause: t(`failures.causes.${code}`, { column, limit: displayedLimit }),
  };
}
