import { createLabelLookup } from './labels';

/** In a `numeric` date, `day` and `month` are the first and second fields and can be swapped. */
export interface DateParts {
  notation: 'numeric' | 'explicit';
  year: number;
  month: number;
  day: number;
}

const TIME = String.raw`(?:[ T]+\d{1,2}:\d{2}[\d:.+\-Z ]*(?:[AP]M)?)?`;
const YEAR = String.raw`(\d{4}|\d{2})`;
const NUMERIC_DATE = new RegExp(String.raw`^(\d{1,2})[/.-](\d{1,2})[/.-]${YEAR}${TIME}$`);
const YEAR_FIRST_DATE = new RegExp(String.raw`^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})${TIME}$`);
const NAMED_MONTH_DATE = new RegExp(
  String.raw`^(\d{1,2})(?: de |[ /.-]+)([a-z]{3})[^\d /.-]*(?:\.? de |[ /.-]+)${YEAR}${TIME}$`,
  'i',
);

const MONTH_NAMES = [
  'jan fev mar abr mai jun jul ago set out nov dez',
  'jan feb mar apr may jun jul aug sep oct nov dec',
];
const findMonth = createLabelLookup(
  Object.fromEntries(
    MONTH_NAMES.flatMap((names) => names.split(' ').map((name, index) => [name, index + 1])),
  ),
);

const CENTURY_START = 2000;

function expandYear(digits = ''): number {
  return digits.length === 'YY'.length ? CENTURY_START + Number(digits) : Number(digits);
}

export function splitDateText(rawText: string): DateParts | undefined {
  const text = rawText.normalize('NFKC');
  const numeric = NUMERIC_DATE.exec(text);
  if (numeric) {
    const [, day, month, year] = numeric;
    return { notation: 'numeric', year: expandYear(year), month: Number(month), day: Number(day) };
  }
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return { notation: 'explicit', year: Number(year), month: Number(month), day: Number(day) };
  }
  const [, day, monthName, year] = NAMED_MONTH_DATE.exec(text) ?? [];
  const month = findMonth(monthName ?? null);
  return month === undefined
    ? undefined
    : { notation: 'explicit', year: expandYear(year), month, day: Number(day) };
}
