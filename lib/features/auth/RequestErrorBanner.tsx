import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '@/lib/api/apiError';
import { ErrorBanner } from '@/lib/components/Banner';

/** These are shown under the field that caused them. */
const FIELD_ERROR_CODES: readonly ApiErrorCode[] = [
  'wrongCredentials',
  'accountExists',
  'invalidCode',
];
const DESCRIBED_CODES = ['network', 'rateLimited', 'invalidRequest'] as const;

export function RequestErrorBanner({ code }: { code?: ApiErrorCode }): ReactElement | null {
  const { t } = useTranslation('auth');
  if (!code || FIELD_ERROR_CODES.includes(code)) return null;

  const cause = DESCRIBED_CODES.find((describedCode) => describedCode === code) ?? 'other';
  return (
    <ErrorBanner
      icon={cause === 'network' ? 'wifi-off' : undefined}
      title={t(`errors.${cause}.title`)}
      message={t(`errors.${cause}.message`)}
    />
  );
}
