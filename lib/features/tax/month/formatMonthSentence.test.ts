import { createInstance } from 'i18next';

import { formatMoney } from '@/lib/i18n/formatNumber';
import { enResources } from '@/lib/i18n/locales/en/resources';
import { ptBrResources } from '@/lib/i18n/locales/pt-BR/resources';
import { buildPurchase, buildTaxMonthRecord } from '@/test/builders';
import { calculateMonth } from '@/test/calculateRecords';
import { buildDayTrade, buildSwingTrade } from '@/test/roundTrips';

import { formatMonthSentence } from './formatMonthSentence';

const MONTH_ID = '2026-02';
const EARLIER_LOSS = buildSwingTrade('2026-01', { sales: 30_000_00, result: -1_000_00 });
const EARLIER_SMALL_TAX = buildSwingTrade('2026-01', {
  ticker: 'BOVA11',
  sales: 1_000_00,
  result: 40_00,
});
const TAXED_GAIN = buildSwingTrade(MONTH_ID, { sales: 30_000_00, result: 3_000_00 });
const EXEMPT_GAIN = buildSwingTrade(MONTH_ID, { sales: 18_000_00, result: 2_000_00 });

const i18n = createInstance();

beforeAll(() =>
  i18n.init({
    resources: { 'pt-BR': ptBrResources, en: enResources },
    interpolation: { escapeValue: false },
  }),
);

function buildEtfTrade(result) {
  return buildSwingTrade(MONTH_ID, { ticker: 'BOVA11', sales: 1_000_00, result });
}

function buildOtherDayTrade(result) {
  return buildDayTrade(MONTH_ID, { ticker: 'VALE3', sales: 2_100_00, result });
}

function formatSentence(records, language = 'pt-BR') {
  const context = { t: i18n.getFixedT(language, 'tax'), formatMoney };
  return formatMonthSentence(calculateMonth(records, MONTH_ID), context).replaceAll('\u00A0', ' ');
}

describe('formatMonthSentence', () => {
  it.each([
    [
      'a month with no sales',
      [buildPurchase('2026-02-02', 100, 10_00)],
      'Você não teve vendas a apurar e não tem imposto a pagar.',
    ],
    [
      'a sale at cost',
      buildEtfTrade(0),
      'Você não teve lucro nem prejuízo e não tem imposto a pagar.',
    ],
    [
      'an exempt gain',
      EXEMPT_GAIN,
      'Você teve R$ 2.000,00 de lucro isento e não tem imposto a pagar.',
    ],
    ['a loss', buildEtfTrade(-100_00), 'Você perdeu R$ 100,00 e não tem imposto a pagar.'],
    [
      'a gain partly offset by a loss',
      [...EARLIER_LOSS, ...TAXED_GAIN],
      'Você lucrou R$ 3.000,00, compensou R$ 1.000,00 de prejuízo e paga 15% sobre o restante, menos R$ 1,50 de IRRF estimado.',
    ],
    [
      'a gain fully offset by a loss',
      [...EARLIER_LOSS, ...buildEtfTrade(500_00)],
      'Você lucrou R$ 500,00, compensou R$ 500,00 de prejuízo e não tem imposto a pagar.',
    ],
    [
      'an exempt gain beside a taxed one',
      [...EXEMPT_GAIN, ...buildEtfTrade(500_00)],
      'Você teve R$ 2.000,00 de lucro isento, lucrou outros R$ 500,00 e paga 15% sobre esse lucro.',
    ],
    [
      'gains at two rates',
      [...buildEtfTrade(500_00), ...buildOtherDayTrade(100_00)],
      'Você lucrou R$ 600,00 em swing trade e day trade e paga de 15% a 20% sobre esse lucro, menos R$ 1,00 de IRRF estimado.',
    ],
    [
      'a loss that cannot offset the gain of another pool',
      [...buildEtfTrade(500_00), ...buildOtherDayTrade(-120_00)],
      'Você perdeu R$ 120,00 em day trade, lucrou R$ 500,00 em swing trade e paga 15% sobre esse lucro.',
    ],
    [
      'tax below the minimum',
      buildEtfTrade(40_00),
      'Você lucrou R$ 40,00 e acumula R$ 6,00 de imposto, abaixo do mínimo de R$ 10,00 para um DARF.',
    ],
    [
      'carried tax that stays below the minimum',
      EARLIER_SMALL_TAX,
      'Você não teve vendas a apurar e segue com R$ 6,00 de imposto de meses anteriores, abaixo do mínimo de R$ 10,00 para um DARF.',
    ],
    [
      'carried tax that becomes payable',
      [...EARLIER_SMALL_TAX, ...buildEtfTrade(40_00)],
      'Você lucrou R$ 40,00 e paga 15% sobre esse lucro, mais R$ 6,00 de meses anteriores.',
    ],
    [
      'confirmed withheld tax',
      [...TAXED_GAIN, buildTaxMonthRecord({ id: MONTH_ID, withheldTax: 2_00 })],
      'Você lucrou R$ 3.000,00 e paga 15% sobre esse lucro, menos R$ 2,00 de IRRF.',
    ],
    [
      'withheld tax that covers the whole tax',
      buildSwingTrade(MONTH_ID, { sales: 100_000_00, result: 20_00 }),
      'Você lucrou R$ 20,00 e não paga nada, porque o IRRF cobre os R$ 3,00 de imposto.',
    ],
  ])('explains %s', (_scenario, records, expectedSentence) => {
    expect(formatSentence(records)).toBe(expectedSentence);
  });

  it('explains a month in English', () => {
    expect(formatSentence([...EARLIER_LOSS, ...TAXED_GAIN], 'en')).toBe(
      'You gained R$ 3.000,00, offset R$ 1.000,00 of losses and pay 15% on the rest, less an estimated R$ 1,50 withheld.',
    );
  });
});
