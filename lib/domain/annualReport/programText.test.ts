import { describeClosedHolding, describeOpenHolding, formatPasteAmount } from './programText';

const COMPANY = { companyName: 'SERRA AZUL S.A.', cnpj: '11222333000181' };
const UNKNOWN_COMPANY = { companyName: null, cnpj: null };
const HOLDING = {
  ticker: 'ZZZZ3',
  assetClass: 'stock',
  quantity: 1_200,
  investedAmount: 13_206_00,
  averagePrice: 1100.5,
} as const;

it.each([
  [99_999_999_99, '99999999,99'],
  [-1_234_50, '-1234,50'],
  [5, '0,05'],
  [0, '0,00'],
])('formats %d centavos for pasting as %s', (amount, expectedText) => {
  expect(formatPasteAmount(amount)).toBe(expectedText);
});

it('describes a holding with its company and average price', () => {
  expect(describeOpenHolding(HOLDING, COMPANY)).toBe(
    '1.200 ações de ZZZZ3 (SERRA AZUL S.A., CNPJ 11.222.333/0001-81), ao custo médio de R$ 11,005.',
  );
});

it('describes a single fund share of an unknown company', () => {
  const holding = { ...HOLDING, ticker: 'ZZZZ11', assetClass: 'fii', quantity: 1 } as const;

  expect(describeOpenHolding(holding, UNKNOWN_COMPANY)).toBe(
    '1 cota de ZZZZ11, ao custo médio de R$ 11,005.',
  );
});

it('describes a position closed during the year', () => {
  expect(describeClosedHolding('ZZZZ3', UNKNOWN_COMPANY, 2026)).toBe(
    'Posição em ZZZZ3 encerrada em 2026.',
  );
});
