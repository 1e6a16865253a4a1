import { string, type StringSchema } from 'yup';

import { TICKER_PATTERN } from '@/lib/domain/recordLimits';
import { i18n } from '@/lib/i18n/i18n';

/** The rule for the value of a `TickerField`. Its messages follow the current language. */
export function createTickerSchema(): StringSchema<string> {
  return string()
    .required(() => i18n.t('tradeForm:errors.tickerRequired'))
    .matches(TICKER_PATTERN, {
      message: () => i18n.t('tradeForm:errors.tickerFormat'),
      excludeEmptyString: true,
    });
}
